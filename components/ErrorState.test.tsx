import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/test/app/renderComponent';

import { ErrorState } from './ErrorState';

describe('ErrorState', () => {
  it('calls onRetry when Retry is pressed', () => {
    const onRetry = jest.fn();
    renderComponent(<ErrorState message="No internet connection" onRetry={onRetry} />);

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(onRetry).toHaveBeenCalledTimes(1);
  });

  it('has no button without onRetry', () => {
    renderComponent(<ErrorState message="No internet connection" />);

    expect(screen.queryByRole('button')).toBeNull();
  });
});

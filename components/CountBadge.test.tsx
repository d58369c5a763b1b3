import { screen } from '@testing-library/react-native';

import { renderComponent } from '@/test/app/renderComponent';

import { CountBadge } from './CountBadge';

describe('CountBadge', () => {
  it.each([
    [99, '99'],
    [100, '99+'],
  ])('shows %d as %s', (count, expected) => {
    renderComponent(<CountBadge count={count} />);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('is hidden at 0', () => {
    renderComponent(<CountBadge count={0} />);

    expect(screen.queryByText('0')).toBeNull();
  });
});

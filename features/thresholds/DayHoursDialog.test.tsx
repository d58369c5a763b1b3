import { screen } from '@testing-library/react-native';

import { renderComponent } from '@/test/app/renderComponent';

import { DayHoursDialog } from './DayHoursDialog';

function renderDialog(from: string, to: string) {
  renderComponent(
    <DayHoursDialog initialDayHours={{ from, to }} onConfirm={jest.fn()} onDismiss={jest.fn()} />,
  );
}

describe('DayHoursDialog', () => {
  it('accepts a day that spans midnight', () => {
    renderDialog('22:00', '10:00');

    expect(screen.getByRole('button', { name: 'Done' })).toBeEnabled();
  });

  it('refuses equal times', () => {
    renderDialog('06:00', '06:00');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose two different times.');
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });
});

import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/test/app/renderComponent';

import { ListRow } from './ListRow';
import { SwipeableRow } from './SwipeableRow';

function renderRow(onRowPress = jest.fn()) {
  const onPress = jest.fn();
  renderComponent(
    <SwipeableRow action={{ label: 'Delete', icon: 'trash', onPress }}>
      <ListRow title="Heat rule" onPress={onRowPress} />
    </SwipeableRow>,
  );
  return onPress;
}

describe('SwipeableRow', () => {
  it('exposes no action before a swipe', () => {
    renderRow();

    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  it('does not treat the end of a swipe as a press on the row', () => {
    const onRowPress = jest.fn();
    renderRow(onRowPress);
    fireEvent(screen.getByText('Heat rule'), 'swipeableOpenStartDrag');

    fireEvent.press(screen.getByText('Heat rule'));

    expect(onRowPress).not.toHaveBeenCalled();
  });

  it('runs the action that a swipe reveals', () => {
    const onPress = renderRow();
    fireEvent(screen.getByText('Heat rule'), 'swipeableOpenStartDrag');

    fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/test/app/renderComponent';

import { ConfirmDialog } from './ConfirmDialog';

function renderDialog(error?: string) {
  const handlers = { onConfirm: jest.fn(() => new Promise(() => undefined)), onDismiss: jest.fn() };
  renderComponent(
    <ConfirmDialog
      visible
      title="Delete rule?"
      confirmLabel="Delete"
      error={error}
      {...handlers}
    />,
  );
  return handlers;
}

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const pressSystemBack = () => fireEvent(screen.getByText('Delete rule?'), 'requestClose');

describe('ConfirmDialog', () => {
  it('confirms once on a double tap', () => {
    const { onConfirm } = renderDialog();

    pressButton('Delete');
    pressButton('Delete');

    expect(onConfirm).toHaveBeenCalledTimes(1);
  });

  it('is dismissed by Cancel', () => {
    const { onDismiss } = renderDialog();

    pressButton('Cancel');

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  it('is dismissed by the system back action', () => {
    const { onDismiss } = renderDialog();

    pressSystemBack();

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  it('ignores the system back action while the confirmation is pending', () => {
    const { onDismiss } = renderDialog();
    pressButton('Delete');

    pressSystemBack();

    expect(onDismiss).not.toHaveBeenCalled();
  });

  it('shows an error inside the dialog', () => {
    renderDialog('No internet connection');

    expect(screen.getByRole('alert')).toHaveTextContent('No internet connection');
  });
});

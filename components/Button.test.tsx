import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/test/app/renderComponent';

import { Button } from './Button';

const getButton = () => screen.getByRole('button', { name: 'Save' });
const createPendingPromise = () => new Promise(() => undefined);

describe('Button', () => {
  it('ignores a second press that arrives before the next render', () => {
    const onPress = jest.fn(createPendingPromise);
    renderComponent(<Button label="Save" onPress={onPress} />);

    act(() => {
      fireEvent.press(getButton());
      fireEvent.press(getButton());
    });

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('is busy while the promise from onPress is pending', () => {
    renderComponent(<Button label="Save" onPress={createPendingPromise} />);

    fireEvent.press(getButton());

    expect(getButton()).toBeBusy();
  });

  it('is enabled again once the promise from onPress has settled', async () => {
    renderComponent(<Button label="Save" onPress={() => Promise.resolve()} />);

    await act(async () => fireEvent.press(getButton()));

    expect(getButton()).toBeEnabled();
  });

  it.each([{ disabled: true }, { loading: true }])('ignores a press with %j', (props) => {
    const onPress = jest.fn();
    renderComponent(<Button label="Save" onPress={onPress} {...props} />);

    fireEvent.press(getButton());

    expect(onPress).not.toHaveBeenCalled();
  });
});

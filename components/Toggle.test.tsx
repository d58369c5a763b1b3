import { fireEvent, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';

import { renderComponent } from '@/test/app/renderComponent';

import { Toggle, type ToggleProps } from './Toggle';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));

function pressToggle(props: Partial<ToggleProps> = {}) {
  const onChange = jest.fn();
  renderComponent(<Toggle label="Exhaust fan" value={false} onChange={onChange} {...props} />);
  fireEvent.press(screen.getByRole('switch', { name: 'Exhaust fan' }));
  return onChange;
}

beforeEach(() => jest.mocked(selectionAsync).mockClear());

describe('Toggle', () => {
  it('requests the opposite value', () => {
    expect(pressToggle()).toHaveBeenCalledWith(true);
  });

  it('gives haptic feedback', () => {
    pressToggle();

    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  it('lets a pending change be undone', () => {
    expect(pressToggle({ value: true, pending: true })).toHaveBeenCalledWith(false);
  });

  it('ignores a press while disabled', () => {
    expect(pressToggle({ disabled: true })).not.toHaveBeenCalled();
  });
});

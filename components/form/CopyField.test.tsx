import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { renderComponent } from '@/test/app/renderComponent';

import { CopyField } from './CopyField';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

async function pressCopy() {
  renderComponent(<CopyField label="Pairing code" value="K7M2QX9P" />);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Copy Pairing code' })));
}

beforeEach(() => jest.mocked(setStringAsync).mockReset().mockResolvedValue(true));

describe('CopyField', () => {
  it('writes the value to the clipboard', async () => {
    await pressCopy();

    expect(setStringAsync).toHaveBeenCalledWith('K7M2QX9P');
  });

  it('confirms a copy', async () => {
    await pressCopy();

    expect(screen.getByRole('alert')).toHaveTextContent('Copied');
  });

  it('says when the clipboard refuses the value', async () => {
    jest.mocked(setStringAsync).mockResolvedValue(false);

    await pressCopy();

    expect(screen.getByRole('alert')).toHaveTextContent(/Could not copy/);
  });
});

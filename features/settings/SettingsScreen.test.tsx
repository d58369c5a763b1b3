import { screen } from '@testing-library/react-native';

import { fillFields, pressButton, pressControl } from '@/test/app/interactions';
import { renderApp } from '@/test/app/renderApp';

async function changeName(name: string) {
  await pressButton('Change your name');
  fillFields({ 'Your name': name });
  await pressButton('Save');
}

describe('SettingsScreen', () => {
  it('saves a display name without its outer spaces', async () => {
    const app = await renderApp('/settings');

    await changeName('  New name ');

    expect(app.backend.listCallInputs('updateDisplayName')).toEqual([{ displayName: 'New name' }]);
  });

  it('rejects an empty display name beside the field', async () => {
    const app = await renderApp('/settings');

    await changeName(' ');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(app.backend.listCallInputs('updateDisplayName')).toEqual([]);
  });

  it('shows the reason when the save fails', async () => {
    const app = await renderApp('/settings');
    app.backend.setCallFailure('updateDisplayName', 'serverUnavailable');

    await changeName('New name');

    expect(screen.getByText(/The server is not answering/)).toBeOnTheScreen();
  });

  it('keeps the typed name when the save fails', async () => {
    const app = await renderApp('/settings');
    app.backend.setCallFailure('updateDisplayName', 'serverUnavailable');

    await changeName('New name');

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('New name');
  });

  it('saves the language to the User document', async () => {
    const app = await renderApp('/settings');

    await pressControl('radio', 'ไทย');

    expect(app.backend.updateUserPreferences.mock.calls).toEqual([['owner', { locale: 'th' }]]);
  });

  it('keeps the appearance after a restart', async () => {
    const app = await renderApp('/settings');
    await pressControl('radio', 'Dark');

    await app.restart('/settings');

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  it('signs out', async () => {
    const app = await renderApp('/settings');

    await pressButton(/Sign out/);

    expect(app.getPathname()).toBe('/sign-in');
  });

  it('disables every server edit while offline', async () => {
    const app = await renderApp('/settings');

    await app.setIsConnected(false);

    expect(screen.getByRole('switch', { name: 'Alert notifications' })).toBeDisabled();
    for (const name of [
      /your name/,
      /Send a test/,
      /Rename/,
      /Leave/,
      /Delete org/,
      /Delete account/,
    ]) {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
  });
});

import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createDeferred } from '@/test/app/createDeferred';
import { fillFields, pressButton } from '@/test/app/interactions';
import { renderApp } from '@/test/app/renderApp';
import { buildEquipment } from '@/test/builders/control';
import { buildDevice } from '@/test/builders/devices';
import { buildGreenhouse } from '@/test/builders/organisation';

const PATH = '/greenhouses/melon-house/edit';

describe('Edit greenhouse', () => {
  it('saves a new name and keeps a time zone that the list omits', async () => {
    const app = await renderApp(PATH, {
      documents: { greenhouses: [buildGreenhouse({ timezone: 'UTC' })] },
    });
    fillFields({ Name: 'East House' });

    await pressButton('Save');

    expect(app.backend.listCallInputs('updateGreenhouse')).toEqual([
      { greenhouseId: 'melon-house', name: 'East House', type: 'soil', timezone: 'UTC' },
    ]);
  });

  it('asks before it discards an edit', async () => {
    await renderApp(PATH);
    fillFields({ Name: 'East House' });

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a save that ends after the user has opened Alerts', () => {
  async function openAlertsDuringSave() {
    const app = await renderApp('/greenhouses/melon-house');
    const response = createDeferred<null>();
    app.backend.setCallResult('updateGreenhouse', response.promise);
    await pressButton('Edit greenhouse');
    fillFields({ Name: 'East House' });
    await pressButton('Save');
    await act(async () => router.navigate('/alerts'));
    await act(async () => response.resolve(null));
    return app;
  }

  it('does not close Alerts', async () => {
    const app = await openAlertsDuringSave();

    expect(app.getPathname()).toBe('/alerts');
  });

  it('closes the form when the user returns', async () => {
    const app = await openAlertsDuringSave();

    await act(async () => router.back());

    expect(app.getPathname()).toBe('/greenhouses/melon-house');
  });
});

describe('Delete greenhouse', () => {
  it.each(['Disconnects at once: North controller', 'Still on: Exhaust fan'])(
    'warns "%s"',
    async (expected) => {
      await renderApp(PATH, {
        documents: { devices: [buildDevice()], equipment: [buildEquipment({ state: 'on' })] },
      });

      await pressButton('Delete greenhouse');

      expect(screen.getByText(expected)).toBeOnTheScreen();
    },
  );

  it('returns to the Dashboard, even with an unsaved edit', async () => {
    const app = await renderApp(PATH);
    fillFields({ Name: 'East House' });
    await pressButton('Delete greenhouse');

    await pressButton('Delete');

    expect(app.getPathname()).toBe('/');
  });

  it('returns to the Dashboard when the listener reports the deletion before the call does', async () => {
    const app = await renderApp(PATH);
    app.backend.setCallResult('deleteGreenhouse', new Promise(() => undefined));
    await pressButton('Delete greenhouse');
    await pressButton('Delete');

    await app.deleteDocument('greenhouses', 'melon-house');

    expect(app.getPathname()).toBe('/');
  });

  it('shows a failure in the dialog', async () => {
    const app = await renderApp(PATH);
    app.backend.setCallFailure('deleteGreenhouse', 'serverUnavailable');
    await pressButton('Delete greenhouse');

    await pressButton('Delete');

    expect(
      screen.getByText('The server is not answering. Try again in a moment.'),
    ).toBeOnTheScreen();
  });
});

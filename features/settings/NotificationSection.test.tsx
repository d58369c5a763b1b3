import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { BackendError } from '@/firebase/backendError';
import { pressButton, pressControl } from '@/test/app/interactions';
import { suspendApp } from '@/test/app/phone';
import { renderApp } from '@/test/app/renderApp';
import { buildUser } from '@/test/builders/organisation';

const IN_APP_ONLY_PATTERN = /alerts will only appear inside the app/;

describe('NotificationSection', () => {
  it('turns notifications off in the User document', async () => {
    const app = await renderApp('/settings');

    await pressControl('switch', 'Alert notifications');

    expect(app.backend.updateUserPreferences.mock.calls).toEqual([
      ['owner', { notificationsEnabled: false }],
    ]);
  });

  it('reports a refused change', async () => {
    const app = await renderApp('/settings');
    app.backend.updateUserPreferences.mockRejectedValue(new BackendError('serverUnavailable'));

    await pressControl('switch', 'Alert notifications');

    expect(screen.getByText(/The server is not answering/)).toBeOnTheScreen();
  });

  it('stays on after a refused change', async () => {
    const app = await renderApp('/settings');
    app.backend.updateUserPreferences.mockRejectedValue(new BackendError('serverUnavailable'));

    await pressControl('switch', 'Alert notifications');

    expect(screen.getByRole('switch', { name: 'Alert notifications' })).toBeChecked();
  });

  it('asks for the permission when notifications are turned on', async () => {
    const app = await renderApp('/settings', {
      documents: { users: [buildUser({ notificationsEnabled: false })] },
    });

    await pressControl('switch', 'Alert notifications');

    expect(app.pushGateway.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('registers the phone when the user allows a permission that was not asked yet', async () => {
    const app = await renderApp('/settings', { pushPermission: 'undetermined' });

    await pressButton('Turn on notifications');

    expect(app.backend.listCallInputs('registerPushToken')).toEqual([
      { platform: 'android', token: 'test-push-token' },
    ]);
  });

  it.each(['denied', 'unsupported'] as const)(
    'says that alerts appear only in the app when push is %s',
    async (pushPermission) => {
      await renderApp('/settings', { pushPermission });

      expect(screen.getByText(IN_APP_ONLY_PATTERN)).toBeOnTheScreen();
    },
  );

  it('qualifies the enabled switch while the permission is denied', async () => {
    await renderApp('/settings', { pushPermission: 'denied' });

    expect(screen.getByText('On, but not yet allowed on this phone')).toBeOnTheScreen();
  });

  it('opens the system settings when the permission is denied', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await renderApp('/settings', { pushPermission: 'denied' });

    await pressButton('Open system settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('removes the notice on return from the system settings with the permission granted', async () => {
    const app = await renderApp('/settings', { pushPermission: 'denied' });

    app.pushGateway.setPermission('granted');
    await suspendApp(1000);

    expect(screen.queryByText(IN_APP_ONLY_PATTERN)).not.toBeOnTheScreen();
  });

  it('disables the push test while the permission is denied', async () => {
    await renderApp('/settings', { pushPermission: 'denied' });

    expect(screen.getByRole('button', { name: 'Send a test notification' })).toBeDisabled();
  });

  it.each([
    [1, 0, 'Test sent. It should arrive in a few seconds.'],
    [2, 0, 'Test sent to 2 phones. It should arrive in a few seconds.'],
    [1, 1, 'The test was sent to only 1 of your 2 phones.'],
    [0, 1, 'The test could not be delivered. Try again in a moment.'],
    [0, 0, 'No phone is set up yet. Open Tonkla on your phone and allow notifications.'],
  ])(
    'reports a push test with %i sent and %i failed',
    async (sentCount, failedCount, expectedMessage) => {
      const app = await renderApp('/settings', { pushPermission: 'granted' });
      app.backend.setCallResult('sendTestPush', { sentCount, failedCount });

      await pressButton('Send a test notification');

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    },
  );
});

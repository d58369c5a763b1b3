import { screen } from '@testing-library/react-native';

import { PUSH_TOKEN } from '@/test/app/createFakePushGateway';
import { pressButton } from '@/test/app/interactions';
import { renderApp } from '@/test/app/renderApp';
import { buildThreshold } from '@/test/builders/alerts';
import { buildDevice, buildPendingDevice } from '@/test/builders/devices';
import { buildUser } from '@/test/builders/organisation';

const GREENHOUSE_PATH = '/greenhouses/melon-house';

describe('AlertSetupNotice', () => {
  it('leads a Manager to the crop presets when no limit can alert', async () => {
    const documents = {
      devices: [buildDevice()],
      thresholds: [buildThreshold({ enabled: false })],
    };
    await renderApp(GREENHOUSE_PATH, { role: 'manager', documents });

    await pressButton('Set limits');

    expect(screen.getByText('What do you grow here?')).toBeOnTheScreen();
  });

  it('tells an Operator whom to ask for limits', async () => {
    await renderApp(GREENHOUSE_PATH, { role: 'operator', documents: { devices: [buildDevice()] } });

    expect(screen.getByText(/Ask a Manager to set limits/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Set limits' })).toBeNull();
  });

  it('offers notifications once a limit can alert', async () => {
    await renderApp(GREENHOUSE_PATH, {
      documents: { devices: [buildDevice()], thresholds: [buildThreshold()] },
    });

    expect(screen.getByText('Get alerts on this phone')).toBeOnTheScreen();
  });

  it('shows nothing before the first reading', async () => {
    await renderApp(GREENHOUSE_PATH, { documents: { devices: [buildPendingDevice()] } });

    expect(screen.queryByText(/Limit alerts are off|Get alerts on this phone/)).toBeNull();
  });
});

describe('the push permission notice on Alerts', () => {
  it('shows no system prompt by itself', async () => {
    const app = await renderApp('/alerts', { role: 'viewer' });

    expect(app.pushGateway.requestPermission).not.toHaveBeenCalled();
  });

  it("registers a Viewer's phone on request", async () => {
    const app = await renderApp('/alerts', { role: 'viewer' });

    await pressButton('Turn on notifications');

    expect(app.backend.listCallInputs('registerPushToken')).toEqual([PUSH_TOKEN]);
  });

  it('warns when the phone blocks notifications', async () => {
    await renderApp('/alerts', { pushPermission: 'denied' });

    expect(screen.getByText('This phone blocks notifications')).toBeOnTheScreen();
  });

  it.each(['granted', 'denied', 'unsupported'] as const)(
    'offers no system prompt when the permission is %s',
    async (pushPermission) => {
      await renderApp('/alerts', { pushPermission });

      expect(screen.queryByText('Get alerts on this phone')).toBeNull();
    },
  );

  it('is hidden from a user who turned notifications off', async () => {
    await renderApp('/alerts', {
      documents: { users: [buildUser({ notificationsEnabled: false })] },
    });

    expect(screen.queryByText('Get alerts on this phone')).toBeNull();
  });
});

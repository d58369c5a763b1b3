import { screen } from '@testing-library/react-native';

import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { fillFields, pressButton } from '@/test/app/interactions';
import { advanceTime, suspendApp } from '@/test/app/phone';
import { renderApp } from '@/test/app/renderApp';
import { buildThreshold } from '@/test/builders/alerts';
import { buildDevice, buildPendingDevice, DEVICE_ID } from '@/test/builders/devices';
import { NOW } from '@/test/builders/organisation';

const PATH = '/greenhouses/melon-house/devices/new';

async function startPairing() {
  const app = await renderApp(PATH);
  app.backend.setCallResult('createDevice', { deviceId: DEVICE_ID, pairingCode: 'ACDE2345' });
  fillFields({ 'Device name': ' North controller ' });
  await pressButton('Get pairing code');
  await app.setDocuments({ devices: [buildPendingDevice()] });
  return app;
}

describe('Add device', () => {
  it('creates the device with its name', async () => {
    const app = await startPairing();

    expect(app.backend.listCallInputs('createDevice')).toMatchObject([
      { greenhouseId: 'melon-house', name: 'North controller' },
    ]);
  });

  it.each(['K7M4-X9PA', 'ACDE-2345', 'https://api.example.com/handleDeviceRequest'])(
    'shows the pairing value %s',
    async (expected) => {
      await startPairing();

      expect(screen.getByText(expected)).toBeOnTheScreen();
    },
  );

  it('counts down', async () => {
    await startPairing();

    await advanceTime(5 * SECOND_MS);

    expect(screen.getByText('The code expires in 9:55')).toBeOnTheScreen();
  });

  it('keeps the code on the screen while the phone is offline', async () => {
    const app = await startPairing();

    await app.setIsConnected(false);

    expect(screen.getByText('ACDE-2345')).toBeOnTheScreen();
  });

  it('shows a clock warning while it waits', async () => {
    const app = await startPairing();

    await app.setDocuments({ devices: [buildPendingDevice({ clockWarning: 'ahead' })] });

    expect(screen.getByText(/^Its clock is ahead/)).toBeOnTheScreen();
  });

  it('shows a new code after a timeout and Retry', async () => {
    const app = await startPairing();
    app.backend.setCallResult('renewPairingCode', {
      pairingCode: 'FHJK6789',
      issuedAt: '2027-01-11T05:11:00Z',
    });
    await suspendApp(11 * MINUTE_MS);

    await pressButton('Retry');

    expect(screen.getByText('FHJK-6789')).toBeOnTheScreen();
  });

  it('does not report a missing reading when the code expires while the phone is offline', async () => {
    const app = await startPairing();
    await app.setIsConnected(false);

    await suspendApp(11 * MINUTE_MS);

    expect(screen.getByRole('heading', { name: 'The code has expired' })).toBeOnTheScreen();
  });

  it('shows "Connected" when the first reading arrives', async () => {
    const app = await startPairing();

    await app.setDocuments({ devices: [buildDevice()] });

    expect(screen.getByRole('heading', { name: 'Connected' })).toBeOnTheScreen();
  });

  it('leads on to the crop presets', async () => {
    const app = await startPairing();
    await app.setDocuments({ devices: [buildDevice()] });

    await pressButton('Set your limits');

    expect([app.getPathname(), app.getSearchParams()]).toMatchObject([
      '/greenhouses/melon-house/thresholds',
      { setup: 'true' },
    ]);
  });

  it('does not ask for limits when the greenhouse has them', async () => {
    const app = await startPairing();

    await app.setDocuments({ devices: [buildDevice()], thresholds: [buildThreshold()] });

    expect(screen.queryByRole('button', { name: 'Set your limits' })).toBeNull();
  });

  it('says so when the device is removed during pairing', async () => {
    const app = await startPairing();

    await app.setDocuments({
      devices: [buildPendingDevice({ removedAt: NOW, status: 'offline', pairingExpiresAt: null })],
    });

    expect(screen.getByText('This device is not available')).toBeOnTheScreen();
  });
});

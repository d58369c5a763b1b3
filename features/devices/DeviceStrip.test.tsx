import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time';
import { pressButton } from '@/test/app/interactions';
import { suspendApp } from '@/test/app/phone';
import { renderApp } from '@/test/app/renderApp';
import { buildDevice, buildPendingDevice } from '@/test/builders/devices';
import { NOW } from '@/test/builders/organisation';

const PATH = '/greenhouses/melon-house';
const ROW_NAME = /^North controller/;

describe('DeviceStrip', () => {
  it.each([
    ['Online, Farm-2.4G · Good (−58 dBm)', buildDevice()],
    ['Online, Weak (−81 dBm)', buildDevice({ ssid: null, rssi: -81 })],
    ['Not paired, No reading yet', buildPendingDevice()],
    [
      'Offline, Farm-2.4G, Last seen 9 min ago',
      buildDevice({ rssi: null, lastSeenAt: NOW - 9 * MINUTE_MS, offlineAt: NOW }),
    ],
    [
      'Online, Its clock is not set, so readings get the time they arrive.',
      buildDevice({ ssid: null, rssi: null, clockWarning: 'unset' }),
    ],
  ])('describes a device as "%s"', async (expected, device) => {
    await renderApp(PATH, { documents: { devices: [device] } });

    expect(screen.getByRole('button', { name: ROW_NAME })).toHaveAccessibleName(
      `North controller, ${expected}`,
    );
  });

  it('does not call a device offline when it is the phone that is offline', async () => {
    const app = await renderApp(PATH, { documents: { devices: [buildDevice()] } });
    await app.setIsConnected(false);

    await suspendApp(10 * MINUTE_MS);

    expect(screen.getByRole('button', { name: ROW_NAME })).toHaveTextContent(/Unknown/);
  });

  it('opens the device for a Manager', async () => {
    const app = await renderApp(PATH, { role: 'manager', documents: { devices: [buildDevice()] } });

    await pressButton(ROW_NAME);

    expect(app.getPathname()).toBe('/greenhouses/melon-house/devices/K7M4X9PA');
  });

  it('has no pressable row for an Operator', async () => {
    await renderApp(PATH, { role: 'operator', documents: { devices: [buildDevice()] } });

    expect(screen.queryByRole('button', { name: ROW_NAME })).toBeNull();
  });
});

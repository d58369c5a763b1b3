import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time';
import { pressButton } from '@/test/app/interactions';
import { suspendApp } from '@/test/app/phone';
import { renderApp } from '@/test/app/renderApp';
import { buildThreshold } from '@/test/builders/alerts';
import {
  buildDevice,
  buildDeviceWithFault,
  buildPendingDevice,
  buildReading,
} from '@/test/builders/devices';

const PATH = '/greenhouses/melon-house';

function getTile(metricName: string) {
  return screen.getByRole('button', { name: new RegExp(`^${metricName}`) });
}

describe('Greenhouse detail', () => {
  it.each([
    ['owner', ['History', 'Rules', 'Thresholds', 'Export', 'Add device', 'Edit greenhouse']],
    ['manager', ['History', 'Rules', 'Thresholds', 'Export']],
    ['operator', ['History']],
    ['viewer', ['History']],
  ] as const)('gives a %s the actions %j', async (role, expected) => {
    await renderApp(PATH, { role });

    const actions = screen.getAllByRole('button', {
      name: /^(History|Rules|Thresholds|Export|Add device|Edit greenhouse)$/,
    });

    expect(actions.map(({ props }) => props.accessibilityLabel)).toEqual(expected);
  });

  it('waits for the first reading of a pending device', async () => {
    await renderApp(PATH, { documents: { devices: [buildPendingDevice()] } });

    expect(
      screen.getByRole('heading', { name: 'Waiting for the first reading' }),
    ).toBeOnTheScreen();
  });

  it('leads an Owner to the pending device', async () => {
    const app = await renderApp(PATH, { documents: { devices: [buildPendingDevice()] } });

    await pressButton('Open device');

    expect(app.getPathname()).toBe('/greenhouses/melon-house/devices/K7M4X9PA');
  });

  it('warns when the readings are stale', async () => {
    await renderApp(PATH, { documents: { devices: [buildDevice()] } });

    await suspendApp(10 * MINUTE_MS);

    expect(screen.getByText('Readings have stopped')).toBeOnTheScreen();
  });

  it('does not warn of stale readings while the phone is offline', async () => {
    const app = await renderApp(PATH, { documents: { devices: [buildDevice()] } });
    await app.setIsConnected(false);

    await suspendApp(10 * MINUTE_MS);

    expect(screen.queryByText('Readings have stopped')).toBeNull();
  });
});

describe('a metric tile', () => {
  it.each([
    [28.5, { min: 18, max: 34 }, 'Air temp 28.5 °C, In range 18–\u206034'],
    [28.5, { min: 18, max: 34.5 }, 'Air temp 28.5 °C, In range 18.0–\u206034.5'],
    [2, { min: -5, max: 10 }, 'Air temp 2.0 °C, In range −5 to 10'],
    [28.5, { min: null, max: 34 }, 'Air temp 28.5 °C, In range'],
    [28.5, { min: null, max: null }, 'Air temp 28.5 °C, No limits'],
    [19, { min: 18, max: 34 }, 'Air temp 19.0 °C, Near minimum 18'],
    [-20, { min: 18, max: 34 }, 'Air temp −20.0 °C, Below 18 °C'],
    [34.04, { min: 18, max: 34 }, 'Air temp 34.04 °C, Above 34 °C'],
  ])('for %d with limits %j reads "%s"', async (airTempC, limits, expected) => {
    const devices = [buildDevice({ latestReading: buildReading({ airTempC }) })];

    await renderApp(PATH, { documents: { devices, thresholds: [buildThreshold(limits)] } });

    expect(getTile('Air temp')).toHaveAccessibleName(expected);
  });

  it.each([
    ['Sensor sent no value', buildDeviceWithFault('soilEcMsCm', 'missing')],
    ['Sensor is unreadable', buildDeviceWithFault('soilEcMsCm', 'notANumber')],
    ['Impossible value: −1', buildDeviceWithFault('soilEcMsCm', 'outOfRange', -1)],
    ['1,400 looks like µS/cm', buildDeviceWithFault('soilEcMsCm', 'looksLikeMicrosiemens', 1400)],
    ['No sensor', buildDevice({ reportedMetrics: ['airTempC'] })],
  ])('explains a null with "%s"', async (expected, device) => {
    await renderApp(PATH, { documents: { devices: [device] } });

    expect(getTile('Soil EC')).toHaveTextContent(expected, { exact: false });
  });

  it('replaces the status with the age once the value is stale', async () => {
    await renderApp(PATH, {
      documents: { devices: [buildDevice()], thresholds: [buildThreshold()] },
    });

    await suspendApp(24 * MINUTE_MS);

    expect(getTile('Air temp')).toHaveAccessibleName('Air temp 28.5 °C, 24 min ago');
  });

  it('opens the History of its metric and device', async () => {
    const app = await renderApp(PATH, {
      documents: { devices: [buildDevice()] },
      routes: { '(drawer)/(stack)/greenhouses/[greenhouseId]/history': () => null },
    });

    await pressButton(/^Soil pH/);

    expect([app.getPathname(), app.getSearchParams()]).toMatchObject([
      '/greenhouses/melon-house/history',
      { metric: 'soilPh', deviceId: 'K7M4X9PA' },
    ]);
  });
});

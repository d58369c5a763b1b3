import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time';
import { pressButton } from '@/test/app/interactions';
import { advanceTime } from '@/test/app/phone';
import { renderApp } from '@/test/app/renderApp';
import { buildAlert, buildOfflineAlert, buildThreshold } from '@/test/builders/alerts';
import { buildDevice } from '@/test/builders/devices';

const CARD_NAME = /^Melon House, Soil/;
const devices = [buildDevice()];

function getCard() {
  return screen.getByRole('button', { name: CARD_NAME });
}

describe('GreenhouseCard', () => {
  it('shows the six metrics', async () => {
    await renderApp('/', { documents: { devices } });

    expect(getCard()).toHaveTextContent(/28.5 °C.*70 %.*52,400 lux.*55 %.*6.4.*1.82 mS\/cm/);
  });

  it('updates the age as time passes', async () => {
    await renderApp('/', { documents: { devices } });

    await advanceTime(2 * MINUTE_MS);

    expect(screen.getByText('Soil · 2 min ago')).toBeOnTheScreen();
  });

  it('shows "No data" after 9 minutes without a change from the server', async () => {
    await renderApp('/', { documents: { devices } });

    await advanceTime(9 * MINUTE_MS);

    expect(getCard()).toHaveTextContent(/No data/);
  });

  it.each([
    ['No limits', { devices }],
    ['In range', { devices, thresholds: [buildThreshold()] }],
    [
      '1 alert',
      { devices, alerts: [buildAlert(), buildAlert({ id: 'earlier', status: 'acknowledged' })] },
    ],
    [
      'No data, 1 alert',
      { devices: [buildDevice({ status: 'offline' })], alerts: [buildOfflineAlert()] },
    ],
  ])('has the status "%s"', async (expected, documents) => {
    await renderApp('/', { documents });

    expect(getCard()).toHaveAccessibleName(`just now, ${expected}, Air temp`, { exact: false });
  });

  it.each([
    ['owner', 'Connect a device to see live readings.'],
    ['viewer', 'Readings appear once an Owner connects a device.'],
  ] as const)('without a device tells a %s "%s"', async (role, expected) => {
    await renderApp('/', { role });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('opens its greenhouse', async () => {
    const app = await renderApp('/');

    await pressButton(CARD_NAME);

    expect(app.getPathname()).toBe('/greenhouses/melon-house');
  });
});

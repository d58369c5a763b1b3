import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import type { Alert } from '@/domain/alerts/types';
import { MINUTE_MS } from '@/domain/time';
import { pressButton } from '@/test/app/interactions';
import { advanceTime } from '@/test/app/phone';
import { renderApp, type RenderAppOptions } from '@/test/app/renderApp';
import {
  buildAlert,
  buildEquipmentFaultAlert,
  buildOfflineAlert,
  buildSensorFaultAlert,
} from '@/test/builders/alerts';
import { buildDevice, buildReading } from '@/test/builders/devices';
import { NOW } from '@/test/builders/organisation';

const ACKNOWLEDGE_BUTTON = /^Acknowledge: Too hot/;

function renderAlerts(alerts: Alert[], { documents, ...options }: RenderAppOptions = {}) {
  return renderApp('/alerts', {
    role: 'operator',
    documents: { alerts, ...documents },
    ...options,
  });
}

describe('an alert card', () => {
  it('opens its greenhouse', async () => {
    const app = await renderAlerts([buildAlert()]);

    await pressButton(/maximum is 34/);

    expect(app.getPathname()).toBe('/greenhouses/melon-house');
  });

  it('shows its age and the current value', async () => {
    const devices = [buildDevice({ latestReading: buildReading({ airTempC: 36.2 }) })];

    await renderAlerts([buildAlert({ openedAt: NOW - 12 * MINUTE_MS })], {
      documents: { devices },
    });

    expect(screen.getByText('Open for 12 min · now 36.2 °C')).toBeOnTheScreen();
  });

  it('shows no current value once the device is offline', async () => {
    await renderAlerts([buildAlert()], { documents: { devices: [buildDevice()] } });

    await advanceTime(10 * MINUTE_MS);

    expect(screen.getByText('Open for 10 min')).toBeOnTheScreen();
  });

  it('names the device in a greenhouse that has several', async () => {
    const devices = [buildDevice(), buildDevice({ id: 'B4PROBE2', name: 'Bed 4 probe' })];

    await renderAlerts([buildAlert()], { documents: { devices } });

    expect(screen.getByText(/North controller/)).toBeOnTheScreen();
  });

  it.each([
    ['a sensor fault', buildSensorFaultAlert(), /loose plug/],
    ['an equipment fault', buildEquipmentFaultAlert(), /cut its power by hand/],
    ['an offline device', buildOfflineAlert(), /WiFi router/],
    ['a wrong clock', buildOfflineAlert({ isClockWrong: true }), /time zone/],
  ])('says what to check for %s', async (_description, alert, expected) => {
    await renderAlerts([alert]);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it.each([
    ['Melon House · maximum was 34 °C', buildAlert()],
    ['North controller was offline', buildOfflineAlert()],
    ['The soil moisture sensor gave no value', buildSensorFaultAlert()],
    ['Melon House · North controller', buildEquipmentFaultAlert()],
  ])('reads %j once resolved', async (expected, alert) => {
    const alerts: Alert[] = [{ ...alert, status: 'resolved', resolvedAt: NOW }];

    await renderApp('/alerts?status=resolved', { documents: { alerts } });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('lists its repeats on request', async () => {
    const earlierAlert = buildAlert({
      id: 'earlier',
      value: 34.2,
      status: 'resolved',
      openedAt: NOW - 6 * MINUTE_MS,
      resolvedAt: NOW - 3 * MINUTE_MS,
    });
    await renderAlerts([buildAlert(), earlierAlert]);

    await pressButton('2 times since 11:54');

    expect(screen.getByText('34.2 °C')).toBeOnTheScreen();
  });
});

describe('acknowledging', () => {
  it('works by button', async () => {
    const app = await renderAlerts([buildAlert()]);

    await pressButton(ACKNOWLEDGE_BUTTON);

    expect(app.backend.listCallInputs('acknowledgeAlert')).toEqual([
      { alertId: 'threshold-alert' },
    ]);
  });

  it('works by swipe', async () => {
    const app = await renderAlerts([buildAlert()]);
    fireEvent(screen.getByText('Just opened'), 'swipeableOpenStartDrag');

    // The revealed action precedes the card, whose own button has the same text.
    const [swipeAction] = screen.getAllByText('Acknowledge');
    await fireEventAsync.press(swipeAction);

    expect(app.backend.listCallInputs('acknowledgeAlert')).toEqual([
      { alertId: 'threshold-alert' },
    ]);
  });

  it('is not offered to a Viewer', async () => {
    await renderAlerts([buildAlert()], { role: 'viewer' });

    expect(screen.queryByRole('button', { name: ACKNOWLEDGE_BUTTON })).toBeNull();
  });

  it('is disabled offline', async () => {
    const app = await renderAlerts([buildAlert()]);

    await app.setIsConnected(false);

    expect(screen.getByRole('button', { name: ACKNOWLEDGE_BUTTON })).toBeDisabled();
  });

  it('shows the reason of a refusal', async () => {
    const app = await renderAlerts([buildAlert()]);
    app.backend.setCallFailure('acknowledgeAlert', 'permissionDenied');

    await pressButton(ACKNOWLEDGE_BUTTON);

    expect(screen.getByRole('alert')).toHaveTextContent(/Access was refused/);
  });

  it.each([
    ['operator', 'Acknowledged by You, 12:00'],
    ['manager', 'Acknowledged by Test member, 12:00'],
  ])('by the %s is shown to the operator as %j', async (ackBy, expected) => {
    await renderAlerts([
      buildAlert({ status: 'acknowledged', ackBy, ackByName: 'Test member', ackAt: NOW }),
    ]);

    expect(screen.getByLabelText(expected)).toBeOnTheScreen();
  });
});

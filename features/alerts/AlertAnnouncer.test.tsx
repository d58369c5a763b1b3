import { screen } from '@testing-library/react-native';

import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { pressButton } from '@/test/app/interactions';
import { advanceTime } from '@/test/app/phone';
import { renderApp } from '@/test/app/renderApp';
import { buildAlert, buildOfflineAlert } from '@/test/builders/alerts';
import { NOW } from '@/test/builders/organisation';

const NEW_ALERT = buildAlert({ openedAt: NOW + SECOND_MS });

const queryBanner = () => screen.queryByRole('button', { name: 'View' });

async function renderWithNewAlert(url = '/') {
  const app = await renderApp(url);
  await app.setDocuments({ alerts: [NEW_ALERT] });
  return app;
}

describe('AlertAnnouncer', () => {
  it('announces an alert that opens while the app is open', async () => {
    await renderWithNewAlert();

    expect(queryBanner()).toHaveTextContent(/Too hot: 34.6 °C.*Melon House/);
  });

  it('ignores an alert from before the launch, even if it arrives late', async () => {
    const app = await renderApp('/');

    await app.setDocuments({ alerts: [buildAlert({ openedAt: NOW - SECOND_MS })] });

    expect(queryBanner()).toBeNull();
  });

  it("announces a new alert when the phone's clock is 10 minutes ahead", async () => {
    const serverTime = NOW - 10 * MINUTE_MS;
    const app = await renderApp('/', {
      setUp: ({ backend }) =>
        backend.setCallResult('getServerTime', { serverTime: new Date(serverTime).toISOString() }),
    });

    await app.setDocuments({ alerts: [buildAlert({ openedAt: serverTime + SECOND_MS })] });

    expect(queryBanner()).toBeOnTheScreen();
  });

  it('has no timeout', async () => {
    await renderWithNewAlert();

    await advanceTime(MINUTE_MS);

    expect(queryBanner()).toBeOnTheScreen();
  });

  it('opens the greenhouse of one new alert', async () => {
    const app = await renderWithNewAlert();

    await pressButton('View');

    expect(app.getPathname()).toBe('/greenhouses/melon-house');
  });

  it('opens Alerts when the greenhouse is already on the screen', async () => {
    const app = await renderWithNewAlert('/greenhouses/melon-house');

    await pressButton('View');

    expect(app.getPathname()).toBe('/alerts');
  });

  it('opens Alerts for several new alerts', async () => {
    const app = await renderWithNewAlert();
    await app.setDocuments({ alerts: [buildOfflineAlert({ openedAt: NOW + 2 * SECOND_MS })] });

    await pressButton('2 new alerts');

    expect(app.getPathname()).toBe('/alerts');
  });

  it('can be dismissed', async () => {
    await renderWithNewAlert();

    await pressButton('Dismiss new alert');

    expect(queryBanner()).toBeNull();
  });

  it('ends when someone acknowledges the alert', async () => {
    const app = await renderWithNewAlert();

    await app.setDocuments({ alerts: [{ ...NEW_ALERT, status: 'acknowledged' }] });

    expect(queryBanner()).toBeNull();
  });

  it('does not cover a list that shows the alert', async () => {
    await renderWithNewAlert('/alerts');

    expect(queryBanner()).toBeNull();
  });

  it('announces over a filtered list', async () => {
    await renderWithNewAlert('/alerts?status=resolved');

    expect(queryBanner()).toBeOnTheScreen();
  });
});

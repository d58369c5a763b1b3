import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import type { FakeBackend } from '@/test/app/FakeBackend';
import { advanceTime, emitNetworkChange, suspendApp } from '@/test/app/phone';
import { renderApp } from '@/test/app/renderApp';
import { buildAlert } from '@/test/builders/alerts';
import { buildEquipment } from '@/test/builders/control';
import { ControlScenario } from '@/test/builders/ControlScenario';
import { buildDevice } from '@/test/builders/devices';
import { NOW } from '@/test/builders/organisation';

const GREENHOUSE_PATH = '/greenhouses/melon-house';
const DOCUMENTS = { devices: [buildDevice()], equipment: [buildEquipment()] };

function getToggle() {
  return screen.getByRole('switch', { name: 'Exhaust fan' });
}

describe.each([10, -10])("with the phone's clock %i minutes from the server's", (errorMin) => {
  function getServerTime() {
    return { serverTime: new Date(Date.now() - errorMin * MINUTE_MS).toISOString() };
  }

  /** The last reading and a queued "on" are both `ageMin` old on the server. */
  function renderWithWrongClock(
    path: string,
    ageMin: number,
    setUp?: (backend: FakeBackend) => void,
  ) {
    const scenario = new ControlScenario('fan');
    scenario.switchEquipment('on');
    return renderApp(path, {
      documents: { ...DOCUMENTS, equipment: [scenario.equipment] },
      setUp: ({ backend }) => {
        jest.setSystemTime(NOW + (ageMin + errorMin) * MINUTE_MS);
        backend.setCallHandler('getServerTime', getServerTime);
        setUp?.(backend);
      },
    });
  }

  it.each([
    [8, 'No limits'],
    [10, 'No data'],
  ])('a card whose reading is %i minutes old says "%s"', async (ageMin, expected) => {
    await renderWithWrongClock('/', ageMin);

    expect(screen.getByText(expected)).toBeVisible();
  });

  it.each([
    [5, 'Switching on… waiting for the device'],
    [7, 'Device did not respond'],
  ])('a command that is %i minutes old says "%s"', async (ageMin, expected) => {
    await renderWithWrongClock(GREENHOUSE_PATH, ageMin);

    expect(screen.getByText(expected)).toBeVisible();
  });

  it('a card has the right age 30 seconds after a failed request for the time', async () => {
    const app = await renderWithWrongClock('/', 8, (backend) =>
      backend.setCallFailure('getServerTime', 'serverUnavailable'),
    );
    app.backend.setCallHandler('getServerTime', getServerTime);

    await advanceTime(30_000);

    expect(screen.getByText('Soil · 8 min ago')).toBeVisible();
  });
});

describe('on WiFi with no internet', () => {
  async function renderWithoutInternet() {
    const app = await renderApp(GREENHOUSE_PATH, { documents: DOCUMENTS });
    await act(async () => app.backend.setIsReachable(false));
    await advanceTime(10_000);
    return app;
  }

  it('keeps the last values', async () => {
    await renderWithoutInternet();

    expect(screen.getByText('28.5 °C')).toBeVisible();
  });

  it('disables the toggles', async () => {
    await renderWithoutInternet();

    expect(getToggle()).toBeDisabled();
  });

  it('enables the toggles when the server answers again', async () => {
    const app = await renderWithoutInternet();

    await act(async () => app.backend.setIsReachable(true));

    expect(getToggle()).toBeEnabled();
  });
});

describe('after 8 hours in the background', () => {
  it('does not show the old values as current', async () => {
    await renderApp('/', { documents: DOCUMENTS });

    await suspendApp(8 * HOUR_MS);

    expect(screen.getByText('No data')).toBeVisible();
  });

  it('shows an alert that the dead connection did not deliver', async () => {
    const { backend } = await renderApp('/', { documents: DOCUMENTS });
    backend.reconnect.mockImplementation(async () =>
      backend.setDocuments({ alerts: [buildAlert({ openedAt: NOW + HOUR_MS })] }),
    );

    await suspendApp(8 * HOUR_MS);

    expect(screen.getByText('Too hot: 34.6 °C')).toBeVisible();
  });

  it('enables the toggles when the network returned without an event', async () => {
    const app = await renderApp(GREENHOUSE_PATH, { documents: DOCUMENTS });
    await app.setIsConnected(false);
    await act(async () => app.backend.setIsReachable(true));
    (NetInfo.refresh as jest.Mock).mockImplementationOnce(async () => emitNetworkChange(true));

    await suspendApp(8 * HOUR_MS);

    expect(getToggle()).toBeEnabled();
  });
});

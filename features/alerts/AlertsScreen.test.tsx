import { screen } from '@testing-library/react-native';

import type { Alert } from '@/domain/alerts/types';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { evaluateSource } from '@/test/app/evaluateSource';
import { pressButton, pressControl } from '@/test/app/interactions';
import { renderApp, type RenderAppOptions } from '@/test/app/renderApp';
import { buildAlert, buildOfflineAlert } from '@/test/builders/alerts';
import { buildDevice } from '@/test/builders/devices';
import { buildGreenhouse, NOW, OTHER_GREENHOUSE_ID } from '@/test/builders/organisation';

const HEAT_TITLE = 'Too hot: 34.6 °C';
const OFFLINE_TITLE = 'North controller is offline';
const GREENHOUSES = [
  buildGreenhouse(),
  buildGreenhouse({ id: OTHER_GREENHOUSE_ID, name: 'Orchid House' }),
];
const OPEN_ALERTS = [buildAlert(), buildOfflineAlert({ greenhouseId: OTHER_GREENHOUSE_ID })];
const RESOLVED_ALERTS = OPEN_ALERTS.map((alert): Alert => ({
  ...alert,
  status: 'resolved',
  resolvedAt: NOW,
}));

function renderAlerts(alerts: Alert[], queryString = '', options: RenderAppOptions = {}) {
  return renderApp(`/alerts${queryString}`, {
    documents: { alerts, greenhouses: GREENHOUSES },
    ...options,
  });
}

function listTitles() {
  return screen
    .queryAllByText(/^(Too hot: .*|.* offline|Acknowledged)$/)
    .map(({ props }) => props.children.replace(/\s/g, ' '));
}

function buildDailyResolvedAlerts(alertCount: number) {
  return Array.from({ length: alertCount }, (_, index) => {
    const resolvedAt = NOW - index * DAY_MS;
    return buildAlert({
      id: `alert-${index}`,
      status: 'resolved',
      openedAt: resolvedAt - HOUR_MS,
      resolvedAt,
    });
  });
}

describe('the active list', () => {
  it('puts an acknowledged alert after an older open one, under a heading', async () => {
    await renderAlerts([
      buildAlert({ status: 'acknowledged' }),
      buildOfflineAlert({ openedAt: NOW - HOUR_MS }),
    ]);

    expect(listTitles()).toEqual([OFFLINE_TITLE, 'Acknowledged', HEAT_TITLE]);
  });

  it('drops an alert when it resolves', async () => {
    const app = await renderAlerts(OPEN_ALERTS);

    await app.setDocuments({ alerts: RESOLVED_ALERTS });

    expect(screen.getByText('No active alerts')).toBeOnTheScreen();
  });

  it('shows the last loaded alerts after a cold start offline', async () => {
    const app = await renderAlerts([buildAlert()]);

    await app.restart('/alerts', { isConnected: false });

    expect(listTitles()).toEqual([HEAT_TITLE]);
  });

  it('marks an empty list as stale while offline', async () => {
    const app = await renderAlerts([]);

    await app.setIsConnected(false);

    expect(screen.getByText('No alerts when last online')).toBeOnTheScreen();
  });

  it('names a greenhouse without limits when it is empty', async () => {
    await renderApp('/alerts', { documents: { devices: [buildDevice()] } });

    expect(screen.getByText('Limit alerts are off for Melon House')).toBeOnTheScreen();
  });

  it.each([
    ['pending', 'progressbar', 'Loading'],
    ['serverUnavailable', 'button', 'Retry'],
  ] as const)('shows no empty state while the read is %s', async (readState, role, name) => {
    await renderAlerts([], '', {
      setUp: ({ backend }) => backend.setReadState('alerts', readState),
    });

    expect(screen.getByRole(role, { name })).toBeOnTheScreen();
    expect(screen.queryByText('No active alerts')).toBeNull();
  });
});

describe.each([
  ['active', OPEN_ALERTS, '', OFFLINE_TITLE],
  ['resolved', RESOLVED_ALERTS, '?status=resolved', 'North controller was offline'],
])('filtering %s alerts', (_status, alerts, queryString, offlineTitle) => {
  it('keeps those of one greenhouse', async () => {
    await renderAlerts(alerts, queryString);

    await pressButton('Greenhouse: All greenhouses');
    await pressControl('radio', 'Orchid House');

    expect(listTitles()).toEqual([offlineTitle]);
  });

  it('keeps those of one kind', async () => {
    await renderAlerts(alerts, queryString);

    await pressButton('Type: All types');
    await pressControl('radio', 'Outside limits');

    expect(listTitles()).toEqual([HEAT_TITLE]);
  });

  it("keeps those of a restricted member's greenhouses", async () => {
    await renderAlerts(alerts, queryString, {
      role: 'viewer',
      greenhouseIds: [OTHER_GREENHOUSE_ID],
    });

    expect(listTitles()).toEqual([offlineTitle]);
  });
});

describe('filters in the URL', () => {
  it('say how many active alerts they hide', async () => {
    await renderAlerts(OPEN_ALERTS, '?greenhouseId=melon-house');

    expect(screen.getByRole('button', { name: 'Show 1 hidden by filters' })).toBeOnTheScreen();
  });

  it('are ignored when unknown', async () => {
    await renderAlerts(OPEN_ALERTS, '?greenhouseId=deleted&kind=other&status=closed');

    expect(screen.getByRole('radio', { name: 'Active 2' })).toBeChecked();
  });

  it('can be cleared when nothing matches', async () => {
    await renderAlerts([buildAlert()], '?kind=sensorFault');

    await pressButton('Clear filters');

    expect(listTitles()).toEqual([HEAT_TITLE]);
  });
});

describe('paging', () => {
  async function renderResolvedAlerts(alertCount: number) {
    const alerts = buildDailyResolvedAlerts(alertCount);
    const { backend } = await renderAlerts(alerts, '?status=resolved');
    return {
      countReadDocuments: () =>
        new Set(
          backend.listListeners('alerts').flatMap(({ source }) => evaluateSource(source, alerts)),
        ).size,
    };
  }

  it.each([100, 10_000])('reads 31 of %d alerts for the first page', async (alertCount) => {
    const { countReadDocuments } = await renderResolvedAlerts(alertCount);

    expect(countReadDocuments()).toBe(31);
  });

  it('reads 30 more for the next page', async () => {
    const { countReadDocuments } = await renderResolvedAlerts(100);

    await pressButton('Show older alerts');

    expect(countReadDocuments()).toBe(61);
  });

  it('offers no next page after the last alert', async () => {
    await renderResolvedAlerts(30);

    expect(screen.queryByRole('button', { name: 'Show older alerts' })).toBeNull();
  });
});

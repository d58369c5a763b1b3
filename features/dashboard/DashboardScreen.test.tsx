import { act, screen, within } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { MINUTE_MS } from '@/domain/time';
import * as bannerModule from '@/features/greenhouses/GreenhouseBanner';
import { pressButton } from '@/test/app/interactions';
import { advanceTime } from '@/test/app/phone';
import { renderApp } from '@/test/app/renderApp';
import { buildAlert, buildThreshold } from '@/test/builders/alerts';
import { buildDevice, buildReading } from '@/test/builders/devices';
import { buildGreenhouse, NOW } from '@/test/builders/organisation';

function buildFarmDocuments(greenhouseCount: number) {
  const greenhouses = Array.from({ length: greenhouseCount }, (_, index) =>
    buildGreenhouse({ id: `house-${index}`, name: `House ${index}`, createdAt: NOW + index }),
  );
  const devices = greenhouses.map(({ id }) => buildDevice({ id, greenhouseId: id }));
  return { greenhouses, devices };
}

describe('Dashboard without greenhouses', () => {
  it('leads an Owner to Add greenhouse', async () => {
    const app = await renderApp('/', { documents: { greenhouses: [] } });

    await pressButton('Add greenhouse');

    expect(app.getPathname()).toBe('/greenhouses/new');
  });

  it.each([
    ['owner', 'Add your first greenhouse'],
    ['manager', 'No greenhouse shared with you'],
  ] as const)('shows a %s "%s"', async (role, expected) => {
    await renderApp('/', { role, documents: { greenhouses: [] } });

    expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
  });
});

describe('Dashboard', () => {
  it('shows a skeleton until the devices have loaded', async () => {
    await renderApp('/', { setUp: ({ backend }) => backend.setReadState('devices', 'pending') });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('recovers from a failed read with Retry', async () => {
    const app = await renderApp('/', {
      setUp: ({ backend }) => backend.setReadState('devices', 'serverUnavailable'),
    });
    app.backend.setReadState('devices', 'ready');

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: /^Melon House, Soil/ })).toBeOnTheScreen();
  });

  it.each([
    ['owner', ['Compare', 'Add greenhouse', 'Export']],
    ['manager', ['Compare', 'Alerts', 'Export']],
    ['viewer', ['Compare', 'Alerts']],
  ] as const)('gives a %s the shortcuts %j', async (role, expected) => {
    await renderApp('/', { role });

    const shortcuts = within(screen.getByTestId('dashboard-shortcuts')).getAllByRole('button');

    expect(shortcuts.map(({ props }) => props.accessibilityLabel)).toEqual(expected);
  });

  it('counts the greenhouses that need attention', async () => {
    const alerts = ['house-0', 'house-2'].map((id) => buildAlert({ id, greenhouseId: id }));

    await renderApp('/', { documents: { ...buildFarmDocuments(3), alerts } });

    expect(screen.getByText('2 of 3 need attention')).toBeOnTheScreen();
  });

  it.each([
    ['Nothing needs attention', [buildThreshold()]],
    ['1 greenhouse has no limits set', []],
  ])('summarises a greenhouse without alerts as "%s"', async (expected, thresholds) => {
    await renderApp('/', { documents: { devices: [buildDevice()], thresholds } });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('refreshes after 3 minutes', async () => {
    const app = await renderApp('/');

    await advanceTime(3 * MINUTE_MS);

    expect(app.backend.reconnect).toHaveBeenCalledTimes(1);
  });

  it('refreshes when pulled', async () => {
    const app = await renderApp('/');

    await act(() => screen.getByTestId('greenhouse-list').props.refreshControl.props.onRefresh());

    expect(app.backend.reconnect).toHaveBeenCalledTimes(1);
  });

  it('says that the values are the last loaded ones while offline', async () => {
    const app = await renderApp('/', { documents: buildFarmDocuments(1) });

    await app.setIsConnected(false);

    expect(screen.getByText('Showing the last loaded values')).toBeOnTheScreen();
  });

  it.each([
    [767, 1],
    [768, 2],
  ])('at a width of %i has %i columns', async (windowWidth, expected) => {
    await renderApp('/', { windowWidth });

    expect(screen.UNSAFE_getByType(FlatList).props.numColumns).toBe(expected);
  });
});

describe('Dashboard with 50 greenhouses', () => {
  it('mounts only the first cards', async () => {
    await renderApp('/', { documents: buildFarmDocuments(50) });

    expect(screen.getAllByRole('button', { name: /^House \d+, Soil/ })).toHaveLength(5);
  });

  it('renders one card for one reading', async () => {
    const bannerSpy = jest.spyOn(bannerModule, 'GreenhouseBanner');
    const app = await renderApp('/', { documents: buildFarmDocuments(50) });
    const latestReading = buildReading({ airTempC: 31 });
    bannerSpy.mockClear();

    await app.setDocuments({
      devices: [buildDevice({ id: 'house-2', greenhouseId: 'house-2', latestReading })],
    });

    expect(bannerSpy.mock.calls.map(([props]) => props.title)).toEqual(['House 2']);
  });

  it('shows cached values before the network answers', async () => {
    const app = await renderApp('/', { documents: buildFarmDocuments(50) });
    await advanceTime(MINUTE_MS);
    jest.spyOn(app.backend, 'subscribeToDocuments').mockReturnValue(() => undefined);

    await app.restart('/');

    expect(screen.getByRole('button', { name: /^House 0, .*Air temp 28.5/ })).toBeOnTheScreen();
  });
});

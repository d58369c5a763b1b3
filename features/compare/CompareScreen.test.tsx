import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/time';
import { adjustCursor, countSubpaths, getCursorText, layOutCharts } from '@/test/app/charts';
import { pressButton, pressControl } from '@/test/app/interactions';
import { renderApp, type RenderAppOptions } from '@/test/app/renderApp';
import { buildDevice } from '@/test/builders/devices';
import { buildGreenhouse, NOW } from '@/test/builders/organisation';
import { buildDayDocuments, buildReadings } from '@/test/builders/readings';

/** Each greenhouse has one device with the same ID. */
const IDS = ['A', 'B', 'C', 'D', 'E'];
const GREENHOUSES = IDS.map((id, index) =>
  buildGreenhouse({ id, name: `House ${id}`, createdAt: index }),
);
const DEVICES = IDS.map((id) => buildDevice({ id, greenhouseId: id }));

/** One reading of each value, from 11:00 in Bangkok. */
function buildLightDays(greenhouseId: string, values: number[], deviceId = greenhouseId) {
  const readings = buildReadings({ startTime: NOW - HOUR_MS, count: values.length }, (index) => ({
    lightLux: values[index],
  }));
  return buildDayDocuments(readings, { greenhouseId, deviceId });
}

const READINGS = [...buildLightDays('A', [0, 1000, 200_000]), ...buildLightDays('B', [10, 20, 60])];

async function renderCompare(query = '', { documents, ...options }: RenderAppOptions = {}) {
  const app = await renderApp(`/compare?metric=lightLux${query}`, {
    documents: { greenhouses: GREENHOUSES, devices: DEVICES, readings: READINGS, ...documents },
    ...options,
  });
  await layOutCharts();
  return app;
}

describe('CompareScreen', () => {
  it('shows the statistics of the first two greenhouses', async () => {
    await renderCompare();

    expect(
      screen.getByLabelText('House A: Min 0 lux, Average 67,000 lux, Max 200,000 lux'),
    ).toBeVisible();
    expect(screen.getByLabelText('House B: Min 10 lux, Average 30 lux, Max 60 lux')).toBeVisible();
  });

  it('moves one cursor along every line', async () => {
    await renderCompare();

    adjustCursor('decrement');

    expect(getCursorText()).toMatch(/^Today 11:03, House A 1,000\slux, House B 20\slux$/);
  });

  it('lists a greenhouse without readings', async () => {
    await renderCompare('&greenhouseIds=A,C,B');

    expect(screen.getByLabelText('House C: No readings')).toBeVisible();
  });

  it('draws a line only for each greenhouse that has readings', async () => {
    await renderCompare('&greenhouseIds=A,C,B');

    expect(countSubpaths('chart-line')).toEqual([1, 1]);
  });

  it('shows the empty state when no greenhouse has readings', async () => {
    await renderCompare('&greenhouseIds=C,D');

    expect(screen.getByText('No readings in this period')).toBeVisible();
  });

  it('adds a greenhouse', async () => {
    const app = await renderCompare();

    await pressButton('Add or change greenhouses');
    await pressControl('checkbox', 'House D');
    await pressButton('Done');

    expect(app.getSearchParams()).toMatchObject({ greenhouseIds: 'A,B,D' });
  });

  it('does not offer a fifth greenhouse', async () => {
    await renderCompare('&greenhouseIds=A,B,C,D');

    await pressButton('Change greenhouses');

    expect(screen.getByRole('checkbox', { name: 'House E' })).toBeDisabled();
  });

  it('does not accept a single greenhouse', async () => {
    await renderCompare();

    await pressButton('Add or change greenhouses');
    await pressControl('checkbox', 'House B');

    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  it('charts the chosen device of a greenhouse that has several', async () => {
    const devices = [
      ...DEVICES,
      buildDevice({ id: 'ROOF', greenhouseId: 'B', name: 'Roof sensor' }),
    ];
    const readings = [...READINGS, ...buildLightDays('B', [7], 'ROOF')];
    await renderCompare('', { documents: { devices, readings } });

    await pressButton('Device: North controller');
    await pressControl('radio', 'Roof sensor');

    expect(screen.getByLabelText('House B: Min 7 lux, Average 7 lux, Max 7 lux')).toBeVisible();
  });

  it("uses the first greenhouse's time zone when the zones differ", async () => {
    const greenhouses = [{ ...GREENHOUSES[0], timezone: 'Asia/Kathmandu' }, GREENHOUSES[1]];
    await renderCompare('', { documents: { greenhouses } });

    expect(getCursorText()).toMatch(/^Today 09:51,/);
    expect(screen.getByText(/^Times are in Kathmandu time · .* time zones differ$/)).toBeVisible();
  });

  it('replaces a greenhouse that is deleted while it is compared', async () => {
    const app = await renderCompare('&greenhouseIds=A,C');

    await app.deleteDocument('greenhouses', 'C');

    expect(await screen.findByLabelText(/^House B: Min 10 lux/)).toBeVisible();
  });

  it.each([
    ['owner', 'Add greenhouse', '/greenhouses/new'],
    ['viewer', 'Open History', '/greenhouses/A/history'],
  ] as const)('with one greenhouse, offers the %s "%s"', async (role, label, expectedPath) => {
    const app = await renderCompare('', { role, documents: { greenhouses: [GREENHOUSES[0]] } });

    await pressButton(label);

    expect(app.getPathname()).toBe(expectedPath);
  });
});

import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { appendRun } from '@/domain/control/equipment/equipmentRuns';
import * as downsample from '@/domain/history/downsample';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { adjustCursor, countSubpaths, getCursorText, layOutCharts } from '@/test/app/charts';
import type { DocumentsByCollection } from '@/test/app/FakeBackend';
import { pressButton, pressControl } from '@/test/app/interactions';
import { renderApp, type RenderAppOptions } from '@/test/app/renderApp';
import { buildThreshold } from '@/test/builders/alerts';
import { buildEquipment } from '@/test/builders/control';
import { buildDevice, buildReading } from '@/test/builders/devices';
import { NOW } from '@/test/builders/organisation';
import { buildDayDocuments, buildReadings } from '@/test/builders/readings';

/** 20, 25, 30 and 35 °C, from 11:48 to 11:57 in Bangkok. */
const READINGS = buildReadings({ startTime: NOW - 12 * MINUTE_MS, count: 4 }, (index) => ({
  airTempC: 20 + 5 * index,
}));

async function renderHistory(
  query = '',
  documents: DocumentsByCollection = {},
  options: RenderAppOptions = {},
) {
  const app = await renderApp(`/greenhouses/melon-house/history${query}`, {
    role: 'viewer',
    documents: { devices: [buildDevice()], readings: buildDayDocuments(READINGS), ...documents },
    ...options,
  });
  await layOutCharts();
  return app;
}

async function dragCursor(x: number) {
  await act(async () => fireGestureHandler(getByGestureTestId('chart-drag'), [{ x }, { x }]));
}

describe('History statistics', () => {
  it('shows the minimum, average, maximum and time in range', async () => {
    await renderHistory('', { thresholds: [buildThreshold()] });

    for (const label of ['Min 20.0 °C', 'Average 27.5 °C', 'Max 35.0 °C', 'In range 75 %']) {
      expect(screen.getByLabelText(label)).toBeVisible();
    }
  });

  it('rounds 99.7% in range down', async () => {
    const readings = buildReadings({ startTime: NOW - 20 * HOUR_MS, count: 400 }, (index) => ({
      airTempC: index === 0 ? 40 : 30,
    }));
    await renderHistory('', {
      thresholds: [buildThreshold()],
      readings: buildDayDocuments(readings),
    });

    expect(screen.getByLabelText('In range 99 %')).toBeVisible();
  });

  it('keeps a one-reading spike in a 30-day range', async () => {
    const readings = buildReadings({ startTime: NOW - 9 * DAY_MS, count: 20 }, (index) => ({
      airTempC: index === 7 ? 45 : 30,
    }));
    await renderHistory('?range=30d', { readings: buildDayDocuments(readings) });

    expect(screen.getByText('Hourly average · min 30.0 · max 45.0')).toBeVisible();
  });

  it('shows a new reading at once', async () => {
    const app = await renderHistory();

    await app.setDocuments({
      readings: buildDayDocuments([...READINGS, buildReading({ airTempC: -3.5 })]),
    });

    expect(getCursorText()).toMatch(/^−3.5\s°C, Today 12:00$/);
  });

  it('adds a run in progress to the hours run', async () => {
    const fan = buildEquipment({ state: 'on', stateSince: NOW - 30 * MINUTE_MS });
    const run = { startTime: NOW - 5 * HOUR_MS, endTime: NOW - 3 * HOUR_MS };
    await renderHistory('', { equipment: [fan], equipmentRuns: [appendRun(fan, null, run)] });

    expect(screen.getByLabelText('Exhaust fan: Ran 2 h 30 min')).toBeVisible();
  });
});

describe('History drawing', () => {
  const readingsWithGap = buildDayDocuments([
    ...buildReadings({ startTime: NOW - 8 * HOUR_MS, count: 20 }),
    ...buildReadings({ startTime: NOW - HOUR_MS, count: 20 }),
  ]);

  it('breaks the line where the device was offline', async () => {
    await renderHistory('', { readings: readingsWithGap });

    expect(countSubpaths('chart-line')).toEqual([2]);
  });

  it('names the time zone and the gap', async () => {
    await renderHistory('', { readings: readingsWithGap });

    expect(screen.getByText('Times are in Bangkok time · no readings 05:00–11:00')).toBeVisible();
  });

  it('draws one band for each period of day and night limits', async () => {
    await renderHistory('', {
      thresholds: [buildThreshold({ nightLimits: { min: 15, max: 26 } })],
    });

    expect(countSubpaths('limit-band')).toEqual([3]);
  });
});

describe('History scrubbing', () => {
  it('selects the reading nearest to the touch', async () => {
    await renderHistory();

    await dragCursor(100);

    expect(getCursorText()).toMatch(/^20.0\s°C, Today 11:48$/);
  });

  it('does not render the plot again', async () => {
    const downsampleSeries = jest.spyOn(downsample, 'downsampleSeries');
    await renderHistory();

    await dragCursor(100);

    expect(downsampleSeries).toHaveBeenCalledTimes(1);
  });

  it('steps through the readings with a screen reader', async () => {
    await renderHistory();

    adjustCursor('decrement');

    expect(getCursorText()).toMatch(/^30.0\s°C, Today 11:54$/);
  });

  it('returns to the latest reading', async () => {
    await renderHistory();
    await dragCursor(100);

    await pressButton('Latest');

    expect(getCursorText()).toMatch(/^35.0\s°C, Today 11:57$/);
  });
});

describe('History pickers', () => {
  it('makes no read when the metric changes, even to that of another device', async () => {
    const app = await renderHistory('', {
      devices: [
        buildDevice({ reportedMetrics: ['airTempC'] }),
        buildDevice({ id: 'PROBE', reportedMetrics: ['soilPh'] }),
      ],
      readings: [
        ...buildDayDocuments(READINGS),
        ...buildDayDocuments([buildReading({ soilPh: 5.5 })], { deviceId: 'PROBE' }),
      ],
    });
    const subscribeToDocuments = jest.spyOn(app.backend, 'subscribeToDocuments');

    await pressControl('radio', 'Soil pH');

    expect(screen.getByLabelText('Max 5.5')).toBeVisible();
    expect(subscribeToDocuments).not.toHaveBeenCalled();
  });

  it('offers the history of a removed device', async () => {
    await renderHistory('', {
      devices: [buildDevice(), buildDevice({ id: 'OLD', name: 'Old sensor', removedAt: NOW })],
      readings: buildDayDocuments([buildReading({ airTempC: 12 })], { deviceId: 'OLD' }),
    });

    await pressButton('Device: North controller');
    await pressControl('radio', 'Old sensor (removed)');

    expect(screen.getByLabelText('Max 12.0 °C')).toBeVisible();
  });

  it('puts a custom range in the URL', async () => {
    const app = await renderHistory();

    await pressControl('radio', 'Custom');
    await pressButton('Last 90 days');

    expect(app.getSearchParams()).toMatchObject({ range: '2026-10-14_2027-01-11' });
  });

  it.each(['year', '2026-10-13_2027-01-11', '2027-01-09_2027-01-01', '2026-02-30_2026-03-01'])(
    'shows 24 hours for the invalid range parameter %s',
    async (range) => {
      await renderHistory(`?range=${range}&metric=unknown`);

      expect(screen.getByRole('radio', { name: '24 h' })).toBeChecked();
    },
  );
});

describe('History states', () => {
  it.each([
    [[buildDevice()], 'Try a longer period or other dates.'],
    [[buildDevice({ reportedMetrics: ['soilPh'] })], /No device here has measured air temp/],
    [[], 'Readings appear here as soon as a device is connected.'],
  ])('explains an empty period (%#)', async (devices, expectedMessage) => {
    await renderHistory('', { devices, readings: [] });

    expect(screen.getByText('No readings in this period')).toBeVisible();
    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it('shows no statistics until the hourly documents have loaded too', async () => {
    await renderHistory(
      '?range=30d',
      {},
      { setUp: ({ backend }) => backend.setReadState('hourlyReadings', 'pending') },
    );

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    expect(screen.queryByLabelText(/^Average/)).toBeNull();
  });

  it('recovers from a failed read with Retry', async () => {
    const app = await renderHistory(
      '',
      {},
      { setUp: ({ backend }) => backend.setReadState('readings', 'serverUnavailable') },
    );
    app.backend.setReadState('readings', 'ready');

    await pressButton('Retry');

    expect(screen.getByLabelText('Max 35.0 °C')).toBeVisible();
  });

  it('loads the equipment runs with Retry after their read failed', async () => {
    const app = await renderHistory(
      '',
      { equipment: [buildEquipment()] },
      { setUp: ({ backend }) => backend.setReadState('equipmentRuns', 'serverUnavailable') },
    );
    app.backend.setReadState('equipmentRuns', 'ready');

    await pressButton('Retry');

    expect(screen.getByLabelText('Exhaust fan: Did not run')).toBeVisible();
  });

  it('keeps its statistics when the phone goes offline', async () => {
    const app = await renderHistory();

    await app.setIsConnected(false);

    expect(screen.getByLabelText('Max 35.0 °C')).toBeVisible();
  });
});

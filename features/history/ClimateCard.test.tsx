import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/time';
import { countSubpaths, layOutCharts } from '@/test/app/charts';
import type { DocumentsByCollection } from '@/test/app/FakeBackend';
import { pressButton } from '@/test/app/interactions';
import { renderApp } from '@/test/app/renderApp';
import { buildThreshold } from '@/test/builders/alerts';
import { buildDevice, buildReading } from '@/test/builders/devices';
import { NOW } from '@/test/builders/organisation';
import { buildDayDocuments, buildReadings } from '@/test/builders/readings';

const VALUES = { airTempC: 30, airHumidityPct: 70, lightLux: 20_000 };

/** One hour of yesterday, then every reading from midnight to noon. */
const READINGS = [
  ...buildReadings({ startTime: NOW - 20 * HOUR_MS, count: 20 }, () => VALUES),
  ...buildReadings({ startTime: NOW - 12 * HOUR_MS, count: 240 }, () => VALUES),
];

function renderGreenhouse(documents: DocumentsByCollection = {}) {
  const devices = [buildDevice({ latestReading: buildReading(VALUES) })];
  return renderApp('/greenhouses/melon-house', {
    documents: { devices, readings: buildDayDocuments(READINGS), ...documents },
  });
}

describe('ClimateCard', () => {
  it('derives VPD, dew point and light today from the readings', async () => {
    await renderGreenhouse();

    for (const label of ['VPD 1.27 kPa', 'Dew point 23.9 °C', 'Light today 16.0 mol/m²']) {
      expect(screen.getByLabelText(label)).toBeVisible();
    }
  });

  it('has no dew point while the humidity is missing', async () => {
    await renderGreenhouse({
      devices: [buildDevice({ latestReading: buildReading({ airHumidityPct: null }) })],
    });

    expect(screen.getByLabelText('Dew point No value')).toBeVisible();
  });

  it('flags a VPD outside its limits', async () => {
    await renderGreenhouse({
      thresholds: [buildThreshold({ metric: 'vpdKpa', min: 0.4, max: 1.2 })],
    });

    expect(screen.getByLabelText('VPD 1.27 kPa, Above 1.2 kPa')).toBeVisible();
  });

  it('is closed until it is pressed', async () => {
    await renderGreenhouse();

    expect(screen.queryByText(/dries the leaves/)).toBeNull();
  });

  it('marks the days that have missing readings', async () => {
    await renderGreenhouse();

    await pressButton(/Dew point/);

    expect(screen.getByLabelText('Today 16.0 mol/m²')).toBeVisible();
    expect(screen.getByLabelText(/^Sun 10 Jan 1.3 mol\/m², Readings are missing/)).toBeVisible();
  });

  it('is absent from a greenhouse that has only a soil probe', async () => {
    await renderGreenhouse({ devices: [buildDevice({ reportedMetrics: ['soilPh'] })] });

    expect(screen.queryByText('Dew point')).toBeNull();
  });
});

describe('MetricSparkline', () => {
  it('draws each tile a line that breaks at a gap', async () => {
    await renderGreenhouse();

    await layOutCharts('sparkline');

    expect(countSubpaths('sparkline-line')).toEqual([2, 2, 2, 2, 2, 2]);
  });

  it('draws a leader line up to a single reading', async () => {
    await renderGreenhouse({ readings: buildDayDocuments([buildReading(VALUES)]) });

    await layOutCharts('sparkline');

    expect(countSubpaths('sparkline-leader-line')).toEqual([1, 1, 1, 1, 1, 1]);
  });

  it('shares one listener with the other tiles and the climate card', async () => {
    const app = await renderGreenhouse();

    expect(app.backend.listListeners('readings')).toHaveLength(1);
  });
});

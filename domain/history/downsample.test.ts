import { NOW } from '@/test/builders/organisation';
import { buildHistoryData, buildReadings } from '@/test/builders/readings';

import { DAY_MS } from '../time';
import { downsampleSeries } from './downsample';
import { buildSeries, listGaps } from './series';

function buildTemperatureSeries(dayCount: number, getValue: (index: number) => number | null) {
  const readings = buildReadings({ startTime: NOW, count: dayCount * 480 }, (index) => ({
    airTempC: getValue(index),
  }));
  const range = { startTime: NOW, endTime: NOW + dayCount * DAY_MS };
  return buildSeries(buildHistoryData(readings, range), 'airTempC');
}

describe('downsampleSeries', () => {
  it('returns every point of a series within maxPointCount', () => {
    const series = buildTemperatureSeries(1, () => 30);

    expect(downsampleSeries(series, 480)).toEqual(series.segments);
  });

  it('returns maxPointCount points and the two ends', () => {
    const series = buildTemperatureSeries(7, (index) => index % 50);

    expect(downsampleSeries(series, 400).flat()).toHaveLength(402);
  });

  it('keeps the points in time order', () => {
    const series = buildTemperatureSeries(7, (index) => (index * 37) % 50);

    const times = downsampleSeries(series, 400)
      .flat()
      .map((point) => point.time);

    expect(times).toEqual([...new Set(times)].sort((first, second) => first - second));
  });

  it.each([45, -5])('keeps a single raw reading of %d', (peak) => {
    const series = buildTemperatureSeries(7, (index) => (index === 1234 ? peak : 30));

    const values = downsampleSeries(series, 50)
      .flat()
      .map((point) => point.value);

    expect(values).toContain(peak);
  });

  it('keeps in the envelope of 30 days a spike whose hour has no extreme average', () => {
    const hourValues = [20, 30, 35];
    const series = buildTemperatureSeries(30, (index) =>
      index === 6025 ? 45 : (hourValues[Math.floor(index / 20) % 3] ?? null),
    );

    const maxima = downsampleSeries(series, 100)
      .flat()
      .map((point) => point.max);

    expect(maxima).toContain(45);
  });

  it('keeps the exact ends of a gap', () => {
    const series = buildTemperatureSeries(7, (index) => (index >= 960 && index < 1440 ? null : 30));

    const segments = downsampleSeries(series, 50);

    expect(listGaps({ ...series, segments })).toEqual([
      { startTime: NOW + 2 * DAY_MS, endTime: NOW + 3 * DAY_MS },
    ]);
  });
});

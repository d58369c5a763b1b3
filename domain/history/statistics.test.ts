import fc from 'fast-check';

import { buildThreshold } from '@/test/builders/alerts';
import { buildReading } from '@/test/builders/devices';
import { buildGreenhouse, NOW } from '@/test/builders/organisation';
import { buildHistoryData, buildReadings } from '@/test/builders/readings';

import { getLimitPeriods } from '../alerts/limits';
import { getMetricValue } from '../metrics';
import type { Reading } from '../readings/types';
import { DAY_MS, HOUR_MS, MINUTE_MS, type TimeRange } from '../time';
import type { HistoryData } from './historyData';
import { resolveRange } from './ranges';
import { buildSeries } from './series';
import { calculateStatistics, calculateTimeInRange } from './statistics';

const RAW_RANGE = { startTime: NOW, endTime: NOW + DAY_MS };
const THIRTY_DAYS = { startTime: NOW - 15 * DAY_MS, endTime: NOW + 15 * DAY_MS };
const SPIKE_HOUR = [...Array(19).fill(30), 45];

function buildTemperatures(values: (number | null)[], intervalMs = 3 * MINUTE_MS) {
  return buildReadings({ startTime: NOW, count: values.length, intervalMs }, (index) => ({
    airTempC: values[index],
  }));
}

describe('calculateStatistics', () => {
  it.each([
    [
      'the true maximum of an hour with a spike',
      SPIKE_HOUR,
      { min: 30, average: 30.75, max: 45, readingCount: 20 },
    ],
    [
      'an average weighted by the count of each hour',
      [...Array(20).fill(10), 31],
      { min: 10, average: 11, max: 31, readingCount: 21 },
    ],
    ['null for no values', [null], null],
  ])('returns over 30 days %s', (_description, values, expected) => {
    const series = buildSeries(
      buildHistoryData(buildTemperatures(values), THIRTY_DAYS),
      'airTempC',
    );

    expect(calculateStatistics(series)).toEqual(expected);
  });
});

describe('statistics from hourly data equal those from raw readings', () => {
  const timezones = ['Asia/Bangkok', 'Asia/Kathmandu', 'America/St_Johns', 'Australia/Lord_Howe'];

  function createValueArbitrary(min: number, max: number) {
    return fc.option(fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000));
  }

  /** Readings cluster at the ends of the range, a month's end and two daylight-saving changes. */
  function createReadingsArbitrary({ startTime, endTime }: TimeRange) {
    const boundaries = ['2026-10-03T15:30Z', '2026-11-01T00:00Z', '2026-11-01T04:30Z'].map(
      Date.parse,
    );
    const ts = fc
      .tuple(fc.constantFrom(startTime, endTime, ...boundaries), fc.integer({ min: -90, max: 90 }))
      .map(([time, offsetMin]) => time + offsetMin * MINUTE_MS);
    const fields = {
      ts,
      airTempC: createValueArbitrary(-20, 70),
      airHumidityPct: createValueArbitrary(0, 100),
      lightLux: createValueArbitrary(0, 200_000),
    };
    return fc.uniqueArray(fc.record(fields).map(buildReading), {
      selector: (reading) => reading.ts,
      minLength: 60,
    });
  }

  function expectRawStatistics(data: HistoryData, readings: Reading[]) {
    const { startTime, endTime } = data.range;
    for (const metric of ['airTempC', 'lightLux', 'vpdKpa'] as const) {
      const values = readings
        .filter(({ ts }) => ts >= startTime && ts < endTime)
        .flatMap((reading) => getMetricValue(reading, metric) ?? []);
      fc.pre(values.length > 0);
      const sumOfThousandths = values.reduce((sum, value) => sum + Math.round(value * 1000), 0);

      expect(calculateStatistics(buildSeries(data, metric))).toEqual({
        min: Math.min(...values),
        average: sumOfThousandths / 1000 / values.length,
        max: Math.max(...values),
        readingCount: values.length,
      });
    }
  }

  it.each(timezones)('for a range that cuts hours, in %s', (timezone) => {
    const scenario = fc
      .record({
        startTime: fc.integer({ min: Date.parse('2026-09-29'), max: Date.parse('2026-10-05') }),
        endTime: fc.integer({ min: Date.parse('2026-10-30'), max: Date.parse('2026-11-05') }),
      })
      .chain((range) => fc.tuple(fc.constant(range), createReadingsArbitrary(range)));

    fc.assert(
      fc.property(scenario, ([range, readings]) => {
        expectRawStatistics(buildHistoryData(readings, range, { timezone }), readings);
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  it.each(timezones)('for local days whose raw readings are deleted, in %s', (timezone) => {
    const now = NOW + 800 * DAY_MS;
    const range = resolveRange(
      { kind: 'custom', startDate: '2026-09-20', endDate: '2026-11-10' },
      timezone,
      now,
    );

    fc.assert(
      fc.property(createReadingsArbitrary(range), (readings) => {
        expectRawStatistics(buildHistoryData(readings, range, { timezone, now }), readings);
      }),
      { seed: 1, numRuns: 30 },
    );
  });
});

describe('calculateTimeInRange', () => {
  function getTimeInRange(
    readings: Reading[],
    range: TimeRange,
    threshold = buildThreshold({ min: 18, max: 34 }),
  ) {
    const series = buildSeries(buildHistoryData(readings, range), 'airTempC');
    return calculateTimeInRange(series, getLimitPeriods(threshold, buildGreenhouse(), range));
  }

  it('counts a value on a limit as in range', () => {
    const readings = buildTemperatures([17.999, 18, 34, 34.001]);

    expect(getTimeInRange(readings, RAW_RANGE)).toEqual({ fraction: 0.5, isEstimate: false });
  });

  it('weights each reading by its duration', () => {
    const readings = buildTemperatures([40, null, null, 30, 30], MINUTE_MS);

    expect(getTimeInRange(readings, RAW_RANGE)?.fraction).toBe(0.4);
  });

  it('excludes a gap', () => {
    const readings = buildTemperatures([40, 40, ...Array(100).fill(null), 30, 30]);

    expect(getTimeInRange(readings, RAW_RANGE)?.fraction).toBe(0.5);
  });

  it.each([RAW_RANGE, THIRTY_DAYS])('applies night limits at night', (range) => {
    const threshold = buildThreshold({ nightLimits: { min: null, max: 25 } });

    const timeInRange = getTimeInRange(buildTemperatures(Array(480).fill(30)), range, threshold);

    expect(timeInRange?.fraction).toBe(0.5);
  });

  it.each([
    [[20, 25, 33], 1],
    [[35, 36, 40], 0],
    [[30, 38], 0.5],
    [SPIKE_HOUR, expect.closeTo(0.96, 2)],
  ])('estimates the hour %j', (values, fraction) => {
    expect(getTimeInRange(buildTemperatures(values), THIRTY_DAYS)).toEqual({
      fraction,
      isEstimate: true,
    });
  });

  it.each([
    ['no limits', [30], buildThreshold({ min: null, max: null })],
    ['no values', [null], buildThreshold()],
  ])('returns null for %s', (_description, values, threshold) => {
    expect(getTimeInRange(buildTemperatures(values, HOUR_MS), RAW_RANGE, threshold)).toBeNull();
  });
});

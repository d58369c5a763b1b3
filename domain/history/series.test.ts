import { buildReading } from '@/test/builders/devices';
import { NOW } from '@/test/builders/organisation';
import {
  buildDayDocuments,
  buildHistoryData,
  buildMonthDocument,
  buildReadings,
} from '@/test/builders/readings';

import type { Reading } from '../readings/types';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { decodeHistory } from './historyData';
import { planHistory } from './plan';
import { buildSeries, findNearestPoint, listGaps } from './series';

const RAW_RANGE = { startTime: NOW, endTime: NOW + DAY_MS };
const HOURLY_RANGE = { startTime: NOW - 15 * DAY_MS, endTime: NOW + 15 * DAY_MS };

function buildTemperatureSeries(readings: Reading[], range = RAW_RANGE, options = {}) {
  return buildSeries(buildHistoryData(readings, range, options), 'airTempC');
}

function buildReadingsAtMinutes(minutes: number[]) {
  return minutes.map((minute) => buildReading({ ts: NOW + minute * MINUTE_MS }));
}

describe('buildSeries', () => {
  it('includes startTime and excludes endTime', () => {
    const { segments } = buildTemperatureSeries(buildReadingsAtMinutes([-1, 0, 24 * 60]));

    expect(segments).toMatchObject([[{ time: NOW, value: 28.5 }]]);
  });

  it.each([RAW_RANGE, HOURLY_RANGE])('has no segment when every value is null', (range) => {
    expect(buildTemperatureSeries([buildReading({ airTempC: null })], range).segments).toEqual([]);
  });

  it.each([RAW_RANGE, HOURLY_RANGE])('derives vpdKpa from the same data', (range) => {
    const data = buildHistoryData([buildReading({ airTempC: 30, airHumidityPct: 70 })], range);

    expect(buildSeries(data, 'vpdKpa').segments).toMatchObject([[{ value: 1.273 }]]);
  });

  it('joins a local hour that spans two month documents into one point', () => {
    const startTime = Date.parse('2027-01-01T05:00:00+05:45');
    const readings = buildReadings({ startTime, count: 20 }, (index) => ({ airTempC: index }));

    const { segments } = buildTemperatureSeries(readings, HOURLY_RANGE, {
      timezone: 'Asia/Kathmandu',
    });

    expect(segments).toMatchObject([[{ time: startTime, value: 9.5, min: 0, max: 19, count: 20 }]]);
  });

  it('uses a marked day in place of its stale aggregates', () => {
    const days = buildDayDocuments([buildReading(), buildReading({ ts: NOW + 1, airTempC: 40 })]);
    const documents = { days, months: [buildMonthDocument()] };

    const data = decodeHistory(planHistory(HOURLY_RANGE, NOW), documents, 'Asia/Bangkok');

    expect(buildSeries(data, 'airTempC').segments).toMatchObject([[{ count: 2, max: 40 }]]);
  });

  it.each([
    ['9 minutes without a reading', [0, 3, 6, 15, 18], [5]],
    ['10 minutes without a reading', [0, 3, 6, 16, 19], [3, 2]],
    ['a 30-minute reporting interval', [0, 30, 61, 90], [4]],
    ['a missed 30-minute reading', [0, 30, 60, 120, 150], [3, 2]],
    ['a change from 1 to 15 minutes', [0, 1, 2, 3, 4, 5, 20, 35, 50, 65, 80], [11]],
    ['one reading between two outages', [0, 3, 6, 66, 126, 129, 132], [3, 1, 3]],
    ['readings 6 hours apart', [0, 360, 720], [1, 1, 1]],
  ])('splits %s', (_description, minutes, expectedLengths) => {
    const { segments } = buildTemperatureSeries(buildReadingsAtMinutes(minutes));

    expect(segments.map((segment) => segment.length)).toEqual(expectedLengths);
  });
});

describe('listGaps', () => {
  it.each([RAW_RANGE, HOURLY_RANGE])('reports six hours offline as a gap', (range) => {
    const readings = [NOW, NOW + 8 * HOUR_MS].flatMap((startTime) =>
      buildReadings({ startTime, count: 40 }),
    );

    expect(listGaps(buildTemperatureSeries(readings, range))).toEqual([
      { startTime: NOW + 2 * HOUR_MS, endTime: NOW + 8 * HOUR_MS },
    ]);
  });

  it('reports a run of null values as a gap', () => {
    const values = [20, 20, null, null, null, 20, 20];
    const readings = buildReadings({ startTime: NOW, count: 7 }, (index) => ({
      airTempC: values[index],
    }));

    expect(listGaps(buildTemperatureSeries(readings))).toEqual([
      { startTime: NOW + 6 * MINUTE_MS, endTime: NOW + 15 * MINUTE_MS },
    ]);
  });
});

describe('findNearestPoint', () => {
  const points = [{ time: 10 }, { time: 20 }, { time: 100 }];

  it.each([
    [0, 10],
    [14, 10],
    [16, 20],
    [61, 100],
    [500, 100],
  ])('for time %d returns the point at %d', (time, expected) => {
    expect(findNearestPoint(points, time)).toEqual({ time: expected });
  });

  it('returns null when no point is within maxDistanceMs', () => {
    expect(findNearestPoint(points, 60, 39)).toBeNull();
  });

  it('returns null for no points', () => {
    expect(findNearestPoint([], 60)).toBeNull();
  });
});

import { NOW } from '@/test/builders/organisation';
import { buildHistoryData, buildReadings } from '@/test/builders/readings';

import type { Reading } from '../readings/types';
import { DAY_MS, MINUTE_MS } from '../time';
import { calculateDailyLight } from './dailyLight';
import { resolveRange } from './ranges';

const timezone = 'Asia/Bangkok';
const MIDNIGHT = Date.parse('2026-12-01T00:00:00+07:00');

/** 20,000 lux from 06:00 to 18:00. */
function buildDayOfLight(intervalMin = 3) {
  const count = (24 * 60) / intervalMin;
  return buildReadings(
    { startTime: MIDNIGHT, count, intervalMs: intervalMin * MINUTE_MS },
    (index) => ({
      lightLux: index >= count * 0.25 && index < count * 0.75 ? 20_000 : 0,
    }),
  );
}

describe.each([
  ['raw', 2],
  ['hourly', 30],
])('calculateDailyLight from %s data', (_resolution, dayCount) => {
  function calculateDays(readings: Reading[]) {
    const range = { startTime: MIDNIGHT, endTime: MIDNIGHT + dayCount * DAY_MS };
    return calculateDailyLight(buildHistoryData(readings, range), timezone, NOW);
  }

  it.each([1, 3, 30])(
    'returns 15.98 for 12 hours of 20,000 lux sent every %d minutes',
    (intervalMin) => {
      expect(calculateDays(buildDayOfLight(intervalMin))[0]).toMatchObject({
        date: '2026-12-01',
        dliMolM2: expect.closeTo(15.98, 2),
        hasMissingData: false,
      });
    },
  );

  it('adds nothing for six hours offline', () => {
    const readings = buildDayOfLight().filter((_, index) => index < 180 || index >= 300);

    expect(calculateDays(readings)[0]?.dliMolM2).toBeCloseTo(7.99, 2);
  });

  it.each([
    [2, false],
    [10, true],
  ])('for %d missing readings sets hasMissingData to %s', (missingCount, expected) => {
    const readings = buildDayOfLight().filter(
      (_, index) => index < 245 || index >= 245 + missingCount,
    );

    expect(calculateDays(readings)[0]?.hasMissingData).toBe(expected);
  });

  it('returns null, not 0, for a day without values', () => {
    expect(calculateDays(buildDayOfLight())[1]).toMatchObject({
      dliMolM2: null,
      hasMissingData: true,
    });
  });

  it('excludes a reading at the midnight that ends the day', () => {
    const readings = buildReadings({ startTime: MIDNIGHT + DAY_MS, count: 20 });

    expect(calculateDays(readings)[0]?.dliMolM2).toBeNull();
  });
});

describe('calculateDailyLight for the last 24 hours', () => {
  it('returns today up to now', () => {
    const readings = buildReadings({ startTime: NOW - DAY_MS, count: 481 }, () => ({
      lightLux: 20_000,
    }));
    const data = buildHistoryData(readings, resolveRange({ kind: '24h' }, timezone, NOW));

    expect(calculateDailyLight(data, timezone, NOW)).toMatchObject([
      { date: '2027-01-11', dliMolM2: expect.closeTo(15.98, 2), hasMissingData: false },
    ]);
  });
});

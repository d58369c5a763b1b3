import fc from 'fast-check';
import { DateTime } from 'luxon';

import { NOW } from '@/test/builders/organisation';

import { resolveRange } from './ranges';
import { getTimeTicks, getValueAxis } from './ticks';

describe('getValueAxis', () => {
  it.each([
    ['airTempC', 21.4, 34.6, [20, 25, 30, 35]],
    ['airTempC', -3.5, 4, [-4, -2, 0, 2, 4]],
    ['soilPh', 6.1, 6.4, [6.1, 6.2, 6.3, 6.4]],
    ['soilPh', 6.4, 6.4, [6.3, 6.4, 6.5]],
    ['lightLux', 0, 52_400, [0, 20_000, 40_000, 60_000]],
    ['lightLux', 0, 0, [0, 1]],
    ['airHumidityPct', 100, 100, [99, 100]],
    ['airHumidityPct', 70.2, 70.4, [70, 71]],
  ] as const)('for %s from %d to %d has the ticks %j', (metric, min, max, expected) => {
    expect(getValueAxis({ min, max }, metric, 5).ticks).toEqual(expected);
  });

  it.each([
    [1.81, 1.84, 2],
    [1.2, 2.4, 1],
    [0, 20, 0],
  ])('for %d to %d needs %d decimals', (min, max, expected) => {
    expect(getValueAxis({ min, max }, 'soilEcMsCm', 5).decimalCount).toBe(expected);
  });

  it('contains any extent with 2 to maxTickCount ticks', () => {
    const value = fc
      .integer({ min: -20_000, max: 70_000 })
      .map((thousandths) => thousandths / 1000);

    fc.assert(
      fc.property(value, value, fc.integer({ min: 3, max: 8 }), (first, second, maxTickCount) => {
        const extent = { min: Math.min(first, second), max: Math.max(first, second) };
        const { min, max, ticks } = getValueAxis(extent, 'airTempC', maxTickCount);
        return (
          min <= extent.min &&
          max >= extent.max &&
          ticks.length >= 2 &&
          ticks.length <= maxTickCount
        );
      }),
      { seed: 1 },
    );
  });
});

describe('getTimeTicks', () => {
  const daylightSavingDay = {
    kind: 'custom',
    startDate: '2026-10-25',
    endDate: '2026-10-25',
  } as const;

  it.each([
    [{ kind: '24h' }, 'Asia/Bangkok', ['12:00', '18:00', '00:00', '06:00', '12:00']],
    [{ kind: '24h' }, 'Asia/Kathmandu', ['12:00', '18:00', '00:00', '06:00']],
    [daylightSavingDay, 'Europe/Amsterdam', ['00:00', '06:00', '12:00', '18:00']],
    [{ kind: '7d' }, 'Asia/Bangkok', ['01-05 00:00', '01-07 00:00', '01-09 00:00', '01-11 00:00']],
    [
      { kind: '30d' },
      'Asia/Bangkok',
      ['12-13 00:00', '12-20 00:00', '12-27 00:00', '01-03 00:00', '01-10 00:00'],
    ],
  ] as const)('for %j in %s returns %j', (selection, zone, expected) => {
    const { unit, times } = getTimeTicks(resolveRange(selection, zone, NOW), zone, 5);

    const format = unit === 'hour' ? 'HH:mm' : 'MM-dd HH:mm';
    expect(times.map((time) => DateTime.fromMillis(time, { zone }).toFormat(format))).toEqual(
      expected,
    );
  });
});

import fc from 'fast-check';

import { buildThreshold } from '@/test/builders/alerts';
import { buildGreenhouse, NOW } from '@/test/builders/organisation';

import { DAY_MS } from '../time';
import { getEffectiveLimits, getLimitPeriods, getViolatedLimit } from './limits';

const greenhouse = buildGreenhouse();
const threshold = buildThreshold({ min: 18, max: 34, nightLimits: { min: 15, max: 28 } });

function parseRange(start: string, end: string) {
  return { startTime: Date.parse(start), endTime: Date.parse(end) };
}

describe('getEffectiveLimits', () => {
  it.each([
    ['05:59:59', { min: 15, max: 28 }],
    ['06:00:00', { min: 18, max: 34 }],
    ['17:59:59', { min: 18, max: 34 }],
    ['18:00:00', { min: 15, max: 28 }],
  ])('at %s in the time zone of the greenhouse returns %j', (localTime, expected) => {
    const time = Date.parse(`2027-01-11T${localTime}+07:00`);

    expect(getEffectiveLimits(threshold, greenhouse, time)).toEqual(expected);
  });

  const midnight = Date.parse('2027-01-11T00:00:00+07:00');

  it('applies the day limits at night when nightLimits is null', () => {
    expect(getEffectiveLimits(buildThreshold(), greenhouse, midnight)).toEqual({
      min: 18,
      max: 34,
    });
  });

  it('supports day hours that span midnight', () => {
    const nightLitGreenhouse = buildGreenhouse({ dayHours: { from: '22:00', to: '10:00' } });

    expect(getEffectiveLimits(threshold, nightLitGreenhouse, midnight)).toEqual({
      min: 18,
      max: 34,
    });
  });

  it('returns no limits without a threshold', () => {
    expect(getEffectiveLimits(undefined, greenhouse, NOW)).toEqual({ min: null, max: null });
  });
});

describe('getViolatedLimit', () => {
  it.each([
    [-0.001, { bound: 'low', limit: 0 }],
    [0, null],
    [85, null],
    [85.0004, null],
    [85.001, { bound: 'high', limit: 85 }],
  ])('compares %d with 0 to 85 at three decimals', (value, expected) => {
    expect(getViolatedLimit(value, { min: 0, max: 85 })).toEqual(expected);
  });

  it('does not treat a null min as 0', () => {
    expect(getViolatedLimit(-5, { min: null, max: 34 })).toBeNull();
  });
});

describe('getLimitPeriods', () => {
  const ninetyDays = { startTime: NOW - 90 * DAY_MS, endTime: NOW };

  it('returns one period when nightLimits is null', () => {
    expect(getLimitPeriods(buildThreshold(), greenhouse, ninetyDays)).toEqual([
      { ...ninetyDays, min: 18, max: 34 },
    ]);
  });

  it('splits the range at the day hours', () => {
    const range = parseRange('2027-01-11T12:00+07:00', '2027-01-12T12:00+07:00');

    expect(getLimitPeriods(threshold, greenhouse, range)).toEqual([
      { ...parseRange('2027-01-11T12:00+07:00', '2027-01-11T18:00+07:00'), min: 18, max: 34 },
      { ...parseRange('2027-01-11T18:00+07:00', '2027-01-12T06:00+07:00'), min: 15, max: 28 },
      { ...parseRange('2027-01-12T06:00+07:00', '2027-01-12T12:00+07:00'), min: 18, max: 34 },
    ]);
  });

  it('returns two periods per day over 90 days', () => {
    expect(getLimitPeriods(threshold, greenhouse, ninetyDays)).toHaveLength(181);
  });

  it('shortens the night in which daylight-saving time starts', () => {
    const berlinGreenhouse = buildGreenhouse({ timezone: 'Europe/Berlin' });
    const range = parseRange('2027-03-27T12:00+01:00', '2027-03-28T12:00+02:00');

    expect(getLimitPeriods(threshold, berlinGreenhouse, range)[1]).toMatchObject(
      parseRange('2027-03-27T18:00+01:00', '2027-03-28T06:00+02:00'),
    );
  });

  it('agrees with getEffectiveLimits at every time, also around an offset change', () => {
    const scenarios = fc.constantFrom(
      { timezone: 'Europe/Berlin', centreTime: Date.parse('2027-03-28T01:00Z') },
      { timezone: 'Europe/Berlin', centreTime: Date.parse('2027-10-31T01:00Z') },
      { timezone: 'Australia/Lord_Howe', centreTime: Date.parse('2027-10-02T15:30Z') },
      { timezone: 'Asia/Kathmandu', centreTime: NOW },
    );
    const dayHoursOptions = fc.record({
      from: fc.constantFrom('00:00', '02:10', '06:00', '22:45'),
      to: fc.constantFrom('02:00', '02:30', '03:00', '18:00'),
    });
    const offsetsMin = fc.integer({ min: -360, max: 360 });

    fc.assert(
      fc.property(scenarios, dayHoursOptions, offsetsMin, (scenario, dayHours, offsetMin) => {
        const { timezone, centreTime } = scenario;
        const range = { startTime: centreTime - DAY_MS + 1, endTime: centreTime + DAY_MS };
        const time = centreTime + offsetMin * 60_000;

        const periods = getLimitPeriods(threshold, { timezone, dayHours }, range);

        expect(
          periods.filter(({ startTime, endTime }) => startTime <= time && time < endTime),
        ).toMatchObject([getEffectiveLimits(threshold, { timezone, dayHours }, time)]);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

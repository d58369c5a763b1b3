import { Settings } from 'luxon';

import { NOW } from '@/test/builders/organisation';

import { HOUR_MS } from '../time';
import { getLocalDate, listLocalDays, resolveRange, validateDateRange } from './ranges';

describe('resolveRange', () => {
  it.each([
    ['24h', '2027-01-10T05:00:00Z'],
    ['7d', '2027-01-04T05:00:00Z'],
    ['30d', '2026-12-12T05:00:00Z'],
  ] as const)(
    'starts the preset %s at %s and ends it after the allowed clock skew',
    (kind, expectedStart) => {
      expect(resolveRange({ kind }, 'Asia/Bangkok', NOW + 59_000)).toEqual({
        startTime: Date.parse(expectedStart),
        endTime: Date.parse('2027-01-11T05:05:00Z'),
      });
    },
  );

  it.each([
    ['Asia/Kathmandu', '2027-01-05', '2027-01-05T00:00+05:45', '2027-01-06T00:00+05:45'],
    ['Europe/Amsterdam', '2026-03-29', '2026-03-29T00:00+01:00', '2026-03-30T00:00+02:00'],
    ['America/Santiago', '2026-09-06', '2026-09-06T01:00-03:00', '2026-09-07T00:00-03:00'],
  ])('covers the whole day in %s on %s', (timezone, date, expectedStart, expectedEnd) => {
    const range = resolveRange({ kind: 'custom', startDate: date, endDate: date }, timezone, NOW);

    expect(range).toEqual({
      startTime: Date.parse(expectedStart),
      endTime: Date.parse(expectedEnd),
    });
  });
});

describe('validateDateRange', () => {
  it.each([
    ['2026-09-01', '2026-11-29', 90, null],
    ['2026-09-01', '2026-11-30', 90, 'rangeTooLong'],
    ['2026-01-01', '2026-04-01', 90, 'rangeTooLong'],
    ['2026-01-01', '2026-12-31', 365, null],
    ['2026-01-01', '2027-01-01', 365, 'rangeTooLong'],
    ['2027-01-11', '2027-01-11', 90, null],
    ['2027-01-12', '2027-01-12', 90, 'startInFuture'],
    ['2027-01-05', '2027-01-04', 90, 'endBeforeStart'],
    ['2026-02-30', '2026-03-04', 90, 'dateInvalid'],
    ['2027-01-05', '', 90, 'dateInvalid'],
  ])(
    'for %s to %s with at most %d days returns %s',
    (startDate, endDate, maxDayCount, expected) => {
      const options = { maxDayCount, timezone: 'Europe/Amsterdam', now: NOW };

      expect(validateDateRange({ startDate, endDate }, options)).toBe(expected);
    },
  );
});

describe('getLocalDate', () => {
  const { defaultOutputCalendar } = Settings;

  afterEach(() => {
    Settings.defaultOutputCalendar = defaultOutputCalendar;
  });

  it('returns the date in the given zone', () => {
    expect(getLocalDate(NOW, 'America/Los_Angeles')).toBe('2027-01-10');
  });

  it('returns the Gregorian year when the default calendar is Buddhist', () => {
    Settings.defaultOutputCalendar = 'buddhist';

    expect(getLocalDate(NOW, 'Asia/Bangkok')).toBe('2027-01-11');
  });
});

describe('listLocalDays', () => {
  it('gives 25 hours to the day on which daylight saving ends', () => {
    const range = {
      startTime: Date.parse('2026-10-24T12:00Z'),
      endTime: Date.parse('2026-10-26T12:00Z'),
    };

    const days = listLocalDays(range, 'Europe/Amsterdam');

    expect(days.map((day) => [day.date, (day.endTime - day.startTime) / HOUR_MS])).toEqual([
      ['2026-10-24', 24],
      ['2026-10-25', 25],
      ['2026-10-26', 24],
    ]);
  });
});

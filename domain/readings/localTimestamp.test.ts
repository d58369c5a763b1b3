import fc from 'fast-check';
import { DateTime } from 'luxon';

import { createTimestampFormatter } from './localTimestamp';

describe('createTimestampFormatter', () => {
  it.each([
    ['Asia/Bangkok', ['2027-01-11T12:00:00+07:00', '2027-01-11T12:00:00.250+07:00']],
    ['UTC', ['2027-01-11T05:00:00+00:00']],
    ['Europe/Amsterdam', ['2026-03-29T01:59:59+01:00', '2026-03-29T03:00:00+02:00']],
    ['Europe/Amsterdam', ['2026-10-25T02:30:00+02:00', '2026-10-25T02:30:00+01:00']],
    ['Australia/Lord_Howe', ['2026-10-04T01:59:59+10:30', '2026-10-04T02:30:00+11:00']],
  ])('formats times in %s as %j', (timezone, expected) => {
    const times = expected.map(Date.parse);

    expect(times.map(createTimestampFormatter(timezone))).toEqual(expected);
  });

  it.each(['America/St_Johns', 'Pacific/Chatham', 'Africa/Casablanca'])(
    'equals Luxon in %s',
    (zone) => {
      const formatTimestamp = createTimestampFormatter(zone);

      fc.assert(
        fc.property(fc.integer({ min: Date.UTC(2026), max: Date.UTC(2028) }), (time) => {
          const expected = DateTime.fromMillis(time, { zone }).toISO({
            suppressMilliseconds: true,
          });
          expect(formatTimestamp(time)).toBe(expected);
        }),
        { seed: 1 },
      );
    },
  );
});

import { NOW } from '@/test/builders/organisation';

import { DAY_MS, MINUTE_MS } from '../../time';
import { parseTimestamp } from './parseTimestamp';

const TIMEZONE = 'Asia/Bangkok';

describe('parseTimestamp', () => {
  it.each([
    '2027-01-11T05:00:00Z',
    '2027-01-11T05:00:00.000000+00:00',
    '2027-01-11T12:00:00+0700',
    '2027-01-11T12:00:00',
    '2027-01-11 12:00',
    '20270111T050000Z',
    ' 2027-01-11t05:00:00z ',
    1_799_643_600,
    '1799643600',
    1_799_643_600.0001,
    1_799_643_600_000,
  ])('reads %j', (value) => {
    expect(parseTimestamp(value, TIMEZONE, NOW)).toEqual({ kind: 'valid', ts: NOW });
  });

  it.each([undefined, null, '', 0, 200, -1, 4_200_000_000, '2019-12-31T23:59:59Z'])(
    'takes %j as an unset clock',
    (value) => {
      expect(parseTimestamp(value, TIMEZONE, NOW).kind).toBe('unset');
    },
  );

  it.each([
    'yesterday',
    '11/01/2027 12:00',
    '2027-01-11',
    '12:00:00',
    '2027-02-30T12:00',
    true,
    {},
  ])('rejects the format of %j', (value) => {
    expect(parseTimestamp(value, TIMEZONE, NOW)).toMatchObject({
      kind: 'rejected',
      clockWarning: null,
    });
  });

  it.each([NOW + 5 * MINUTE_MS, NOW - 365 * DAY_MS])('accepts the boundary %d', (ts) => {
    expect(parseTimestamp(ts, TIMEZONE, NOW)).toEqual({ kind: 'valid', ts });
  });

  it.each([
    [NOW + 5 * MINUTE_MS + 1, 'ahead'],
    ['2570-01-11T12:00:00', 'ahead'],
    [1e300, 'ahead'],
    [NOW - 365 * DAY_MS - 1, 'behind'],
    ['2020-01-01T00:00:00Z', 'behind'],
  ])('rejects %j from a clock that is %s', (value, clockWarning) => {
    expect(parseTimestamp(value, TIMEZONE, NOW)).toMatchObject({ kind: 'rejected', clockWarning });
  });
});

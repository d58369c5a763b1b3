import { buildDevice, buildReading } from '@/test/builders/devices';
import { NOW } from '@/test/builders/organisation';

import { parseSingleReading } from './parseSingleReading';

const context = { device: buildDevice({ unsetClockTime: 200_000 }), timezone: 'UTC', now: NOW };

describe('parseSingleReading', () => {
  it('warns about an unknown field', () => {
    const { warnings } = parseSingleReading({ ts: NOW, temp: 28 }, context);

    expect(warnings).toEqual([{ field: 'temp', message: 'temp 28 is an unknown field; ignored' }]);
  });

  it.each([
    [540_000, null],
    [540_001, 'behind'],
  ])('gives a reading %d ms old the clockWarning %s', (ageMs, expected) => {
    expect(parseSingleReading({ ts: NOW - ageMs }, context).clockWarning).toBe(expected);
  });

  it.each([
    [200, 'ts 200 is before 2020; stored at the receipt time'],
    [
      '2027-01-11T04:00Z',
      'ts "2027-01-11T04:00Z" is more than 9 minutes old; stored, but ignored by alerts and rules',
    ],
  ])('warns about ts %j', (ts, message) => {
    expect(parseSingleReading({ ts }, context).warnings).toEqual([{ field: 'ts', message }]);
  });

  it('gives a retry from an unset clock the receipt time of its first delivery', () => {
    const { rows } = parseSingleReading(
      { ...buildReading(), ts: 200 },
      { ...context, now: NOW + 59_999 },
    );

    expect(rows[0]?.reading.ts).toBe(NOW);
  });

  it.each([
    ['another ts', { ts: 205 }, 5000],
    ['no ts', { ts: null }, 5000],
    ['another value', { ts: 200, soilPh: 7 }, 5000],
    ['a minute since the last', { ts: 200 }, 60_000],
  ])('takes a reading from an unset clock with %s as new', (_, fields, elapsedMs) => {
    const now = NOW + elapsedMs;

    const { rows } = parseSingleReading({ ...buildReading(), ...fields }, { ...context, now });

    expect(rows[0]?.reading.ts).toBe(now);
  });
});

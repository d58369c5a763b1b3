import { DateTime } from 'luxon';

import { buildSchedule } from '@/test/builders/control';

import { getNextScheduledSwitch, listSchedulePeriods } from './schedules';
import type { Schedule } from './types';

function listDayPeriods(
  overrides: Partial<Schedule>,
  date: string,
  zone = 'Asia/Bangkok',
  format = 'HH:mm',
) {
  const day = DateTime.fromISO(date, { zone });
  const range = { startTime: day.toMillis(), endTime: day.plus({ days: 1 }).toMillis() };
  return listSchedulePeriods(buildSchedule(overrides), zone, range).map(({ startTime, endTime }) =>
    [startTime, endTime]
      .map((time) => DateTime.fromMillis(time, { zone }).toFormat(format))
      .join(' to '),
  );
}

describe('listSchedulePeriods', () => {
  it.each([
    ['Monday', '2027-01-11', ['22:00 to 00:00']],
    ['Tuesday', '2027-01-12', ['00:00 to 02:00']],
    ['Wednesday', '2027-01-13', []],
  ])('lists the part of a Monday night run that falls on %s', (_weekday, date, expected) => {
    expect(listDayPeriods({ activeFrom: '22:00', activeTo: '02:00', weekdays: [1] }, date)).toEqual(
      expected,
    );
  });

  it('cuts the last cycle at the end of the window', () => {
    const schedule = { activeTo: '08:10', cycle: { onMin: 15, offMin: 45 } };

    expect(listDayPeriods(schedule, '2027-01-11')).toEqual([
      '06:00 to 06:15',
      '07:00 to 07:15',
      '08:00 to 08:10',
    ]);
  });

  it('continues a cycle across midnight', () => {
    const schedule = {
      activeFrom: '23:00',
      activeTo: '01:00',
      weekdays: [1],
      cycle: { onMin: 20, offMin: 30 },
    };

    expect(listDayPeriods(schedule, '2027-01-12')).toEqual(['00:00 to 00:10', '00:40 to 01:00']);
  });

  it('treats equal times as all day', () => {
    expect(listDayPeriods({ activeTo: '06:00' }, '2027-01-11')).toEqual(['00:00 to 00:00']);
  });

  it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Asia/Kathmandu'])(
    'uses the local weekday in %s',
    (zone) => {
      expect(listDayPeriods({ weekdays: [1] }, '2027-01-11', zone)).toEqual(['06:00 to 18:00']);
    },
  );

  it.each([
    ['2027-03-28', '01:00', '06:00', '01:00+1 to 06:00+2'],
    ['2027-03-28', '02:15', '02:45', '03:15+2 to 03:45+2'],
    ['2027-03-28', '02:30', '03:00', '03:30+2 to 04:00+2'],
    ['2027-10-31', '01:00', '06:00', '01:00+2 to 06:00+1'],
    ['2027-10-31', '02:15', '02:45', '02:15+2 to 02:45+2'],
  ])(
    'runs once on the daylight-saving day %s from %s to %s',
    (date, activeFrom, activeTo, expected) => {
      expect(listDayPeriods({ activeFrom, activeTo }, date, 'Europe/Berlin', 'HH:mmZ')).toEqual([
        expected,
      ]);
    },
  );

  it('keeps the elapsed cycle length in a repeated hour', () => {
    const schedule = { activeFrom: '02:00', activeTo: '03:00', cycle: { onMin: 15, offMin: 45 } };

    expect(listDayPeriods(schedule, '2027-10-31', 'Europe/Berlin', 'HH:mmZ')).toEqual([
      '02:00+2 to 02:15+2',
      '02:00+1 to 02:15+1',
    ]);
  });
});

describe('getNextScheduledSwitch', () => {
  const parseBangkokTime = (time: string) => Date.parse(`${time}+07:00`);

  it.each([
    [{}, '2027-01-11T05:59:59', 'on', '2027-01-11T06:00'],
    [{}, '2027-01-11T06:00:00', 'off', '2027-01-11T18:00'],
    [{}, '2027-01-11T18:00:00', 'on', '2027-01-12T06:00'],
    [{ weekdays: [1] }, '2027-01-11T18:00:00', 'on', '2027-01-18T06:00'],
    [{ activeTo: '06:00', weekdays: [1, 2, 3] }, '2027-01-11T12:00:00', 'off', '2027-01-14T06:00'],
  ])('for %j at %s is %s at %s', (overrides, now, action, time) => {
    const nextSwitch = getNextScheduledSwitch(
      buildSchedule(overrides),
      'Asia/Bangkok',
      parseBangkokTime(now),
    );

    expect(nextSwitch).toEqual({ action, time: parseBangkokTime(time) });
  });

  it.each([{ enabled: false }, { activeTo: '06:00' }])('is null for %j', (overrides) => {
    expect(
      getNextScheduledSwitch(
        buildSchedule(overrides),
        'Asia/Bangkok',
        parseBangkokTime('2027-01-11T12:00'),
      ),
    ).toBeNull();
  });
});

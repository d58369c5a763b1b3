import { isInDailyWindow } from './dailyWindows';

describe('isInDailyWindow', () => {
  it.each([
    ['06:00', '18:00', '05:59:59', false],
    ['06:00', '18:00', '06:00:00', true],
    ['06:00', '18:00', '17:59:59', true],
    ['06:00', '18:00', '18:00:00', false],
    ['18:00', '06:00', '17:59:59', false],
    ['18:00', '06:00', '18:00:00', true],
    ['18:00', '06:00', '00:00:00', true],
    ['18:00', '06:00', '05:59:59', true],
    ['18:00', '06:00', '06:00:00', false],
    ['06:00', '06:00', '05:59:59', true],
  ])('from %s to %s includes local time %s: %s', (activeFrom, activeTo, localTime, expected) => {
    const time = Date.parse(`2027-01-11T${localTime}+07:00`);

    expect(isInDailyWindow({ activeFrom, activeTo }, 'Asia/Bangkok', time)).toBe(expected);
  });

  it.each([
    ['2027-03-27T04:30:00Z', false],
    ['2027-03-28T04:30:00Z', true],
  ])('follows the daylight-saving offset at %s', (time, expected) => {
    const hours = { activeFrom: '06:00', activeTo: '18:00' };

    expect(isInDailyWindow(hours, 'Europe/Amsterdam', Date.parse(time))).toBe(expected);
  });
});

import { getMinuteOfDay, isInDailyWindow, TIME_OF_DAY_PATTERN } from './time';

describe('TIME_OF_DAY_PATTERN', () => {
  it.each([
    ['00:00', true],
    ['23:59', true],
    ['24:00', false],
    ['12:60', false],
    ['6:00', false],
  ])('matches %s: %s', (text, expected) => {
    expect(TIME_OF_DAY_PATTERN.test(text)).toBe(expected);
  });
});

describe('getMinuteOfDay', () => {
  it.each([
    ['00:00', 0],
    ['06:30', 390],
    ['23:59', 1439],
  ])('converts %s to %d', (timeOfDay, expected) => {
    expect(getMinuteOfDay(timeOfDay)).toBe(expected);
  });
});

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
  ])('from %s to %s includes local time %s: %s', (from, to, localTime, expected) => {
    const time = Date.parse(`2027-01-11T${localTime}+07:00`);

    expect(isInDailyWindow(time, 'Asia/Bangkok', from, to)).toBe(expected);
  });

  it.each([
    ['2027-03-27T04:30:00Z', false],
    ['2027-03-28T04:30:00Z', true],
  ])('follows the daylight-saving offset at %s', (time, expected) => {
    expect(isInDailyWindow(Date.parse(time), 'Europe/Amsterdam', '06:00', '18:00')).toBe(expected);
  });
});

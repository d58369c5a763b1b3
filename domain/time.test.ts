import { getMinuteOfDay, TIME_OF_DAY_PATTERN } from './time';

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

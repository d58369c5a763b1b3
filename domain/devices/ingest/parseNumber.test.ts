import { parseNumber } from './parseNumber';

describe('parseNumber', () => {
  it.each([
    [28.5, 28.5],
    ['28.5', 28.5],
    [' 28.50\r\n', 28.5],
    ['-3', -3],
    ['+.5', 0.5],
    ['5.24E4', 52_400],
    ['0', 0],
  ])('reads %j as %d', (value, expected) => {
    expect(parseNumber(value)).toBe(expected);
  });

  it.each([
    [''],
    [' '],
    ['nan'],
    ['Infinity'],
    ['1e999'],
    ['0x1A'],
    ['20,000'],
    ['28 C'],
    [true],
    [null],
    [[28]],
    [{}],
  ])('returns null for %j', (value) => {
    expect(parseNumber(value)).toBeNull();
  });
});

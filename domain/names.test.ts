import { normaliseName, validateName } from './names';

describe('normaliseName', () => {
  it.each([
    ['  Melon House ', 'Melon House'],
    ['Melon\r\n\tHouse', 'Melon House'],
    ['Melon\u00a0\u0000House', 'Melon House'],
    ['Melon 🌱\ud83c', 'Melon 🌱'],
    ['โรงเรือนที่ ๑', 'โรงเรือนที่ ๑'],
  ])('converts %j to %j', (name, expected) => {
    expect(normaliseName(name)).toBe(expected);
  });
});

describe('validateName', () => {
  it.each(['', ' \n ', '\u200B \u200B'])('rejects the blank name %j', (name) => {
    expect(validateName(name)).toBe('nameRequired');
  });

  it.each(['a', 'ก', '🌱'])('accepts 60 characters of %s', (character) => {
    expect(validateName(character.repeat(60))).toBeNull();
  });

  it('rejects 61 characters', () => {
    expect(validateName('a'.repeat(61))).toBe('nameTooLong');
  });
});

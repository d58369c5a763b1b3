import { DEVICE_CODE_ALPHABET, formatDeviceCode, normaliseDeviceCode } from './deviceCodes';

describe('DEVICE_CODE_ALPHABET', () => {
  it('excludes the characters that resemble another', () => {
    expect(DEVICE_CODE_ALPHABET).not.toMatch(/[01BGILOQSUZ]/);
  });
});

describe('normaliseDeviceCode', () => {
  it.each(['K7M4X9PA', 'k7m4-x9pa', ' K7M4 X9PA\n', 'K7M4–X9PA'])('accepts %j', (text) => {
    expect(normaliseDeviceCode(text)).toBe('K7M4X9PA');
  });
});

describe('formatDeviceCode', () => {
  it('makes two groups of four characters', () => {
    expect(formatDeviceCode('K7M4X9PA')).toBe('K7M4-X9PA');
  });
});

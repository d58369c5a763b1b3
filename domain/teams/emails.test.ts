import { isSameEmail, validateEmail } from './emails';

describe('validateEmail', () => {
  it.each([
    'mali@example.com',
    '  Mali.Dee@Example.COM ',
    "o'neil+farm@my-school.example.org",
    '64010123@example.xn--o3cw4h',
  ])('accepts %j', (email) => {
    expect(validateEmail(email)).toBeNull();
  });

  it.each([
    'mali',
    'mali@example',
    'mali@example,com',
    'mali@@example.com',
    'mali@example.com@example.com',
    '@example.com',
    'ma..li@example.com',
    'ma li@example.com',
    'มะลิ@example.com',
    `${'a'.repeat(243)}@example.com`,
  ])('rejects %j', (email) => {
    expect(validateEmail(email)).toBe('emailInvalid');
  });

  it('reports blank text as missing', () => {
    expect(validateEmail('  ')).toBe('emailRequired');
  });
});

describe('isSameEmail', () => {
  it('ignores case and outer spaces', () => {
    expect(isSameEmail(' Mali@Example.com ', 'mali@example.com')).toBe(true);
  });

  it('does not equate the Kelvin sign with k', () => {
    expect(isSameEmail('\u212Aai@example.com', 'kai@example.com')).toBe(false);
  });
});

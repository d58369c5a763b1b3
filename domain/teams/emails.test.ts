import { isSameEmail, validateEmail } from './emails';

describe('validateEmail', () => {
  it.each([
    'user@example.com',
    '  First.Last@Example.COM ',
    "o'neil+farm@my-school.example.org",
    '64010123@example.xn--o3cw4h',
  ])('accepts %j', (email) => {
    expect(validateEmail(email)).toBeNull();
  });

  it.each([
    'user',
    'user@example',
    'user@example,com',
    'user@@example.com',
    'user@example.com@example.com',
    '@example.com',
    'us..er@example.com',
    'us er@example.com',
    'ผู้ใช้@example.com',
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
    expect(isSameEmail(' User@Example.com ', 'user@example.com')).toBe(true);
  });

  it('does not equate the Kelvin sign with k', () => {
    expect(isSameEmail('\u212Aale@example.com', 'kale@example.com')).toBe(false);
  });
});

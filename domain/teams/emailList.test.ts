import fc from 'fast-check';

import { parseEmailList, validateEmailList } from './emailList';

describe('parseEmailList', () => {
  it.each([
    ['commas', 'a@example.com,b@example.com'],
    ['semicolons', 'a@example.com; b@example.com;'],
    ['full-width commas', 'a@example.com，b@example.com'],
    ['spaces', ' a@example.com  b@example.com '],
    ['tabs', 'a@example.com\tb@example.com'],
    ['lines', 'a@example.com\r\n\r\nb@example.com\n'],
    ['display names', 'Student One <a@example.com>, นักเรียน สอง <b@example.com>'],
    ['quoted names', '"One, Student" <a@example.com>, "old@example.com" <b@example.com>'],
    ['surnames first', 'One, Student <a@example.com>; Two, Student <b@example.com>'],
    ['lower-case names', 'student <a@example.com>, student.two <b@example.com>'],
    ['spreadsheet rows', '1\tนักเรียน หนึ่ง\ta@example.com\n2\tStudent Two\tb@example.com\tM.4'],
    ['CSV rows', '"Student One","a@example.com"\n"Student Two","b@example.com"'],
    ['a numbered list', '1. a@example.com\n2) Student Two b@example.com'],
    ['a sentence', 'Please add a@example.com and b@example.com.'],
    ['links', 'mailto:a@example.com, b@example.com <mailto:b@example.com>'],
    ['single quotes', "'a@example.com'; ‘b@example.com’"],
    ['invisible characters', '\uFEFFa@example.com\u200B,\u00A0b@example.com'],
    ['duplicates in another case', 'a@example.com, A@Example.com, b@example.com'],
  ])('parses a list with %s', (_description, text) => {
    expect(parseEmailList(text)).toEqual({
      emails: ['a@example.com', 'b@example.com'],
      invalidEntries: [],
    });
  });

  it.each([
    ['an incomplete domain', 'a@example.com, b@example', 'b@example'],
    ['an address without @', 'a@example.com b.example.com', 'b.example.com'],
    ['a line without an address', 'a@example.com\nStudent Two', 'Student Two'],
    ['a word between addresses', 'a@example.com, student, a@example.com', 'student'],
    ['a space inside an address', 'a@example.com\nstu dent@example.com', 'stu dent@example.com'],
  ])('reports %s and keeps the valid address', (_description, text, invalidEntry) => {
    expect(parseEmailList(text)).toEqual({
      emails: ['a@example.com'],
      invalidEntries: [invalidEntry],
    });
  });

  it('returns the same addresses for any mix of separators and display names', () => {
    const entry = fc.record({
      email: fc.stringMatching(/^[a-z\d]{1,8}(\.[a-z]{1,5})?@example\.(com|org)$/),
      hasName: fc.boolean(),
      separator: fc.constantFrom(',', ', ', '; ', '\n', '\r\n', '\t', ' '),
    });
    fc.assert(
      fc.property(fc.uniqueArray(entry, { selector: ({ email }) => email }), (entries) => {
        const text = entries
          .map(({ email, hasName, separator }) => (hasName ? `Name <${email}>` : email) + separator)
          .join('');

        expect(parseEmailList(text)).toEqual({
          emails: entries.map(({ email }) => email),
          invalidEntries: [],
        });
      }),
      { seed: 1 },
    );
  });
});

describe('validateEmailList', () => {
  it.each([
    ['', 'emailRequired'],
    ['student', 'emailInvalid'],
    ['student\na@example.com', null],
  ])('maps %j to %s', (text, expected) => {
    expect(validateEmailList(parseEmailList(text))).toBe(expected);
  });

  it.each([
    [200, null],
    [201, 'tooManyEmails'],
  ])('maps %d addresses to %s', (length, expected) => {
    const emails = Array.from({ length }, (_, index) => `student${index}@example.com`);

    expect(validateEmailList({ emails, invalidEntries: [] })).toBe(expected);
  });
});

import { LATIN_TERMS_PATTERN } from '@/test/latinTerms';

import { createI18n } from './createI18n';
import { en } from './en';
import { th } from './th';

const MARKUP_PATTERN = /\{\{.+?\}\}|<\/?\w+>/g;

function flattenResource(resource: object, prefix = ''): [string, string][] {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenResource(value, `${prefix}${key}.`),
  );
}

function getMarkupByKey(entries: [string, string][]) {
  return Object.fromEntries(
    entries.map(([key, text]) => [key, new Set(text.match(MARKUP_PATTERN))]),
  );
}

// Thai has no singular form.
const englishEntries = flattenResource(en).filter(([key]) => !key.endsWith('_one'));
const thaiEntries = flattenResource(th);

describe('translations', () => {
  it('have the same keys in both languages', () => {
    expect(thaiEntries.map(([key]) => key).sort()).toEqual(
      englishEntries.map(([key]) => key).sort(),
    );
  });

  it('have the same placeholders and tags in both languages', () => {
    expect(getMarkupByKey(thaiEntries)).toEqual(getMarkupByKey(englishEntries));
  });

  it('have no English words in Thai', () => {
    const entriesWithEnglish = thaiEntries.filter(([, text]) =>
      /[a-z]{2}/i.test(text.replace(MARKUP_PATTERN, ' ').replace(LATIN_TERMS_PATTERN, ' ')),
    );

    expect(entriesWithEnglish).toEqual([]);
  });

  it.each(['<b>A & "B"</b>', '$t(common.cancel)', '{{count}}', '$&'])(
    'insert %j as plain text',
    (label) => {
      expect(createI18n('en').t('common.copyValue', { label, count: 1 })).toBe(`Copy ${label}`);
    },
  );
});

import { getLocales } from 'expo-localization';

import { LOCALES, type Locale } from '@/domain/teams/types';

export function parseLocale(value: unknown): Locale | null {
  return LOCALES.find((locale) => locale === value) ?? null;
}

/** The first of the phone's preferred languages that the app has. */
export function getPhoneLocale(): Locale {
  const [locale = 'en'] = getLocales().flatMap(
    ({ languageCode }) => parseLocale(languageCode) ?? [],
  );
  return locale;
}

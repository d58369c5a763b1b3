// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type i18n, type ParseKeys } from 'i18next';

import type { Locale } from '@/domain/teams/types';

import { en } from './en';
import { th } from './th';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** A namespace and a key in it, such as `common.cancel`. */
export type TranslationKey = ParseKeys;

/** Returns an initialised instance for I18nextProvider. */
export function createI18n(locale: Locale): i18n {
  const instance = createInstance();
  void instance.init({
    lng: locale,
    fallbackLng: 'en',
    resources: { en: { translation: en }, th: { translation: th } },
    initAsync: false,
    // React renders strings as text, so HTML escaping would show entities to the user.
    interpolation: { escapeValue: false },
  });
  return instance;
}

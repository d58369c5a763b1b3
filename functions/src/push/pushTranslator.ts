import { createInstance, type TFunction } from 'i18next';

import type { Locale } from '@/domain/teams/types';
import { push as englishPush } from '@/i18n/en/push';
import { push as thaiPush } from '@/i18n/th/push';

const i18n = createInstance();
void i18n.init({
  resources: {
    en: { translation: { push: englishPush } },
    th: { translation: { push: thaiPush } },
  },
  initAsync: false,
  // A notification is plain text, so HTML escaping would corrupt names.
  interpolation: { escapeValue: false },
});

export function getPushTranslator(locale: Locale): TFunction {
  return i18n.getFixedT(locale);
}

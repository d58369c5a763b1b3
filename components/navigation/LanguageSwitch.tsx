import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/SegmentedControl';
import type { Locale } from '@/domain/teams/types';
import { usePreferences } from '@/hooks/usePreferences';

/** Each language is named in itself, so that a user who cannot read the current one finds it. */
const LANGUAGE_OPTIONS: { value: Locale; label: string }[] = [
  { value: 'th', label: 'ไทย' },
  { value: 'en', label: 'English' },
];

export function LanguageSwitch(): ReactElement {
  const { t } = useTranslation();
  const { locale, setLocale } = usePreferences();
  return (
    <SegmentedControl
      label={t('navigation.language')}
      options={LANGUAGE_OPTIONS}
      value={locale}
      onChange={setLocale}
      onReselect={setLocale}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { getTimezoneCity } from '@/i18n/timezoneNames';

export function useHoursHint(timezone: string): string {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  return t('rules.editor.hoursHint', { city: getTimezoneCity(timezone, locale) });
}

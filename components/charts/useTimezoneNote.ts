import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { getTimezoneCity } from '@/i18n/timezoneNames';

export function useTimezoneNote(timezone: string): string {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  return t('history.notes.timezone', { city: getTimezoneCity(timezone, locale) });
}

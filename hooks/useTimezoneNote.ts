import { useTranslation } from 'react-i18next';

import { getTimezoneCity } from '@/i18n/timezoneNames';

import { useFormatters } from './useFormatters';

export function useTimezoneNote(timezone: string): string {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  return t('history.notes.timezone', { city: getTimezoneCity(timezone, locale) });
}

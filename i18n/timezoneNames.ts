import type { Locale } from '@/domain/teams/types';

import { TIMEZONE_CITIES } from './th/timezoneCities';

/** `Ho Chi Minh` for `Asia/Ho_Chi_Minh`. A city with no Thai name keeps its Latin spelling. */
export function getTimezoneCity(timezone: string, locale: Locale): string {
  const cityKey = timezone.slice(timezone.lastIndexOf('/') + 1);
  const latinName = cityKey.replaceAll('_', ' ');
  return locale === 'th' ? (TIMEZONE_CITIES[cityKey] ?? latinName) : latinName;
}

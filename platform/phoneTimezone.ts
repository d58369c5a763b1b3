import { getCalendars } from 'expo-localization';

import { isIanaTimezone } from '@/domain/greenhouses/timezones';

const DEFAULT_TIMEZONE = 'Asia/Bangkok';

/** A phone can report no zone, or an offset such as `GMT+07:00`, which a greenhouse cannot have. */
export function getPhoneTimezone(): string {
  const [{ timeZone }] = getCalendars();
  return timeZone !== null && isIanaTimezone(timeZone) ? timeZone : DEFAULT_TIMEZONE;
}

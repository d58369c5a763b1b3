import { IANAZone } from 'luxon';

/** Node 22 also accepts an offset such as `+07:00`, which a phone may not be able to format. */
export function isIanaTimezone(timezone: string): boolean {
  return /^[a-z]/i.test(timezone) && IANAZone.isValidZone(timezone);
}

import { FixedOffsetZone } from 'luxon';

import { HOUR_MS, MINUTE_MS, SECOND_MS, type EpochMs } from '../time';
import { getDayStart } from './dayDocument';
import { createOffsetLookup } from './zoneOffset';

function formatDigits(value: number, digitCount: number): string {
  return String(Math.floor(value)).padStart(digitCount, '0');
}

function formatTimeOfDay(elapsedMs: number): string {
  const hours = formatDigits(elapsedMs / HOUR_MS, 2);
  const minutes = formatDigits((elapsedMs % HOUR_MS) / MINUTE_MS, 2);
  const seconds = formatDigits((elapsedMs % MINUTE_MS) / SECOND_MS, 2);
  const milliseconds = elapsedMs % SECOND_MS;
  const fraction = milliseconds === 0 ? '' : `.${formatDigits(milliseconds, 3)}`;
  return `${hours}:${minutes}:${seconds}${fraction}`;
}

/**
 * Returns a function that formats a time as local ISO 8601 with its offset, such as
 * `2027-01-11T12:00:00+07:00`, with milliseconds only if they are not 0. The result equals that of
 * Luxon's `toISO`, which is too slow for every row of an export.
 */
export function createTimestampFormatter(timezone: string): (time: EpochMs) => string {
  const getOffsetMs = createOffsetLookup(timezone);
  let cachedDay: { dayStart: number; offsetMs: number; date: string; offset: string } | undefined;

  return (time) => {
    const offsetMs = getOffsetMs(time);
    const dayStart = getDayStart(time + offsetMs);
    if (cachedDay?.dayStart !== dayStart || cachedDay.offsetMs !== offsetMs) {
      const date = new Date(dayStart).toISOString().slice(0, 10);
      const offset = FixedOffsetZone.instance(offsetMs / MINUTE_MS).formatOffset(time, 'short');
      cachedDay = { dayStart, offsetMs, date, offset };
    }
    return `${cachedDay.date}T${formatTimeOfDay(time + offsetMs - dayStart)}${cachedDay.offset}`;
  };
}

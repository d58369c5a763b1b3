import { FixedOffsetZone } from 'luxon';

import { DAY_MS, MINUTE_MS, SECOND_MS, type EpochMs } from '../time';
import { getDayStart } from './dayDocument';
import { createOffsetLookup } from './zoneOffset';

function formatDigits(value: number, digitCount: number): string {
  return String(Math.floor(value)).padStart(digitCount, '0');
}

/** `HH:mm:` by minute of the day. A lookup is several times faster than formatting. */
const MINUTE_TEXTS = Array.from(
  { length: DAY_MS / MINUTE_MS },
  (_, minute) => `${formatDigits(minute / 60, 2)}:${formatDigits(minute % 60, 2)}:`,
);
const SECOND_TEXTS = Array.from({ length: 60 }, (_, second) => formatDigits(second, 2));

function formatTimeOfDay(elapsedMs: number): string {
  const minuteText = MINUTE_TEXTS[Math.floor(elapsedMs / MINUTE_MS)];
  const secondText = SECOND_TEXTS[Math.floor((elapsedMs % MINUTE_MS) / SECOND_MS)];
  const milliseconds = elapsedMs % SECOND_MS;
  const fraction = milliseconds === 0 ? '' : `.${formatDigits(milliseconds, 3)}`;
  return `${minuteText}${secondText}${fraction}`;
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

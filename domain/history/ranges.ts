import { DateTime } from 'luxon';

import { MAX_CLOCK_SKEW_MS } from '../devices/ingest/parseTimestamp';
import { DAY_MS, HOUR_MS, MINUTE_MS, type EpochMs, type TimeRange } from '../time';

export const MAX_HISTORY_DAYS = 90;
export const MAX_EXPORT_DAYS = 365;

export const RANGE_PRESETS = ['24h', '7d', '30d'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

const PRESET_DAY_COUNTS: Record<RangePreset, number> = { '24h': 1, '7d': 7, '30d': 30 };

/** Daylight saving makes a run of local days up to this much longer than 24 hours each. */
const MAX_DAYLIGHT_SAVING_MS = 2 * HOUR_MS;

/** A Gregorian calendar date, as `yyyy-MM-dd`. */
export type LocalDate = string;

/** Includes both dates. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export type RangeSelection = { kind: RangePreset } | ({ kind: 'custom' } & DateRange);

type TimeRangeError = 'endBeforeStart' | 'rangeTooLong';
type DateRangeError = TimeRangeError | 'dateInvalid' | 'startInFuture';

export interface LocalDay extends TimeRange {
  date: LocalDate;
}

const DATE_FORMAT = 'yyyy-MM-dd';

/** A Thai locale would otherwise format 2027 as the Buddhist year 2570. */
const DATE_LOCALE = { locale: 'en-US', outputCalendar: 'gregory' } as const;

function parseLocalDate(date: LocalDate, timezone: string): DateTime {
  return DateTime.fromFormat(date, DATE_FORMAT, { ...DATE_LOCALE, zone: timezone });
}

/** `startOf` matters after a day that began at 01:00 because daylight saving skipped midnight. */
function getNextDayStart(dayStart: DateTime): DateTime {
  return dayStart.plus({ days: 1 }).startOf('day');
}

export function getLocalDate(time: EpochMs, timezone: string): LocalDate {
  return DateTime.fromMillis(time, { ...DATE_LOCALE, zone: timezone }).toFormat(DATE_FORMAT);
}

export function isInRange(time: EpochMs, range: TimeRange): boolean {
  return time >= range.startTime && time < range.endTime;
}

export function isLongerThanDays(range: TimeRange, dayCount: number): boolean {
  return range.endTime - range.startTime > dayCount * DAY_MS + MAX_DAYLIGHT_SAVING_MS;
}

/** A preset changes once a minute. A custom range covers whole days in `timezone`. */
export function resolveRange(selection: RangeSelection, timezone: string, now: EpochMs): TimeRange {
  if (selection.kind === 'custom') {
    return {
      startTime: parseLocalDate(selection.startDate, timezone).toMillis(),
      endTime: getNextDayStart(parseLocalDate(selection.endDate, timezone)).toMillis(),
    };
  }
  const minuteStart = Math.floor(now / MINUTE_MS) * MINUTE_MS;
  return {
    startTime: minuteStart - PRESET_DAY_COUNTS[selection.kind] * DAY_MS,
    // A reading from a device whose clock is ahead must also appear when it arrives.
    endTime: minuteStart + MAX_CLOCK_SKEW_MS,
  };
}

export function validateTimeRange(range: TimeRange, maxDayCount: number): TimeRangeError | null {
  if (range.endTime <= range.startTime) return 'endBeforeStart';
  return isLongerThanDays(range, maxDayCount) ? 'rangeTooLong' : null;
}

export function validateDateRange(
  dates: DateRange,
  { maxDayCount, timezone, now }: { maxDayCount: number; timezone: string; now: EpochMs },
): DateRangeError | null {
  const range = resolveRange({ ...dates, kind: 'custom' }, timezone, now);
  if (Number.isNaN(range.startTime) || Number.isNaN(range.endTime)) return 'dateInvalid';
  return range.startTime > now ? 'startInFuture' : validateTimeRange(range, maxDayCount);
}

/** The whole local days that overlap `range`, in order. */
export function listLocalDays(range: TimeRange, timezone: string): LocalDay[] {
  const days: LocalDay[] = [];
  let dayStart = parseLocalDate(getLocalDate(range.startTime, timezone), timezone);
  while (dayStart.toMillis() < range.endTime) {
    const nextDayStart = getNextDayStart(dayStart);
    days.push({
      date: dayStart.toFormat(DATE_FORMAT),
      startTime: dayStart.toMillis(),
      endTime: nextDayStart.toMillis(),
    });
    dayStart = nextDayStart;
  }
  return days;
}

/** The first and last local date of `selection`. A preset ends today. */
export function getSelectionDates(
  selection: RangeSelection,
  timezone: string,
  now: EpochMs,
): DateRange {
  if (selection.kind === 'custom') {
    return { startDate: selection.startDate, endDate: selection.endDate };
  }
  const { startTime } = resolveRange(selection, timezone, now);
  return { startDate: getLocalDate(startTime, timezone), endDate: getLocalDate(now, timezone) };
}

/** `dayCount` local days, of which today is the last. */
export function getLastDays(dayCount: number, timezone: string, now: EpochMs): DateRange {
  const endDate = getLocalDate(now, timezone);
  const firstDay = parseLocalDate(endDate, timezone).minus({ days: dayCount - 1 });
  return { startDate: firstDay.toFormat(DATE_FORMAT), endDate };
}

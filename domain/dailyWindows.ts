import { DateTime } from 'luxon';

import {
  DAY_MS,
  getMinuteOfDay,
  MINUTE_MS,
  type EpochMs,
  type TimeOfDay,
  type TimeRange,
} from './time';

/** Excludes `activeTo`, which is on the next day unless it is after `activeFrom`. */
export interface DailyHours {
  activeFrom: TimeOfDay;
  activeTo: TimeOfDay;
}

interface DailyWindow extends TimeRange {
  /** The ISO weekday on which the window starts. */
  weekday: number;
}

const MINUTES_PER_DAY = DAY_MS / MINUTE_MS;
const MAX_CACHE_KEY_COUNT = 500;

/** Time zone lookups cost more than the rest of an evaluation, and a preview makes thousands. */
const windowCache = new Map<string, Map<number, DailyWindow>>();

/** The wall-clock length. Equal times give 24 hours. */
export function getWindowLengthMin({ activeFrom, activeTo }: DailyHours): number {
  const differenceMin = getMinuteOfDay(activeTo) - getMinuteOfDay(activeFrom);
  return differenceMin > 0 ? differenceMin : differenceMin + MINUTES_PER_DAY;
}

/** A time that daylight saving skips moves forward; one that it repeats is the first occurrence. */
function resolveTimeOfDay(dayIndex: number, timeOfDay: TimeOfDay, timezone: string): EpochMs {
  const minuteOfDay = getMinuteOfDay(timeOfDay);
  return DateTime.fromMillis(dayIndex * DAY_MS, { zone: 'utc' })
    .setZone(timezone, { keepLocalTime: true })
    .set({ hour: Math.floor(minuteOfDay / 60), minute: minuteOfDay % 60 })
    .toMillis();
}

/** `dayIndex` is the local calendar date as days since 1970-01-01. */
function createDailyWindow(dayIndex: number, hours: DailyHours, timezone: string): DailyWindow {
  const endDayIndex = hours.activeTo > hours.activeFrom ? dayIndex : dayIndex + 1;
  const startTime = resolveTimeOfDay(dayIndex, hours.activeFrom, timezone);
  const endTime = resolveTimeOfDay(endDayIndex, hours.activeTo, timezone);
  return {
    startTime,
    // A skipped start time can move past the end time; the window then keeps its usual length.
    endTime: endTime > startTime ? endTime : startTime + getWindowLengthMin(hours) * MINUTE_MS,
    weekday: DateTime.fromMillis(dayIndex * DAY_MS, { zone: 'utc' }).weekday,
  };
}

function getCachedWindows(hours: DailyHours, timezone: string): Map<number, DailyWindow> {
  const cacheKey = `${timezone} ${hours.activeFrom} ${hours.activeTo}`;
  const cachedWindows = windowCache.get(cacheKey);
  if (cachedWindows) return cachedWindows;

  if (windowCache.size >= MAX_CACHE_KEY_COUNT) windowCache.clear();
  const windowsByDayIndex = new Map<number, DailyWindow>();
  windowCache.set(cacheKey, windowsByDayIndex);
  return windowsByDayIndex;
}

/** The whole windows that overlap `range`, in time order. */
export function listDailyWindows(
  hours: DailyHours,
  timezone: string,
  range: TimeRange,
): DailyWindow[] {
  // A local date is at most one day from the UTC date, and a window can end on the next date.
  const firstDayIndex = Math.floor(range.startTime / DAY_MS) - 2;
  const lastDayIndex = Math.floor(range.endTime / DAY_MS) + 1;
  const cachedWindows = getCachedWindows(hours, timezone);
  const windows: DailyWindow[] = [];
  for (let dayIndex = firstDayIndex; dayIndex <= lastDayIndex; dayIndex += 1) {
    const window = cachedWindows.get(dayIndex) ?? createDailyWindow(dayIndex, hours, timezone);
    cachedWindows.set(dayIndex, window);
    if (window.startTime < range.endTime && window.endTime > range.startTime) windows.push(window);
  }
  return windows;
}

export function isInDailyWindow(hours: DailyHours, timezone: string, time: EpochMs): boolean {
  return listDailyWindows(hours, timezone, { startTime: time, endTime: time + 1 }).length > 0;
}

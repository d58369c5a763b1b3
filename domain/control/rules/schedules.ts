import { listDailyWindows } from '../../dailyWindows';
import { clipPeriods, mergePeriods } from '../../periods';
import { DAY_MS, MINUTE_MS, type EpochMs, type TimeRange } from '../../time';
import type { SwitchState } from '../types';
import type { ScheduleSettings } from './types';

export const ISO_WEEKDAYS: readonly number[] = [1, 2, 3, 4, 5, 6, 7];

/** A schedule repeats weekly, so its previous and next switch lie within this time of any moment. */
const SEARCH_RANGE_MS = 8 * DAY_MS;
/** Up to two that ended in the last 24 hours, the current one and the next one. */
const NEAREST_WINDOW_COUNT = 4;

export interface ScheduledSwitch {
  action: SwitchState;
  time: EpochMs;
}

/** Cycles count elapsed time from the window's start, and the window's end cuts the last one. */
function splitIntoCycles(window: TimeRange, cycle: ScheduleSettings['cycle']): TimeRange[] {
  if (cycle === null) return [window];
  const cycleMs = (cycle.onMin + cycle.offMin) * MINUTE_MS;
  const cycleCount = Math.ceil((window.endTime - window.startTime) / cycleMs);
  return Array.from({ length: cycleCount }, (_, index) => {
    const startTime = window.startTime + index * cycleMs;
    return { startTime, endTime: Math.min(startTime + cycle.onMin * MINUTE_MS, window.endTime) };
  });
}

function splitIntoPeriods(windows: TimeRange[], { cycle }: ScheduleSettings): TimeRange[] {
  return mergePeriods(windows.flatMap((window) => splitIntoCycles(window, cycle)));
}

function listScheduleWindows(
  schedule: ScheduleSettings,
  timezone: string,
  range: TimeRange,
): TimeRange[] {
  return listDailyWindows(schedule, timezone, range).filter(({ weekday }) =>
    schedule.weekdays.includes(weekday),
  );
}

/** The on-periods inside `range`, in time order, whether or not the schedule is enabled. */
export function listSchedulePeriods(
  schedule: ScheduleSettings,
  timezone: string,
  range: TimeRange,
): TimeRange[] {
  return clipPeriods(
    splitIntoPeriods(listScheduleWindows(schedule, timezone, range), schedule),
    range,
  );
}

export function isAlwaysOn({ activeFrom, activeTo, cycle, weekdays }: ScheduleSettings): boolean {
  const isDaily = ISO_WEEKDAYS.every((weekday) => weekdays.includes(weekday));
  return isDaily && activeFrom === activeTo && cycle === null;
}

/** The on-period that contains `now`, or else the next one. */
export function findCurrentOrNextPeriod(
  schedule: ScheduleSettings,
  timezone: string,
  now: EpochMs,
): TimeRange | null {
  const range = { startTime: now - SEARCH_RANGE_MS, endTime: now + SEARCH_RANGE_MS };
  const windows = listScheduleWindows(schedule, timezone, range);
  // Two weeks of short cycles are thousands of periods, so only the nearest windows are split.
  const nearestWindows = schedule.cycle
    ? windows.filter(({ endTime }) => endTime > now - DAY_MS).slice(0, NEAREST_WINDOW_COUNT)
    : windows;
  return splitIntoPeriods(nearestWindows, schedule).find(({ endTime }) => endTime > now) ?? null;
}

/** Null when the schedule never switches: it is disabled or always on. */
export function getNextScheduledSwitch(
  schedule: ScheduleSettings,
  timezone: string,
  now: EpochMs,
): ScheduledSwitch | null {
  if (!schedule.enabled || isAlwaysOn(schedule)) return null;
  const period = findCurrentOrNextPeriod(schedule, timezone, now);
  if (period === null) return null;
  return period.startTime <= now
    ? { action: 'off', time: period.endTime }
    : { action: 'on', time: period.startTime };
}

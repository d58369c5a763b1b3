import { IANAZone } from 'luxon';

import type { Greenhouse } from '../greenhouses/types';
import { roundToStoredPrecision } from '../metrics';
import {
  DAY_MS,
  getMinuteOfDay,
  isInDailyWindow,
  MINUTE_MS,
  type EpochMs,
  type TimeRange,
} from '../time';
import type { LimitBound, Limits, ThresholdSettings } from './types';

export type GreenhouseClock = Pick<Greenhouse, 'timezone' | 'dayHours'>;

export interface LimitPeriod extends TimeRange, Limits {}

export interface BoundLimit {
  bound: LimitBound;
  limit: number;
}

export const NO_LIMITS: Limits = { min: null, max: null };

/** Time zones change their UTC offset only on a quarter hour. */
const OFFSET_CHANGE_STEP_MS = 15 * MINUTE_MS;

export function areLimitsEqual(first: Limits | null, second: Limits | null): boolean {
  return first?.min === second?.min && first?.max === second?.max;
}

/** For a reading, `time` is its `ts`. `threshold` is undefined for a metric that has none. */
export function getLimitsInForce(
  threshold: ThresholdSettings | undefined,
  { timezone, dayHours }: GreenhouseClock,
  time: EpochMs,
): Limits {
  if (threshold === undefined) return NO_LIMITS;
  const { min, max, nightLimits } = threshold;
  if (nightLimits === null || isInDailyWindow(time, timezone, dayHours.from, dayHours.to)) {
    return { min, max };
  }
  return nightLimits;
}

/** Returns null when `value` is inside the limits. */
export function getViolatedLimit(value: number, { min, max }: Limits): BoundLimit | null {
  const storedValue = roundToStoredPrecision(value);
  if (min !== null && storedValue < min) return { bound: 'low', limit: min };
  if (max !== null && storedValue > max) return { bound: 'high', limit: max };
  return null;
}

/** The earliest time after `time` at which day can turn to night or night to day. */
function getNextBoundary(time: EpochMs, { timezone, dayHours }: GreenhouseClock): EpochMs {
  const zone = IANAZone.create(timezone);
  const offsetMin = zone.offset(time);
  const localTimeMs = time + offsetMin * MINUTE_MS;
  const boundary = Math.min(
    ...[dayHours.from, dayHours.to].map((timeOfDay) => {
      const elapsedMs = (localTimeMs - getMinuteOfDay(timeOfDay) * MINUTE_MS) % DAY_MS;
      return time - elapsedMs + DAY_MS;
    }),
  );
  if (zone.offset(boundary) === offsetMin) return boundary;

  // A daylight-saving change comes first, and the clock's jump can itself cross a boundary.
  return Math.min(boundary, time - (time % OFFSET_CHANGE_STEP_MS) + OFFSET_CHANGE_STEP_MS);
}

/** Splits `range` into consecutive periods, in each of which the limits in force are constant. */
export function getLimitPeriods(
  threshold: ThresholdSettings | undefined,
  greenhouse: GreenhouseClock,
  range: TimeRange,
): LimitPeriod[] {
  const periods: LimitPeriod[] = [];
  let { startTime } = range;
  while (startTime < range.endTime) {
    const limits = getLimitsInForce(threshold, greenhouse, startTime);
    const endTime = threshold?.nightLimits
      ? Math.min(getNextBoundary(startTime, greenhouse), range.endTime)
      : range.endTime;

    const previousPeriod = periods[periods.length - 1];
    if (previousPeriod && areLimitsEqual(previousPeriod, limits)) previousPeriod.endTime = endTime;
    else periods.push({ startTime, endTime, ...limits });
    startTime = endTime;
  }
  return periods;
}

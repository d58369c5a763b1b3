import { isInDailyWindow, listDailyWindows, type DailyHours } from '../dailyWindows';
import type { Greenhouse } from '../greenhouses/types';
import { roundToStoredPrecision } from '../metrics';
import { mergePeriods } from '../periods';
import type { EpochMs, TimeRange } from '../time';
import type { LimitBound, Limits, ThresholdSettings } from './types';

export type GreenhouseClock = Pick<Greenhouse, 'timezone' | 'dayHours'>;

export interface LimitPeriod extends TimeRange, Limits {}

export interface BoundLimit {
  bound: LimitBound;
  limit: number;
}

export const NO_LIMITS: Limits = { min: null, max: null };

function getDaytimeHours({ dayHours }: GreenhouseClock): DailyHours {
  return { activeFrom: dayHours.from, activeTo: dayHours.to };
}

export function areLimitsEqual(first: Limits | null, second: Limits | null): boolean {
  return first?.min === second?.min && first?.max === second?.max;
}

/** For a reading, `time` is its `ts`. `threshold` is undefined for a metric that has none. */
export function getEffectiveLimits(
  threshold: ThresholdSettings | undefined,
  greenhouse: GreenhouseClock,
  time: EpochMs,
): Limits {
  if (threshold === undefined) return NO_LIMITS;
  const { min, max, nightLimits } = threshold;
  if (
    nightLimits === null ||
    isInDailyWindow(getDaytimeHours(greenhouse), greenhouse.timezone, time)
  ) {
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

/** The times inside `range` at which the day hours start or end. */
function listDayBoundaries(greenhouse: GreenhouseClock, range: TimeRange): EpochMs[] {
  return mergePeriods(listDailyWindows(getDaytimeHours(greenhouse), greenhouse.timezone, range))
    .flatMap(({ startTime, endTime }) => [startTime, endTime])
    .filter((time) => time > range.startTime && time < range.endTime);
}

/** Splits `range` into consecutive periods, in each of which the effective limits are constant. */
export function getLimitPeriods(
  threshold: ThresholdSettings | undefined,
  greenhouse: GreenhouseClock,
  range: TimeRange,
): LimitPeriod[] {
  const differsAtNight =
    threshold?.nightLimits && !areLimitsEqual(threshold, threshold.nightLimits);
  const boundaries = differsAtNight ? listDayBoundaries(greenhouse, range) : [];
  return [range.startTime, ...boundaries].map((startTime, index) => ({
    startTime,
    endTime: boundaries[index] ?? range.endTime,
    ...getEffectiveLimits(threshold, greenhouse, startTime),
  }));
}

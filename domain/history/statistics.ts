import { getViolatedLimit, NO_LIMITS, type LimitPeriod } from '../alerts/limits';
import type { Limits } from '../alerts/types';
import { combineAggregates } from '../readings/aggregation';
import type { Series, SeriesPoint } from './series';

export const STATISTIC_KEYS = ['min', 'average', 'max'] as const;

export interface Statistics {
  min: number;
  /** The mean of the readings, not of the hourly averages. */
  average: number;
  max: number;
  readingCount: number;
}

export interface TimeInRange {
  /** From 0 to 1, of the time that has values. */
  fraction: number;
  /** True for hourly data, which does not record how long a limit was exceeded. */
  isEstimate: boolean;
}

/** Null when the series has no values. */
export function calculateStatistics({ segments }: Series): Statistics | null {
  const total = combineAggregates(segments.flat());
  if (total === null) return null;
  const { min, max, sum, count } = total;
  return { min, average: sum / count, max, readingCount: count };
}

/** The fraction of the values from `low` to `high` that is inside `limits`. */
function getOverlapFraction(low: number, high: number, limits: Limits): number {
  const overlap = Math.min(high, limits.max ?? high) - Math.max(low, limits.min ?? low);
  return Math.max(0, overlap) / (high - low);
}

/**
 * For an hour that crosses a limit, values are taken as evenly spread from the minimum to the
 * average and from the average to the maximum, in the proportion that gives that average.
 */
function getFractionInLimits({ min, value, max }: SeriesPoint, limits: Limits): number {
  if (value <= min || value >= max) return getViolatedLimit(value, limits) === null ? 1 : 0;
  const lowerFraction = getOverlapFraction(min, value, limits);
  const upperFraction = getOverlapFraction(value, max, limits);
  return lowerFraction + ((upperFraction - lowerFraction) * (value - min)) / (max - min);
}

/**
 * `limitPeriods` is the result of `getLimitPeriods` for the series' range. Null when the series has
 * no values or the metric has no limits.
 */
export function calculateTimeInRange(
  { segments, resolution }: Series,
  limitPeriods: readonly LimitPeriod[],
): TimeInRange | null {
  const hasLimits = limitPeriods.some(({ min, max }) => min !== null || max !== null);
  if (!hasLimits || segments.length === 0) return null;

  let totalMs = 0;
  let inRangeMs = 0;
  let periodIndex = 0;
  for (const point of segments.flat()) {
    while (point.time >= (limitPeriods[periodIndex]?.endTime ?? Infinity)) periodIndex += 1;
    const durationMs = point.endTime - point.time;
    totalMs += durationMs;
    inRangeMs += durationMs * getFractionInLimits(point, limitPeriods[periodIndex] ?? NO_LIMITS);
  }
  return { fraction: inRangeMs / totalMs, isEstimate: resolution === 'hourly' };
}

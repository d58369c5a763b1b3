import { groupBy } from '../groupBy';
import { getMetricValue, METRIC_KEYS, roundToStoredPrecision, type MetricKey } from '../metrics';
import { HOUR_MS } from '../time';
import { groupReadingsByDay } from './dayDocument';
import type { Aggregate, HourlyAggregate, Reading } from './types';
import { createOffsetLookup } from './zoneOffset';

/**
 * Returns null for an empty list. Values have three decimals, so rounding each partial sum to three
 * makes the sum exact and independent of how the values were grouped.
 */
export function combineAggregates(aggregates: readonly Aggregate[]): Aggregate | null {
  if (aggregates.length === 0) return null;
  const total = { count: 0, sum: 0, min: Infinity, max: -Infinity };
  for (const { count, sum, min, max } of aggregates) {
    total.count += count;
    total.sum = roundToStoredPrecision(total.sum + sum);
    total.min = Math.min(total.min, min);
    total.max = Math.max(total.max, max);
  }
  return total;
}

function aggregateMetric(readings: readonly Reading[], metric: MetricKey): Aggregate | null {
  return combineAggregates(
    readings
      .map((reading) => getMetricValue(reading, metric))
      .filter((value) => value !== null)
      .map((value) => ({ count: 1, sum: value, min: value, max: value })),
  );
}

/** Aggregates `readings`, which are in time order, by UTC day and by the clock hour in `timezone`. */
export function aggregateReadings(
  readings: readonly Reading[],
  timezone: string,
): HourlyAggregate[] {
  const getOffsetMs = createOffsetLookup(timezone);
  const getHourStart = ({ ts }: Reading): number => ts - ((ts + getOffsetMs(ts)) % HOUR_MS);

  return [...groupReadingsByDay(readings)].flatMap(([dayStart, dayReadings]) =>
    [...groupBy(dayReadings, getHourStart)].map(([hourStart, hourReadings]) => ({
      dayStart,
      hourStart,
      metrics: Object.fromEntries(
        METRIC_KEYS.map((metric) => [metric, aggregateMetric(hourReadings, metric)]),
      ) as HourlyAggregate['metrics'],
    })),
  );
}

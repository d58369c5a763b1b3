import { aggregateReadings } from '../readings/aggregation';
import { decodeDayDocument } from '../readings/dayDocument';
import { decodeMonthDocument } from '../readings/monthDocument';
import type { DayDocument, HourlyAggregate, MonthDocument, Reading } from '../readings/types';
import type { TimeRange } from '../time';
import type { HistoryPlan } from './plan';
import { isInRange } from './ranges';

/** One device's documents, in any order. */
export interface HistoryDocuments {
  /** The plan's days and its marked days. */
  days: readonly DayDocument[];
  months: readonly MonthDocument[];
}

/** Every metric of one device in `range`, in time order. */
export type HistoryData =
  | { resolution: 'raw'; range: TimeRange; readings: Reading[] }
  | { resolution: 'hourly'; range: TimeRange; hours: HourlyAggregate[] };

/** A raw day replaces its stored aggregates, which can be stale or exceed the range. */
export function decodeHistory(
  { range, resolution }: HistoryPlan,
  { days, months }: HistoryDocuments,
  timezone: string,
): HistoryData {
  const readings = [...days]
    .sort((first, second) => first.dayStart - second.dayStart)
    .flatMap(decodeDayDocument)
    .filter((reading) => isInRange(reading.ts, range));
  if (resolution === 'raw') return { resolution, range, readings };

  const rawDayStarts = new Set(days.map((day) => day.dayStart));
  const hours = months
    .flatMap(decodeMonthDocument)
    .filter(({ dayStart }) => !rawDayStarts.has(dayStart))
    // The second part of an hour that spans UTC midnight begins at `dayStart`.
    .filter(({ dayStart, hourStart }) => isInRange(Math.max(dayStart, hourStart), range))
    .concat(aggregateReadings(readings, timezone))
    .sort((first, second) => first.hourStart - second.hourStart);
  return { resolution, range, hours };
}

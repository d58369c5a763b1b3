import { getDayStart } from '../readings/dayDocument';
import { getMonthStart } from '../readings/monthDocument';
import { RAW_RETENTION_MS } from '../readings/retention';
import { DAY_MS, type EpochMs, type TimeRange } from '../time';
import { isLongerThanDays } from './ranges';

const MAX_RAW_DAYS = 7;

export type Resolution = 'raw' | 'hourly';

/** The documents whose `dayStart` or `monthStart` is from `firstStart` to `lastStart`, inclusive. */
export interface DocumentSpan {
  firstStart: EpochMs;
  lastStart: EpochMs;
}

/** The selected documents change only when an end of `range` moves to another UTC day. */
export interface HistoryPlan {
  range: TimeRange;
  resolution: Resolution;
  /** The days that are always read. */
  dayStarts: EpochMs[];
  /** The days that are read only if they have `needsAggregation`. */
  markedDaySpan: DocumentSpan | null;
  monthSpan: DocumentSpan | null;
}

/**
 * An hourly plan also reads raw days: the first and last, whose hours the range can cut, and any
 * between them that has readings not yet aggregated. Its statistics are therefore exact.
 */
export function planHistory(range: TimeRange, now: EpochMs): HistoryPlan {
  const firstDay = getDayStart(range.startTime);
  const lastDay = getDayStart(range.endTime - 1);
  const dayCount = (lastDay - firstDay) / DAY_MS + 1;
  const isRetained = firstDay >= getDayStart(now - RAW_RETENTION_MS);
  if (isRetained && !isLongerThanDays(range, MAX_RAW_DAYS)) {
    const dayStarts = Array.from({ length: dayCount }, (_, index) => firstDay + index * DAY_MS);
    return { range, resolution: 'raw', dayStarts, markedDaySpan: null, monthSpan: null };
  }

  return {
    range,
    resolution: 'hourly',
    dayStarts: dayCount > 1 ? [firstDay, lastDay] : [firstDay],
    markedDaySpan:
      dayCount > 2 ? { firstStart: firstDay + DAY_MS, lastStart: lastDay - DAY_MS } : null,
    monthSpan: { firstStart: getMonthStart(firstDay), lastStart: getMonthStart(lastDay) },
  };
}

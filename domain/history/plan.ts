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
export type HistoryPlan =
  | { resolution: 'raw'; range: TimeRange; daySpan: DocumentSpan }
  | {
      resolution: 'hourly';
      range: TimeRange;
      monthSpan: DocumentSpan;
      edgeDayStarts: EpochMs[];
      /** The days between the edge days, which are read only if they have `needsAggregation`. */
      markedDaySpan: DocumentSpan | null;
    };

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
    return { range, resolution: 'raw', daySpan: { firstStart: firstDay, lastStart: lastDay } };
  }

  return {
    range,
    resolution: 'hourly',
    edgeDayStarts: dayCount > 1 ? [firstDay, lastDay] : [firstDay],
    markedDaySpan:
      dayCount > 2 ? { firstStart: firstDay + DAY_MS, lastStart: lastDay - DAY_MS } : null,
    monthSpan: { firstStart: getMonthStart(firstDay), lastStart: getMonthStart(lastDay) },
  };
}

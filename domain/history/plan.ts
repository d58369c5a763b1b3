import { getDayStart } from '../readings/dayDocument';
import { getMonthStart } from '../readings/monthDocument';
import { RAW_RETENTION_MS } from '../readings/retention';
import { DAY_MS, type EpochMs, type TimeRange } from '../time';
import { isLongerThanDays } from './ranges';

const MAX_RAW_DAYS = 7;

export type Resolution = 'raw' | 'hourly';

/** The documents whose `dayStart` or `monthStart` is from `firstStart` to `lastStart`, inclusive. */
export interface DocumentSpan {
  /** `markedDays` are only the days with `needsAggregation`. */
  kind: 'days' | 'markedDays' | 'months';
  firstStart: EpochMs;
  lastStart: EpochMs;
}

export interface HistoryPlan {
  range: TimeRange;
  resolution: Resolution;
  /** These change only when an end of `range` moves to another UTC day. */
  spans: DocumentSpan[];
}

/**
 * An hourly plan also reads raw days: the first and last, whose hours the range can cut, and any
 * between them that has readings not yet aggregated. Its statistics are therefore exact.
 */
export function planHistory(range: TimeRange, now: EpochMs): HistoryPlan {
  const firstDay = getDayStart(range.startTime);
  const lastDay = getDayStart(range.endTime - 1);
  const isRetained = firstDay >= getDayStart(now - RAW_RETENTION_MS);
  if (isRetained && !isLongerThanDays(range, MAX_RAW_DAYS)) {
    const spans: DocumentSpan[] = [{ kind: 'days', firstStart: firstDay, lastStart: lastDay }];
    return { range, resolution: 'raw', spans };
  }

  const spans: DocumentSpan[] = [
    { kind: 'months', firstStart: getMonthStart(firstDay), lastStart: getMonthStart(lastDay) },
    { kind: 'days', firstStart: firstDay, lastStart: firstDay },
  ];
  if (lastDay > firstDay + DAY_MS) {
    spans.push({ kind: 'markedDays', firstStart: firstDay + DAY_MS, lastStart: lastDay - DAY_MS });
  }
  if (lastDay > firstDay) spans.push({ kind: 'days', firstStart: lastDay, lastStart: lastDay });
  return { range, resolution: 'hourly', spans };
}

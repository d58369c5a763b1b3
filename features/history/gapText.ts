import type { TFunction } from 'i18next';

import { sumDurationsMs } from '@/domain/periods';
import type { EpochMs, TimeRange } from '@/domain/time';
import type { Formatters } from '@/i18n/formatters';

const MAX_LISTED_GAP_COUNT = 2;

/** Lists up to `MAX_LISTED_GAP_COUNT` gaps, and otherwise their count and total duration. */
export function describeGaps(
  gaps: readonly TimeRange[],
  { timezone, now }: { timezone: string; now: EpochMs },
  t: TFunction,
  { formatRecentTime, formatDuration }: Formatters,
): string | null {
  if (gaps.length === 0) return null;
  if (gaps.length > MAX_LISTED_GAP_COUNT) {
    const duration = formatDuration(sumDurationsMs(gaps));
    return t('history.notes.gapTotal', { gapCount: gaps.length, duration });
  }
  // The end is written relative to the start, so it repeats no date.
  const periods = gaps.map(
    ({ startTime, endTime }) =>
      `${formatRecentTime(startTime, timezone, now)}–${formatRecentTime(endTime, timezone, startTime)}`,
  );
  return t('history.notes.gaps', { periods: periods.join(', ') });
}

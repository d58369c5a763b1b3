import type { Resolution } from '@/domain/history/plan';
import type { SeriesPoint } from '@/domain/history/series';
import { MINUTE_MS, type EpochMs } from '@/domain/time';
import type { DateFormatters } from '@/i18n/dateFormat';

/** `Today 10:57` for a reading, and `Today 10:00–11:00` for an hour. */
export function formatPointTime(
  { time, endTime }: SeriesPoint,
  { resolution, timezone, now }: { resolution: Resolution; timezone: string; now: EpochMs },
  { formatDayHeading, formatTime }: DateFormatters,
): string {
  const startText = `${formatDayHeading(time, timezone, now)} ${formatTime(time, timezone)}`;
  if (resolution === 'raw' || now < time + MINUTE_MS) return startText;
  return `${startText}–${formatTime(Math.min(endTime, now), timezone)}`;
}

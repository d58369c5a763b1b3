import { calculateLightIntegralMolM2 } from '../agronomy';
import { OFFLINE_TIMEOUT_MS } from '../devices/deviceStatus';
import { HOUR_MS, SECOND_MS, type EpochMs } from '../time';
import type { HistoryData } from './historyData';
import { getMedian } from './median';
import { listLocalDays, type LocalDay } from './ranges';
import { buildSeries, type SeriesPoint } from './series';

export interface DailyLight extends LocalDay {
  /** The daily light integral in mol/m², so far for today. Null when the day has no light value. */
  dliMolM2: number | null;
  /** Gaps are not interpolated, so the integral of such a day can be too low. */
  hasMissingData: boolean;
}

function integrateDay(
  day: LocalDay,
  allPoints: readonly SeriesPoint[],
  { resolution }: HistoryData,
  now: EpochMs,
): DailyLight {
  const endTime = Math.min(day.endTime, now);
  const points = allPoints.filter(
    (point) => point.endTime > day.startTime && point.time < day.endTime && point.time <= now,
  );
  const medianCount = getMedian(points.map((point) => point.count));
  if (medianCount === undefined) return { ...day, dliMolM2: null, hasMissingData: true };

  let dliMolM2 = 0;
  let missingMs = endTime - day.startTime;
  for (const point of points) {
    const durationMs = Math.min(point.endTime, endTime) - Math.max(point.time, day.startTime);
    dliMolM2 += calculateLightIntegralMolM2(point.value, durationMs / SECOND_MS);
    // A gap inside an hour shows only in its count; jitter alone changes that by one.
    const coveredMs =
      resolution === 'raw' ? durationMs : (HOUR_MS * (point.count + 1)) / medianCount;
    missingMs -= Math.min(durationMs, coveredMs);
  }
  return { ...day, dliMolM2, hasMissingData: missingMs > OFFLINE_TIMEOUT_MS };
}

/**
 * The estimated daily light integral (DLI) of each local day of the range, up to today. A day that
 * the start of the range cuts is omitted, unless it is the only one.
 */
export function calculateDailyLight(
  data: HistoryData,
  timezone: string,
  now: EpochMs,
): DailyLight[] {
  const { startTime, endTime } = data.range;
  const points = buildSeries(data, 'lightLux').segments.flat();
  const days = listLocalDays({ startTime, endTime: Math.min(endTime, now + 1) }, timezone);
  return days
    .filter((day) => day.startTime >= startTime || days.length === 1)
    .map((day) => integrateDay(day, points, data, now));
}

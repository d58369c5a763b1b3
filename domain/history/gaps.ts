import { HOUR_MS, type EpochMs } from '../time';
import { getMedian } from './median';

/** How many intervals on each side of an interval show the device's reporting interval there. */
const NEIGHBOUR_COUNT = 5;

/** Tolerates jitter, and is below 2 so that one missing point is a gap. */
const GAP_FACTOR = 1.5;

const MAX_REPORTING_INTERVAL_MS = 3 * HOUR_MS;

function isGap(intervalsMs: number[], index: number, maxContinuousMs: number): boolean {
  const intervalMs = intervalsMs[index] ?? 0;
  if (intervalMs <= maxContinuousMs) return false;

  // Each side has its own median, so a change of reporting interval is not a gap.
  const sides = [
    intervalsMs.slice(Math.max(0, index - NEIGHBOUR_COUNT), index),
    intervalsMs.slice(index + 1, index + 1 + NEIGHBOUR_COUNT),
  ];
  const reportingIntervalMs = Math.max(...sides.map((side) => getMedian(side) ?? 0));
  return intervalMs > GAP_FACTOR * Math.min(reportingIntervalMs, MAX_REPORTING_INTERVAL_MS);
}

/**
 * Splits `points`, which are in time order, at each interval that is longer than both
 * `maxContinuousMs` and the device's reporting interval around that time.
 */
export function splitAtGaps<Point extends { time: EpochMs }>(
  points: readonly Point[],
  maxContinuousMs: number,
): Point[][] {
  const intervalsMs = points
    .slice(1)
    .map((point, index) => point.time - (points[index]?.time ?? 0));
  const segments: Point[][] = [];
  let startIndex = 0;
  for (let index = 0; index < points.length; index += 1) {
    if (index === points.length - 1 || isGap(intervalsMs, index, maxContinuousMs)) {
      segments.push(points.slice(startIndex, index + 1));
      startIndex = index + 1;
    }
  }
  return segments;
}

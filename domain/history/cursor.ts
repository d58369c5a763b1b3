import { OFFLINE_TIMEOUT_MS } from '../devices/deviceStatus';
import { HOUR_MS, type EpochMs } from '../time';
import type { Resolution } from './plan';
import { findNearestPoint, type SeriesPoint } from './series';

/** Devices report at different moments, and the hours of two time zones can start 30 minutes apart. */
const MAX_DISTANCES_MS: Record<Resolution, number> = {
  raw: OFFLINE_TIMEOUT_MS,
  hourly: HOUR_MS / 2,
};

/** The positions of a cursor that several series share: one point per distinct time, in order. */
export function listCursorPoints(pointLists: readonly SeriesPoint[][]): SeriesPoint[] {
  return pointLists
    .flat()
    .sort((first, second) => first.time - second.time)
    .filter((point, index, points) => point.time !== points[index - 1]?.time);
}

/** Each list's point at `time`, or null where that series has a gap. */
export function findPointsAtTime(
  pointLists: readonly SeriesPoint[][],
  time: EpochMs,
  resolution: Resolution,
): (SeriesPoint | null)[] {
  return pointLists.map((points) => findNearestPoint(points, time, MAX_DISTANCES_MS[resolution]));
}

import { OFFLINE_TIMEOUT_MS, READING_INTERVAL_MS } from '../devices/deviceStatus';
import { groupBy } from '../groupBy';
import { getMetricValue, type MetricKey } from '../metrics';
import { combineAggregates } from '../readings/aggregation';
import type { Aggregate, HourlyAggregate, Reading } from '../readings/types';
import { HOUR_MS, type EpochMs, type TimeRange } from '../time';
import { splitAtGaps } from './gaps';
import type { HistoryData } from './historyData';
import type { Resolution } from './plan';

/** One reading, whose `min` and `max` equal `value`, or one hour, whose `value` is the average. */
export interface SeriesPoint extends Aggregate {
  time: EpochMs;
  /** The point represents the period from `time` to this. */
  endTime: EpochMs;
  value: number;
}

export interface Series {
  range: TimeRange;
  resolution: Resolution;
  /** Non-empty runs of points in time order, with a gap between each run and the next. */
  segments: SeriesPoint[][];
}

/** A reading lasts until the next one. The last of a segment lasts as long as the one before it. */
function getReadingDurationMs(segment: { time: EpochMs }[], index: number): number {
  const endIndex = Math.min(index + 1, segment.length - 1);
  const start = segment[endIndex - 1];
  const end = segment[endIndex];
  return start && end ? end.time - start.time : READING_INTERVAL_MS;
}

function buildRawSegments(
  readings: Reading[],
  metric: MetricKey,
  range: TimeRange,
): SeriesPoint[][] {
  const samples: { time: EpochMs; value: number }[] = [];
  for (const reading of readings) {
    const value = getMetricValue(reading, metric);
    if (value !== null) samples.push({ time: reading.ts, value });
  }
  return splitAtGaps(samples, OFFLINE_TIMEOUT_MS).map((segment) =>
    segment.map(({ time, value }, index) => {
      const endTime = Math.min(time + getReadingDurationMs(segment, index), range.endTime);
      return { time, endTime, value, count: 1, sum: value, min: value, max: value };
    }),
  );
}

function buildHourlySegments(
  hours: HourlyAggregate[],
  metric: MetricKey,
  range: TimeRange,
): SeriesPoint[][] {
  const points: SeriesPoint[] = [];
  for (const [hourStart, parts] of groupBy(hours, (hour) => hour.hourStart)) {
    const aggregate = combineAggregates(
      parts.map((part) => part.metrics[metric]).filter((part) => part !== null),
    );
    if (aggregate === null) continue;
    points.push({
      time: Math.max(hourStart, range.startTime),
      endTime: Math.min(hourStart + HOUR_MS, range.endTime),
      value: aggregate.sum / aggregate.count,
      ...aggregate,
    });
  }
  return splitAtGaps(points, HOUR_MS);
}

export function buildSeries(data: HistoryData, metric: MetricKey): Series {
  const { range, resolution } = data;
  const segments =
    resolution === 'raw'
      ? buildRawSegments(data.readings, metric, range)
      : buildHourlySegments(data.hours, metric, range);
  return { range, resolution, segments };
}

/** The periods without values between the first and the last point. */
export function listGaps({ segments }: Series): TimeRange[] {
  return segments.flatMap(([firstPoint], index) => {
    const previousPoint = segments[index - 1]?.at(-1);
    if (!previousPoint || !firstPoint) return [];
    return { startTime: previousPoint.endTime, endTime: firstPoint.time };
  });
}

/** The point closest to `time`, or null if none is within `maxDistanceMs`. */
export function findNearestPoint<Point extends { time: EpochMs }>(
  points: readonly Point[],
  time: EpochMs,
  maxDistanceMs = Infinity,
): Point | null {
  const getDistanceMs = (index: number): number =>
    Math.abs((points[index]?.time ?? Infinity) - time);
  let lowIndex = 0;
  let highIndex = points.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (getDistanceMs(middleIndex) <= getDistanceMs(middleIndex + 1)) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return getDistanceMs(lowIndex) <= maxDistanceMs ? (points[lowIndex] ?? null) : null;
}

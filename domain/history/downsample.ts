import { groupBy } from '../groupBy';
import type { Series, SeriesPoint } from './series';

/** Keeps the lowest and the highest point, and widens their envelope to that of the whole bucket. */
function selectExtremes(bucket: [SeriesPoint, ...SeriesPoint[]]): SeriesPoint[] {
  let [lowest] = bucket;
  let [highest] = bucket;
  let { min, max } = lowest;
  for (const point of bucket) {
    if (point.value < lowest.value) lowest = point;
    if (point.value >= highest.value) highest = point;
    min = Math.min(min, point.min);
    max = Math.max(max, point.max);
  }
  if (lowest === highest) return [lowest];
  return [
    { ...lowest, min },
    { ...highest, max },
  ].sort((first, second) => first.time - second.time);
}

/**
 * Returns segments for drawing, with about `maxPointCount` points plus the ends of each segment.
 * Every peak and gap remains. Statistics need the full series.
 */
export function downsampleSeries(
  { range, segments }: Series,
  maxPointCount: number,
): SeriesPoint[][] {
  const pointCount = segments.reduce((total, segment) => total + segment.length, 0);
  if (pointCount <= maxPointCount) return segments;

  const bucketMs = (range.endTime - range.startTime) / Math.floor(maxPointCount / 2);
  return segments.map((segment) => {
    if (segment.length <= 2) return segment;
    const buckets = groupBy(segment.slice(1, -1), ({ time }) =>
      Math.floor((time - range.startTime) / bucketMs),
    );
    const innerPoints = [...buckets.values()].flatMap(selectExtremes);
    return [...segment.slice(0, 1), ...innerPoints, ...segment.slice(-1)];
  });
}

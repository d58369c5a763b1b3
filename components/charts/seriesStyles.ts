import type { Theme } from '@/constants/theme';

/** Markers are SVG paths around the origin: a circle, a square, a triangle and a diamond. */
const SERIES_PATTERNS = [
  { dashArray: undefined, markerPath: 'M-5.5,0a5.5,5.5 0 1,0 11,0a5.5,5.5 0 1,0 -11,0Z' },
  { dashArray: '7,4', markerPath: 'M-5,-5H5V5H-5Z' },
  { dashArray: '0.5,3.5', markerPath: 'M0,-7L7,5H-7Z' },
  { dashArray: '9,4,0.5,4', markerPath: 'M0,-7L7,0L0,7L-7,0Z' },
];

interface SeriesStyle {
  color: string;
  dashArray: string | undefined;
  markerPath: string;
}

export function getSeriesStyle({ seriesColors }: Theme, seriesIndex: number): SeriesStyle {
  const color = seriesColors[seriesIndex];
  const pattern = SERIES_PATTERNS[seriesIndex];
  if (color === undefined || pattern === undefined) {
    throw new RangeError(`seriesIndex ${seriesIndex} is not below ${SERIES_PATTERNS.length}`);
  }
  return { color, ...pattern };
}

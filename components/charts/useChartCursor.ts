import { useMemo, useState } from 'react';

import { findPointsAtTime, listCursorPoints } from '@/domain/history/cursor';
import { findNearestPoint, type SeriesPoint } from '@/domain/history/series';
import type { EpochMs } from '@/domain/time';

import type { ChartData } from './chartLayout';

export interface ChartCursor {
  /** The selected point or, with no selection, the latest. Null when there is no point. */
  point: SeriesPoint | null;
  /** Each series' point at the time of `point`; null where the series has a gap. */
  seriesPoints: (SeriesPoint | null)[];
  isSelected: boolean;
  pointCount: number;
  /** Selects the point nearest to `time`. Null follows the latest point again. */
  selectTime: (time: EpochMs | null) => void;
  /** Moves the selection by `offset` points, stopping at either end. */
  moveSelection: (offset: number) => void;
}

/** The cursor visits every point, including those that downsampling leaves out of the drawing. */
export function useChartCursor({ seriesList, resolution }: ChartData): ChartCursor {
  const [selectedTime, selectTime] = useState<EpochMs | null>(null);
  const pointLists = useMemo(() => seriesList.map(({ segments }) => segments.flat()), [seriesList]);
  const points = useMemo(() => listCursorPoints(pointLists), [pointLists]);
  const point =
    selectedTime === null ? (points.at(-1) ?? null) : findNearestPoint(points, selectedTime);

  function moveSelection(offset: number): void {
    if (point === null) return;
    const index = Math.min(Math.max(points.indexOf(point) + offset, 0), points.length - 1);
    selectTime(points[index]?.time ?? null);
  }

  return {
    point,
    seriesPoints: point ? findPointsAtTime(pointLists, point.time, resolution) : [],
    isSelected: selectedTime !== null,
    pointCount: points.length,
    selectTime,
    moveSelection,
  };
}

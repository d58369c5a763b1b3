import type { LimitPeriod } from '@/domain/alerts/limits';
import type { Resolution } from '@/domain/history/plan';
import type { Series } from '@/domain/history/series';
import { calculateStatistics } from '@/domain/history/statistics';
import { getValueAxis, type ValueAxis } from '@/domain/history/ticks';
import type { MetricKey } from '@/domain/metrics';
import type { TimeRange } from '@/domain/time';

import { createLinearScale, type Interval, type Scale } from './linearScale';

/** The space around the plot. Scrubbing starts inside it, clear of the edge swipe gestures. */
export const CHART_PADDING = { top: 12, right: 6, bottom: 26, left: 34 };
export const CHART_HEIGHTS = { phone: 220, tablet: 300, desktop: 320 };
export const LABEL_FONT_SIZE = 12;

const MAX_VALUE_TICK_COUNT = 7;

/** What a chart shows. At least one series must have a value. */
export interface ChartData {
  metric: MetricKey;
  range: TimeRange;
  resolution: Resolution;
  timezone: string;
  /** The index of a series selects its colour, dashes and marker. */
  seriesList: readonly Series[];
  limitPeriods: readonly LimitPeriod[];
}

/** The scales that the plot and the cursor above it share. */
export interface ChartLayout {
  width: number;
  height: number;
  valueAxis: ValueAxis;
  getX: Scale;
  getY: Scale;
  getTime: Scale;
}

export function createChartLayout(
  { metric, range, seriesList, limitPeriods }: ChartData,
  width: number,
  height: number,
): ChartLayout {
  const values = [...seriesList.map(calculateStatistics), ...limitPeriods]
    .flatMap((extent) => (extent ? [extent.min, extent.max] : []))
    .filter((value) => value !== null);
  const extent = { min: Math.min(...values), max: Math.max(...values) };
  const valueAxis = getValueAxis(extent, metric, MAX_VALUE_TICK_COUNT);

  const timeInterval: Interval = [range.startTime, range.endTime];
  const xInterval: Interval = [CHART_PADDING.left, width - CHART_PADDING.right];
  const yInterval: Interval = [height - CHART_PADDING.bottom, CHART_PADDING.top];
  return {
    width,
    height,
    valueAxis,
    getX: createLinearScale(timeInterval, xInterval),
    getY: createLinearScale([valueAxis.min, valueAxis.max], yInterval),
    getTime: createLinearScale(xInterval, timeInterval),
  };
}

import type { TimeRange } from '@/domain/time';

import { CHART_PADDING, type ChartLayout } from './chartLayout';
import type { Interval } from './linearScale';

export interface VictoryLayoutProps {
  standalone: false;
  width: number;
  height: number;
  padding: typeof CHART_PADDING;
  domain: Record<'x' | 'y', Interval>;
}

/** Makes a Victory component draw into the chart's own Svg, on the scales of `layout`. */
export function getVictoryLayoutProps(
  { width, height, valueAxis }: ChartLayout,
  range: TimeRange,
): VictoryLayoutProps {
  return {
    standalone: false,
    width,
    height,
    padding: CHART_PADDING,
    domain: { x: [range.startTime, range.endTime], y: [valueAxis.min, valueAxis.max] },
  };
}

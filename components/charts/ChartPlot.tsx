import { memo, type ReactElement } from 'react';
import Svg, { G } from 'react-native-svg';

import { downsampleSeries } from '@/domain/history/downsample';
import type { SeriesPoint } from '@/domain/history/series';
import type { EpochMs } from '@/domain/time';
import { useTheme } from '@/hooks/useTheme';

import { TimeAxis, ValueAxis } from './ChartAxes';
import type { ChartData, ChartLayout } from './chartLayout';
import { LimitBands, LimitLabels } from './LimitBands';
import { getSeriesStyle } from './seriesStyles';
import { VictoryArea, VictoryLine, VictoryScatter } from './victory';
import { getVictoryLayoutProps, type VictoryLayoutProps } from './victoryProps';

const MAX_POINT_COUNT = 400;

/** Victory's default group clips at the plot's edge, which halves the stroke of a line at 0 lux. */
const UNCLIPPED_GROUP = <G />;

/** Victory outlines an area in its fill colour, which keeps a spike narrower than a pixel visible. */
const ENVELOPE_STYLE = { opacity: 0.35, strokeWidth: 1.5, strokeLinejoin: 'round' };

interface PlotPoint extends Record<'value' | 'min' | 'max', number | null> {
  time: EpochMs;
}

/** Victory breaks a line or an area at a null value. */
function joinWithGaps(segments: SeriesPoint[][]): PlotPoint[] {
  return segments.flatMap((segment) => [
    ...segment,
    ...segment.slice(-1).map(({ time }) => ({ time: time + 1, value: null, min: null, max: null })),
  ]);
}

interface SeriesPlotProps {
  segments: SeriesPoint[][];
  seriesIndex: number;
  hasEnvelope: boolean;
  layoutProps: VictoryLayoutProps;
}

function SeriesPlot({
  segments,
  seriesIndex,
  hasEnvelope,
  layoutProps,
}: SeriesPlotProps): ReactElement {
  const { color, dashArray } = getSeriesStyle(useTheme(), seriesIndex);
  const sharedProps = { ...layoutProps, groupComponent: UNCLIPPED_GROUP, x: 'time' };
  const points = joinWithGaps(segments);
  const isolatedPoints = segments.filter((segment) => segment.length === 1).flat();
  const lineStyle = {
    stroke: color,
    strokeWidth: hasEnvelope ? 1.25 : 2,
    strokeDasharray: dashArray,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };

  return (
    <G>
      {hasEnvelope && (
        <VictoryArea
          {...sharedProps}
          data={points}
          y="max"
          y0="min"
          style={{ data: { ...ENVELOPE_STYLE, fill: color } }}
        />
      )}
      <G testID="chart-line">
        <VictoryLine {...sharedProps} data={points} y="value" style={{ data: lineStyle }} />
      </G>
      {isolatedPoints.length > 0 && (
        <VictoryScatter
          {...sharedProps}
          data={isolatedPoints}
          y="value"
          size={2.5}
          style={{ data: { fill: color } }}
        />
      )}
    </G>
  );
}

interface ChartPlotProps {
  data: ChartData;
  layout: ChartLayout;
}

/** Import this only through `useChartModule`. It is memoised so that scrubbing does not render it. */
export const ChartPlot = memo(function ChartPlot({ data, layout }: ChartPlotProps): ReactElement {
  return (
    <Svg width={layout.width} height={layout.height}>
      <LimitBands periods={data.limitPeriods} layout={layout} />
      <ValueAxis data={data} layout={layout} />
      <TimeAxis data={data} layout={layout} />
      {data.seriesList.map(
        (series, index) =>
          series.segments.length > 0 && (
            <SeriesPlot
              key={index}
              segments={downsampleSeries(series, MAX_POINT_COUNT)}
              seriesIndex={index}
              hasEnvelope={series.resolution === 'hourly'}
              layoutProps={getVictoryLayoutProps(layout, data.range)}
            />
          ),
      )}
      <LimitLabels periods={data.limitPeriods} layout={layout} />
    </Svg>
  );
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { downsampleSeries } from '@/domain/history/downsample';
import type { Series } from '@/domain/history/series';
import { calculateStatistics } from '@/domain/history/statistics';

import { createLinearScale } from './linearScale';
import { useLayoutWidth } from './useLayoutWidth';

export const SPARKLINE_HEIGHT = 28;

const MAX_POINT_COUNT = 48;
const STROKE_WIDTH = 1.75;
const MIN_AREA_HEIGHT = 4;

interface SparklineProps {
  /** Null leaves the space empty. */
  series: Series | null;
  /** The smallest value span that fills the height, so that sensor noise stays flat. */
  minValueSpan: number;
  color: string;
}

function buildPaths(
  series: Series,
  minValueSpan: number,
  width: number,
): Record<'line' | 'area', string> | null {
  const statistics = calculateStatistics(series);
  if (statistics === null) return null;

  const padding = Math.max(minValueSpan - (statistics.max - statistics.min), 0) / 2;
  const getY = createLinearScale(
    [statistics.min - padding, statistics.max + padding],
    [SPARKLINE_HEIGHT - MIN_AREA_HEIGHT, STROKE_WIDTH],
  );
  const getX = createLinearScale([series.range.startTime, series.range.endTime], [1, width - 1]);

  const paths = { line: '', area: '' };
  for (const segment of downsampleSeries(series, MAX_POINT_COUNT)) {
    const vertices = segment.map(({ time, value }) => [getX(time), getY(value)]);
    // Repeating the first vertex makes a one-point segment a dot.
    const line = `M${vertices[0]}L${vertices.join('L')}`;
    paths.line += line;
    paths.area += `${line}V${SPARKLINE_HEIGHT}H${vertices[0]?.[0]}Z`;
  }
  return paths;
}

/** Hidden from screen readers: the value beside it and the full chart carry the meaning. */
export function Sparkline({ series, minValueSpan, color }: SparklineProps): ReactElement {
  const { width, onLayout } = useLayoutWidth();
  const paths = series && width > 0 ? buildPaths(series, minValueSpan, width) : null;
  return (
    <View aria-hidden testID="sparkline" onLayout={onLayout} style={styles.container}>
      {paths && (
        <Svg width={width} height={SPARKLINE_HEIGHT} style={StyleSheet.absoluteFill}>
          <Path d={paths.area} fill={color} fillOpacity={0.12} />
          <Path
            testID="sparkline-line"
            d={paths.line}
            fill="none"
            stroke={color}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: SPARKLINE_HEIGHT, alignSelf: 'stretch', pointerEvents: 'none' },
});

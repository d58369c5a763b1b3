import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { downsampleSeries } from '@/domain/history/downsample';
import type { Series } from '@/domain/history/series';
import { calculateStatistics } from '@/domain/history/statistics';
import { useTheme } from '@/hooks/useTheme';

import { createLinearScale } from './linearScale';
import { useLayoutWidth } from './useLayoutWidth';

const SPARKLINE_HEIGHT = 28;

const MAX_POINT_COUNT = 48;
const STROKE_WIDTH = 1.75;
const DOT_RADIUS = 2.5;
const MIN_AREA_HEIGHT = 4;

interface SparklineProps {
  /** Null draws only the baseline. */
  series: Series | null;
  /** The smallest value span that fills the height, so that sensor noise stays flat. */
  minValueSpan: number;
  color: string;
}

interface SparklineShapes {
  line: string;
  area: string;
  /** A dotted horizontal line before the oldest point, so that one reading is more than a dot. */
  leaderLine: string;
  /** The centre of the dot on the newest point. */
  dot: { cx: number; cy: number };
}

function buildShapes(series: Series, minValueSpan: number, width: number): SparklineShapes | null {
  const statistics = calculateStatistics(series);
  const oldestPoint = series.segments[0]?.[0];
  const newestPoint = series.segments.at(-1)?.at(-1);
  if (statistics === null || oldestPoint === undefined || newestPoint === undefined) return null;

  const padding = Math.max(minValueSpan - (statistics.max - statistics.min), 0) / 2;
  const getY = createLinearScale(
    [statistics.min - padding, statistics.max + padding],
    [SPARKLINE_HEIGHT - MIN_AREA_HEIGHT, DOT_RADIUS],
  );
  const getX = createLinearScale(
    [series.range.startTime, series.range.endTime],
    [1, width - DOT_RADIUS],
  );

  const shapes = {
    line: '',
    area: '',
    leaderLine: `M1,${getY(oldestPoint.value)}H${getX(oldestPoint.time)}`,
    dot: { cx: getX(newestPoint.time), cy: getY(newestPoint.value) },
  };
  for (const segment of downsampleSeries(series, MAX_POINT_COUNT)) {
    const vertices = segment.map(({ time, value }) => [getX(time), getY(value)]);
    // Repeating the first vertex makes a one-point segment a dot.
    const line = `M${vertices[0]}L${vertices.join('L')}`;
    shapes.line += line;
    shapes.area += `${line}V${SPARKLINE_HEIGHT}H${vertices[0]?.[0]}Z`;
  }
  return shapes;
}

/** Hidden from screen readers: the value beside it and the full chart carry the meaning. */
export function Sparkline({ series, minValueSpan, color }: SparklineProps): ReactElement {
  const { colors } = useTheme();
  const { width, onLayout } = useLayoutWidth();
  const shapes = series && width > 0 ? buildShapes(series, minValueSpan, width) : null;
  return (
    <View
      aria-hidden
      testID="sparkline"
      onLayout={onLayout}
      style={[styles.container, { borderColor: colors.divider }]}
    >
      {shapes && (
        <Svg width={width} height={SPARKLINE_HEIGHT} style={StyleSheet.absoluteFill}>
          <Path d={shapes.area} fill={color} fillOpacity={0.12} />
          <Path
            testID="sparkline-leader-line"
            d={shapes.leaderLine}
            stroke={color}
            strokeOpacity={0.5}
            strokeWidth={STROKE_WIDTH}
            strokeDasharray="0.1,4"
            strokeLinecap="round"
          />
          <Path
            testID="sparkline-line"
            d={shapes.line}
            fill="none"
            stroke={color}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle {...shapes.dot} r={DOT_RADIUS} fill={color} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    height: SPARKLINE_HEIGHT,
    alignSelf: 'stretch',
    borderBottomWidth: 1,
    pointerEvents: 'none',
  },
});

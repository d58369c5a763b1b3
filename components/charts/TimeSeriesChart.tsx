import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useTheme } from '@/hooks/useTheme';

import { Notice } from '../Notice';
import { Skeleton } from '../Skeleton';
import { SkeletonGroup } from '../SkeletonGroup';
import { CHART_HEIGHTS, CHART_PADDING, createChartLayout, type ChartData } from './chartLayout';
import { ChartScrubber, type ChartScrubberProps } from './ChartScrubber';
import { SeriesMarker } from './SeriesMarker';
import { useChartModule } from './useChartModule';
import { useLayoutWidth } from './useLayoutWidth';

function CursorOverlay({
  cursor,
  layout: { width, height, getX, getY },
}: Pick<ChartScrubberProps, 'cursor' | 'layout'>): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      {cursor.isSelected && cursor.point && (
        <Path
          d={`M${getX(cursor.point.time)},0V${height - CHART_PADDING.bottom}`}
          stroke={colors.textSecondary}
        />
      )}
      {cursor.seriesPoints.map(
        (point, index) =>
          point && (
            <SeriesMarker
              key={index}
              seriesIndex={index}
              x={getX(point.time)}
              y={getY(point.value)}
            />
          ),
      )}
    </Svg>
  );
}

interface TimeSeriesChartProps extends Omit<ChartScrubberProps, 'layout'> {
  /** Must keep its identity while the cursor moves. */
  data: ChartData;
}

export function TimeSeriesChart({ data, ...scrubberProps }: TimeSeriesChartProps): ReactElement {
  const { t } = useTranslation();
  const chart = useChartModule();
  const { width, onLayout } = useLayoutWidth();
  const height = CHART_HEIGHTS[useBreakpoint()];
  const layout = useMemo(() => createChartLayout(data, width, height), [data, width, height]);

  return (
    <View testID="chart" onLayout={onLayout} style={[styles.container, { height }]}>
      {chart.status === 'loading' && (
        <SkeletonGroup>
          <Skeleton height={height} />
        </SkeletonGroup>
      )}
      {chart.status === 'error' && (
        <Notice
          kind="error"
          message={t('history.chart.loadFailed')}
          action={{ label: t('common.retry'), onPress: chart.retry }}
        />
      )}
      {chart.status === 'ready' && width > 0 && (
        <>
          <View aria-hidden style={[StyleSheet.absoluteFill, styles.drawing]}>
            <chart.module.ChartPlot data={data} layout={layout} />
            <CursorOverlay cursor={scrubberProps.cursor} layout={layout} />
          </View>
          <ChartScrubber {...scrubberProps} layout={layout} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  drawing: { pointerEvents: 'none' },
});

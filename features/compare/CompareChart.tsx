import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChartReadout } from '@/components/charts/ChartReadout';
import { ChartSkeleton } from '@/components/charts/ChartSkeleton';
import { formatPointTime } from '@/components/charts/pointTime';
import { SeriesSwatch } from '@/components/charts/SeriesMarker';
import { TimeSeriesChart } from '@/components/charts/TimeSeriesChart';
import { useChartCursor } from '@/components/charts/useChartCursor';
import { MetricValue } from '@/components/MetricValue';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import type { HistoryPlan } from '@/domain/history/plan';
import type { MetricKey } from '@/domain/metrics';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { useTheme } from '@/hooks/useTheme';
import { formatMetricValueWithUnit } from '@/i18n/numberFormat';

import type { ComparedGreenhouse } from './useComparison';

interface CompareChartProps {
  comparison: readonly ComparedGreenhouse[];
  metric: MetricKey;
  metricName: string;
  plan: HistoryPlan;
  timezone: string;
}

/** The overlaid lines, under a legend that gives each greenhouse's value at the shared cursor. */
export function CompareChart({
  comparison,
  metric,
  metricName,
  plan: { range, resolution },
  timezone,
}: CompareChartProps): ReactElement | null {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const now = useNow();
  const { colors } = useTheme();
  const isPhone = useBreakpoint() === 'phone';
  const data = useMemo(() => {
    const seriesList = comparison.map(({ series }) => series);
    return { metric, range, resolution, timezone, seriesList, limitPeriods: [] };
  }, [comparison, metric, range, resolution, timezone]);
  const cursor = useChartCursor(data);
  if (cursor.point === null) return null;

  const timeText = formatPointTime(cursor.point, { resolution, timezone, now }, formatters);
  const legend = comparison.map(({ greenhouse: { id, name } }, index) => {
    const value = cursor.seriesPoints[index]?.value ?? null;
    const valueText =
      value === null ? t('common.noValue') : formatMetricValueWithUnit(metric, value);
    return { id, name, value, accessibleName: `${name} ${valueText}` };
  });

  return (
    <>
      <View>
        <ChartReadout cursor={cursor}>
          <Text variant="label">{timeText}</Text>
        </ChartReadout>
        <View style={!isPhone && styles.horizontalLegend}>
          {legend.map(({ id, name, value, accessibleName }, index) => (
            <View
              key={id}
              accessible
              role="group"
              aria-label={accessibleName}
              style={[
                styles.legendItem,
                !isPhone && styles.horizontalLegendItem,
                { borderColor: colors.divider },
              ]}
            >
              <SeriesSwatch seriesIndex={index} showsLine />
              <Text variant="bodySmall" numberOfLines={1} style={styles.name}>
                {name}
              </Text>
              <MetricValue metric={metric} value={value} size="small" animated={false} />
            </View>
          ))}
        </View>
      </View>
      <TimeSeriesChart
        data={data}
        cursor={cursor}
        label={t('history.chart.label', { metric: metricName })}
        valueText={[timeText, ...legend.map(({ accessibleName }) => accessibleName)].join(', ')}
      />
    </>
  );
}

export function CompareChartSkeleton({ seriesCount }: { seriesCount: number }): ReactElement {
  const { colors } = useTheme();
  const isPhone = useBreakpoint() === 'phone';
  return (
    <ChartSkeleton>
      <View>
        <Skeleton width={88} style={styles.timeSkeleton} />
        <View style={!isPhone && styles.horizontalLegend}>
          {Array.from({ length: seriesCount }, (_, seriesIndex) => (
            <View
              key={seriesIndex}
              style={[!isPhone && styles.horizontalLegendItem, { borderColor: colors.divider }]}
            >
              <Skeleton style={styles.legendSkeleton} />
            </View>
          ))}
        </View>
      </View>
    </ChartSkeleton>
  );
}

const styles = StyleSheet.create({
  horizontalLegend: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  // A fixed width keeps the items in position while scrubbing changes their values.
  horizontalLegendItem: {
    width: 300,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  name: { flex: 1 },
  timeSkeleton: { marginVertical: SPACING.md },
  legendSkeleton: { marginVertical: SPACING.xs },
});

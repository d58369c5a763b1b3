import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChartData } from '@/components/charts/chartLayout';
import { ChartReadout } from '@/components/charts/ChartReadout';
import { ChartSkeleton } from '@/components/charts/ChartSkeleton';
import { formatPointTime } from '@/components/charts/pointTime';
import { TimeSeriesChart } from '@/components/charts/TimeSeriesChart';
import { useChartCursor } from '@/components/charts/useChartCursor';
import { MetricValue } from '@/components/MetricValue';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { formatMetricValue, formatMetricValueWithUnit } from '@/i18n/numberFormat';

interface HistoryChartProps {
  data: ChartData;
  metricName: string;
}

/** The chart under its readout: the latest value, or the one that the user scrubbed to. */
export function HistoryChart({ data, metricName }: HistoryChartProps): ReactElement | null {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const now = useNow();
  const cursor = useChartCursor(data);
  const { point } = cursor;
  if (point === null) return null;

  const { metric } = data;
  const timeText = formatPointTime(point, { ...data, now }, formatters);
  const extentText = t('history.chart.hourExtent', {
    min: formatMetricValue(metric, point.min),
    max: formatMetricValue(metric, point.max),
  });
  const captions = data.resolution === 'hourly' ? [timeText, extentText] : [timeText];

  return (
    <>
      <View>
        <ChartReadout cursor={cursor}>
          <MetricValue metric={metric} value={point.value} size="large" animated={false} />
        </ChartReadout>
        {captions.map((caption, index) => (
          <Text key={index} variant="caption" color="textSecondary">
            {caption}
          </Text>
        ))}
      </View>
      <TimeSeriesChart
        data={data}
        cursor={cursor}
        label={t('history.chart.label', { metric: metricName })}
        valueText={[formatMetricValueWithUnit(metric, point.value), ...captions].join(', ')}
      />
    </>
  );
}

export function HistoryChartSkeleton(): ReactElement {
  return (
    <ChartSkeleton>
      <Skeleton width={112} height={32} />
      <Skeleton width={88} height={14} />
    </ChartSkeleton>
  );
}

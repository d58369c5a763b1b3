import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';
import { MAX_WIDTH, SPACING } from '@/constants/theme';
import { STATISTIC_KEYS, type Statistics, type TimeInRange } from '@/domain/history/statistics';
import { METRICS, type MetricKey } from '@/domain/metrics';
import { formatMetricValue } from '@/i18n/numberFormat';

import { LabelledQuantity } from './LabelledQuantity';

/** Four values of `n` characters at the medium size need a window of about `n` times this. */
const WINDOW_WIDTH_PER_CHARACTER = 54;

/** Rounds down, so that only a perfect record reads 100. The tolerance absorbs binary rounding. */
function formatTimeInRange({ fraction, isEstimate }: TimeInRange): string {
  return `${isEstimate ? '≈' : ''}${Math.floor(100 * fraction + 1e-9)}`;
}

interface StatisticsCardProps {
  metric: MetricKey;
  statistics: Statistics;
  /** Null for a metric without limits. */
  timeInRange: TimeInRange | null;
}

export function StatisticsCard({
  metric,
  statistics,
  timeInRange,
}: StatisticsCardProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { unit } = METRICS[metric];
  const characterCount = formatMetricValue(metric, statistics.max).length + unit.length;
  const size = width >= characterCount * WINDOW_WIDTH_PER_CHARACTER ? 'medium' : 'small';

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {STATISTIC_KEYS.map((key) => (
          <LabelledQuantity
            key={key}
            label={t(`history.statistics.${key}`)}
            text={formatMetricValue(metric, statistics[key])}
            unit={unit}
            size={size}
          />
        ))}
        {timeInRange && (
          <LabelledQuantity
            label={t('history.statistics.inRange')}
            text={formatTimeInRange(timeInRange)}
            unit="%"
            size={size}
          />
        )}
      </View>
    </Card>
  );
}

export function StatisticsSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {STATISTIC_KEYS.map((key) => (
          <Skeleton key={key} width="28%" height={48} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
  row: {
    maxWidth: MAX_WIDTH.form,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type TextStyle } from 'react-native';

import { SeriesSwatch } from '@/components/charts/SeriesMarker';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { MAX_WIDTH, SPACING } from '@/constants/theme';
import { STATISTIC_KEYS, type Statistics } from '@/domain/history/statistics';
import { METRICS, type MetricKey } from '@/domain/metrics';
import { formatMetricValue, formatMetricValueWithUnit } from '@/i18n/numberFormat';

import type { ComparedGreenhouse } from './useComparison';

type StatisticKey = (typeof STATISTIC_KEYS)[number];

const MIN_COLUMN_WIDTHS: Record<StatisticKey, number> = { min: 36, average: 56, max: 44 };
const DIGIT_WIDTH = 9;

/** With less width for the name, the values wrap below it, because they must never be truncated. */
const MIN_NAME_WIDTH = 104;

interface StatisticsTableProps {
  comparison: readonly ComparedGreenhouse[];
  metric: MetricKey;
}

export function StatisticsTable({ comparison, metric }: StatisticsTableProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();

  /** A column is at least as wide as its longest value. */
  function getColumnWidth(key: StatisticKey): number {
    const valueWidths = comparison.map(
      ({ statistics }) =>
        formatMetricValue(metric, statistics?.[key] ?? null).length * DIGIT_WIDTH + SPACING.sm,
    );
    return Math.max(MIN_COLUMN_WIDTHS[key], ...valueWidths) * fontScale;
  }

  function getColumnStyle(key: StatisticKey): TextStyle {
    return { ...styles.column, flexBasis: getColumnWidth(key) };
  }

  /** VoiceOver and TalkBack have no table navigation here, so a row's label names its columns. */
  function describeStatistics(statistics: Statistics | null): string {
    if (statistics === null) return t('compare.noReadings');
    return STATISTIC_KEYS.map(
      (key) =>
        `${t(`history.statistics.${key}`)} ${formatMetricValueWithUnit(metric, statistics[key])}`,
    ).join(', ');
  }

  const valuesWidth = STATISTIC_KEYS.reduce((sum, key) => sum + getColumnWidth(key), 0);
  const valuesStyle = [styles.values, { flexBasis: valuesWidth }];
  const nameStyle = [styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }];

  return (
    <View role="table" aria-label={t('compare.statistics')} style={styles.table}>
      <View role="row" style={styles.row}>
        <View role="columnheader" style={nameStyle}>
          <Text variant="caption" color="textSecondary">
            {METRICS[metric].unit || t('greenhouses.title')}
          </Text>
        </View>
        <View style={valuesStyle}>
          {STATISTIC_KEYS.map((key) => (
            <Text
              key={key}
              role="columnheader"
              variant="caption"
              color="textSecondary"
              style={getColumnStyle(key)}
            >
              {t(`history.statistics.${key}`)}
            </Text>
          ))}
        </View>
      </View>
      {comparison.map(({ greenhouse, statistics }, index) => (
        <View
          key={greenhouse.id}
          accessible
          role="row"
          aria-label={`${greenhouse.name}: ${describeStatistics(statistics)}`}
          style={styles.row}
        >
          <View role="rowheader" style={nameStyle}>
            <SeriesSwatch seriesIndex={index} />
            <Text variant="bodySmall" numberOfLines={2} style={styles.nameText}>
              {greenhouse.name}
            </Text>
          </View>
          <View style={valuesStyle}>
            {statistics ? (
              STATISTIC_KEYS.map((key) => (
                <Text
                  key={key}
                  role="cell"
                  variant="label"
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  style={getColumnStyle(key)}
                >
                  {formatMetricValue(metric, statistics[key])}
                </Text>
              ))
            ) : (
              <Text role="cell" variant="bodySmall" color="textSecondary" style={styles.column}>
                {t('compare.noReadings')}
              </Text>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

export function StatisticsTableSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <View style={styles.table}>
      <Skeleton width="48%" height={18} style={styles.headerSkeleton} />
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Skeleton key={rowIndex} height={21} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { maxWidth: MAX_WIDTH.form, gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  name: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  nameText: { flex: 1 },
  values: { flexGrow: 1, flexShrink: 1, flexDirection: 'row' },
  column: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
  headerSkeleton: { alignSelf: 'flex-end' },
});

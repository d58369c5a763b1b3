import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type TextStyle,
} from 'react-native';

import { SeriesSwatch } from '@/components/charts/SeriesMarker';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { STATISTIC_KEYS } from '@/domain/history/statistics';
import { METRICS, type MetricKey } from '@/domain/metrics';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { formatMetricValue, formatMetricValueWithUnit } from '@/i18n/numberFormat';

import type { ComparedGreenhouse } from './useComparison';

const MIN_COLUMN_WIDTHS = { phone: 56, tablet: 112, desktop: 112 };
const DIGIT_WIDTH = 9;

/** In a narrower window the name goes above its numbers, which must never be cut off. */
const MIN_SINGLE_LINE_WIDTH = 360;

interface StatisticsTableProps {
  comparison: readonly ComparedGreenhouse[];
  metric: MetricKey;
}

export function StatisticsTable({ comparison, metric }: StatisticsTableProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const minColumnWidth = MIN_COLUMN_WIDTHS[useBreakpoint()];
  const isStacked = width / fontScale < MIN_SINGLE_LINE_WIDTH;
  const headingStyle = isStacked ? styles.fullWidth : styles.flexible;

  /** A column is as wide as its longest value. */
  function getColumnStyle(key: (typeof STATISTIC_KEYS)[number]): StyleProp<TextStyle> {
    if (isStacked) return [styles.column, styles.flexible];
    const valueWidths = comparison.map(
      ({ statistics }) =>
        formatMetricValue(metric, statistics?.[key] ?? null).length * DIGIT_WIDTH + SPACING.lg,
    );
    return [styles.column, { width: Math.max(minColumnWidth, ...valueWidths) * fontScale }];
  }

  return (
    <View role="table" aria-label={t('compare.statistics')} style={styles.table}>
      <View role="row" style={styles.row}>
        <Text role="columnheader" variant="caption" color="textSecondary" style={headingStyle}>
          {METRICS[metric].unit || t('greenhouses.title')}
        </Text>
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
      {comparison.map(({ greenhouse, statistics }, index) => {
        // VoiceOver and TalkBack have no table navigation here, so a row names its own columns.
        const phrases = statistics
          ? STATISTIC_KEYS.map(
              (key) =>
                `${t(`history.statistics.${key}`)} ${formatMetricValueWithUnit(metric, statistics[key])}`,
            )
          : [t('compare.noReadings')];
        return (
          <View
            key={greenhouse.id}
            accessible
            role="row"
            aria-label={`${greenhouse.name}: ${phrases.join(', ')}`}
            style={styles.row}
          >
            <View role="rowheader" style={[headingStyle, styles.rowHeading]}>
              <SeriesSwatch seriesIndex={index} />
              <Text variant="bodySmall" numberOfLines={2} style={styles.flexible}>
                {greenhouse.name}
              </Text>
            </View>
            {statistics ? (
              STATISTIC_KEYS.map((key) => (
                <Text
                  key={key}
                  role="cell"
                  variant="bodySmall"
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  style={getColumnStyle(key)}
                >
                  {formatMetricValue(metric, statistics[key])}
                </Text>
              ))
            ) : (
              <Text role="cell" variant="bodySmall" color="textSecondary">
                {t('compare.noReadings')}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  flexible: { flex: 1 },
  fullWidth: { width: '100%' },
  rowHeading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  column: { minWidth: MIN_COLUMN_WIDTHS.phone, textAlign: 'right' },
});

import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Quantity } from '@/components/Quantity';
import { Skeleton } from '@/components/Skeleton';
import { SPACING, TONES, type Tone } from '@/constants/theme';
import { TILE_METRICS } from '@/domain/greenhouses/metricConditions';

import { MetricLabel } from './MetricLabel';
import type { MetricView } from './useMetricViews';

/** Fits the longest metric name. A narrower card has two columns instead of three. */
const MIN_CELL_WIDTH = 97;
const TONES_WITH_ICON: Tone[] = ['warning', 'error'];

/** Six values in a compact grid, without their status text. */
export function MetricGrid({ metricViews }: { metricViews: MetricView[] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.grid}>
      {metricViews.map(({ metric, name, valueText, unit, status }) => (
        <View key={metric} style={[styles.cell, { minWidth: MIN_CELL_WIDTH * fontScale }]}>
          <MetricLabel metric={metric} name={name} />
          <View style={styles.valueRow}>
            <Quantity text={valueText} unit={unit} color={status.valueColor} />
            {TONES_WITH_ICON.includes(status.tone) && (
              <Icon name={status.icon} size={14} color={TONES[status.tone].content} />
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

export function MetricGridSkeleton(): ReactElement {
  return (
    <View style={styles.grid}>
      {TILE_METRICS.map((metric) => (
        <View key={metric} style={[styles.cell, styles.skeletonCell]}>
          <Skeleton width="60%" height={10} />
          <Skeleton width="45%" height={20} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  cell: { flexGrow: 1, flexBasis: '33%' },
  skeletonCell: { minWidth: MIN_CELL_WIDTH, height: 48, justifyContent: 'space-around' },
  // The widest value, in lux, is in the last column, where it may extend into the card's padding.
  valueRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginRight: -SPACING.md,
  },
});

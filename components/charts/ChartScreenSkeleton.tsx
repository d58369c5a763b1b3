import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_WIDTH, RADIUS, SPACING } from '@/constants/theme';

import { Card } from '../Card';
import { Skeleton } from '../Skeleton';
import { ChartSkeleton } from './ChartSkeleton';

const PILL_WIDTHS = [96, 100, 72];

/** Reserves the space of the metric picker, the range picker and the chart. */
export function ChartScreenSkeleton(): ReactElement {
  return (
    <>
      <View style={styles.metricPicker}>
        {PILL_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={36} radius={RADIUS.pill} />
        ))}
      </View>
      <Card>
        <Skeleton height={40} radius={RADIUS.control} style={styles.rangePicker} />
        <ChartSkeleton />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  metricPicker: { flexDirection: 'row', gap: SPACING.sm },
  rangePicker: { maxWidth: MAX_WIDTH.form },
});

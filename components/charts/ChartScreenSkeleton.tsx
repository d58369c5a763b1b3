import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_WIDTH, RADIUS, SPACING } from '@/constants/theme';

import { Card } from '../Card';
import { Skeleton } from '../Skeleton';

const PILL_WIDTHS = [96, 100, 72];

/** Reserves the space of the metric and range pickers. `children` is the chart's skeleton. */
export function ChartScreenSkeleton({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      <View style={styles.metricPicker}>
        {PILL_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={36} radius={RADIUS.pill} />
        ))}
      </View>
      <Card>
        <Skeleton height={40} radius={RADIUS.control} style={styles.rangePicker} />
        {children}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  metricPicker: { flexDirection: 'row', gap: SPACING.sm },
  rangePicker: { maxWidth: MAX_WIDTH.form },
});

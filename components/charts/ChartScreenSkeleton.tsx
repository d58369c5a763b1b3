import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_WIDTH, RADIUS } from '@/constants/theme';

import { Card } from '../Card';
import { PillRowSkeleton } from '../PillRowSkeleton';
import { Skeleton } from '../Skeleton';

/** Reserves the space of the metric and range pickers. `children` is the chart's skeleton. */
export function ChartScreenSkeleton({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      <PillRowSkeleton />
      <Card>
        <Skeleton height={40} radius={RADIUS.control} style={styles.rangePicker} />
        {children}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  rangePicker: { maxWidth: MAX_WIDTH.form },
});

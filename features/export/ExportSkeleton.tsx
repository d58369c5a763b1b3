import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';

const METRIC_PILL_WIDTHS = [100, 104, 76, 128, 92, 88, 72];

/** Reserves the space of `ExportForm`. */
export function ExportSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Card>
        <Skeleton height={53} radius={RADIUS.control} />
        <Skeleton height={40} radius={RADIUS.control} />
        <Skeleton width={224} height={18} />
      </Card>
      <Card>
        <Skeleton width={64} height={24} />
        <View style={styles.pills}>
          {METRIC_PILL_WIDTHS.map((width) => (
            <Skeleton key={width} width={width} height={36} radius={RADIUS.pill} />
          ))}
        </View>
      </Card>
      <Skeleton height={MIN_TOUCH_SIZE} radius={RADIUS.control} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.md },
});

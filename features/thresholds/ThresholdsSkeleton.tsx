import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';

const CARD_COUNT = 4;

export function ThresholdsSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Card>
        <Skeleton width="40%" />
      </Card>
      {Array.from({ length: CARD_COUNT }, (_, cardIndex) => (
        <Card key={cardIndex} style={styles.card}>
          <View style={styles.row}>
            <Skeleton width={32} height={32} radius={16} />
            <Skeleton width="40%" />
          </View>
          <Skeleton height={6} style={styles.gauge} />
          <View style={styles.row}>
            <Skeleton height={MIN_TOUCH_SIZE} radius={RADIUS.control} style={styles.field} />
            <Skeleton height={MIN_TOUCH_SIZE} radius={RADIUS.control} style={styles.field} />
          </View>
          <Skeleton width="55%" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  gauge: { marginTop: SPACING.md },
  field: { flex: 1 },
});

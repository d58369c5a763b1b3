import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { CardGrid } from '@/components/CardGrid';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { SPACING } from '@/constants/theme';
import { TILE_METRICS } from '@/domain/greenhouses/metricConditions';

function CardSkeleton(): ReactElement {
  return (
    <Card padded={false}>
      <Skeleton height={78} radius={0} />
      <View style={styles.body}>
        <CardGrid columnCount={3}>
          {TILE_METRICS.map((metric) => (
            <View key={metric} style={styles.cell}>
              <Skeleton width="70%" height={10} />
              <Skeleton width="50%" height={20} />
            </View>
          ))}
        </CardGrid>
      </View>
    </Card>
  );
}

export function DashboardSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <CardGrid>
        <CardSkeleton />
        <CardSkeleton />
        <CardSkeleton />
      </CardGrid>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  body: { padding: SPACING.lg },
  cell: { gap: SPACING.sm },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { CardGrid } from '@/components/CardGrid';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { SPACING } from '@/constants/theme';
import { MetricGridSkeleton } from '@/features/greenhouses/MetricGrid';

function CardSkeleton(): ReactElement {
  return (
    <Card padded={false}>
      <Skeleton height={78} radius={0} />
      <View style={styles.body}>
        <MetricGridSkeleton />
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
  body: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});

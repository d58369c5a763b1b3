import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { TILE_METRICS } from '@/domain/greenhouses/metricConditions';
import { MetricGridSkeleton } from '@/features/greenhouses/MetricGrid';

export function DeviceSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Card>
        <Skeleton width="65%" height={36} />
        <Divider />
        <Skeleton width="45%" height={12} />
        <MetricGridSkeleton />
      </Card>
      <Skeleton width="35%" height={32} />
      <Card style={styles.calibrationCard}>
        {TILE_METRICS.map((metric) => (
          <Skeleton key={metric} width="45%" />
        ))}
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  calibrationCard: { height: 292, justifyContent: 'space-between' },
});

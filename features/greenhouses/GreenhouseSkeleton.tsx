import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { CardGrid } from '@/components/CardGrid';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { RADIUS, SPACING } from '@/constants/theme';
import { TILE_METRICS } from '@/domain/greenhouses/metricConditions';
import { useBreakpoint } from '@/hooks/useBreakpoint';

function TileSkeleton(): ReactElement {
  return (
    <Card style={styles.tile}>
      <Skeleton width="50%" height={10} />
      <Skeleton width="65%" height={28} />
      <Skeleton height={32} />
    </Card>
  );
}

function EquipmentSkeleton(): ReactElement {
  return (
    <Card>
      <Skeleton width="45%" height={16} />
      <Skeleton width="70%" height={12} />
      <Skeleton height={40} />
    </Card>
  );
}

export function GreenhouseSkeleton(): ReactElement {
  const isWide = useBreakpoint() !== 'phone';
  return (
    <SkeletonGroup>
      <CardGrid columnCount={isWide ? 2 : 1}>
        <View style={styles.column}>
          <Skeleton height={52} radius={RADIUS.row} />
          <CardGrid columnCount={2}>
            {TILE_METRICS.map((metric) => (
              <TileSkeleton key={metric} />
            ))}
          </CardGrid>
          <Skeleton height={64} radius={RADIUS.card} />
        </View>
        <View style={styles.column}>
          <Skeleton width="35%" height={32} />
          <EquipmentSkeleton />
          <EquipmentSkeleton />
        </View>
      </CardGrid>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.md },
  tile: { borderRadius: RADIUS.row },
});

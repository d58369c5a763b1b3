import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardGrid } from '@/components/CardGrid';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { RADIUS, SPACING } from '@/constants/theme';
import { TILE_METRICS } from '@/domain/greenhouses/metricConditions';
import { useBreakpoint } from '@/hooks/useBreakpoint';

export function GreenhouseSkeleton(): ReactElement {
  const isWide = useBreakpoint() !== 'phone';
  return (
    <SkeletonGroup>
      <CardGrid columnCount={isWide ? 2 : 1}>
        <View style={styles.column}>
          <Skeleton height={52} radius={RADIUS.row} />
          <CardGrid columnCount={2}>
            {TILE_METRICS.map((metric) => (
              <Skeleton key={metric} height={126} radius={RADIUS.row} />
            ))}
          </CardGrid>
          <Skeleton height={64} radius={RADIUS.card} />
        </View>
        <View style={styles.column}>
          <Skeleton width="35%" height={32} />
          <Skeleton height={124} radius={RADIUS.card} />
          <Skeleton height={124} radius={RADIUS.card} />
        </View>
      </CardGrid>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ column: { gap: SPACING.md } });

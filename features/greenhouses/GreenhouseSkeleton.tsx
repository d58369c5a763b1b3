import type { ReactElement } from 'react';

import { CardGrid } from '@/components/CardGrid';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { RADIUS } from '@/constants/theme';
import { TILE_METRICS } from '@/domain/greenhouses/metricConditions';

export function GreenhouseSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={52} radius={RADIUS.row} />
      <CardGrid columnCount={2}>
        {TILE_METRICS.map((metric) => (
          <Skeleton key={metric} height={126} radius={RADIUS.row} />
        ))}
      </CardGrid>
      <Skeleton height={64} radius={RADIUS.card} />
    </SkeletonGroup>
  );
}

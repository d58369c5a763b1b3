import type { ReactElement } from 'react';

import { useBreakpoint } from '@/hooks/useBreakpoint';

import { Skeleton } from '../Skeleton';
import { SkeletonGroup } from '../SkeletonGroup';
import { CHART_HEIGHTS } from './chartLayout';
import { useChartModule } from './useChartModule';

/** Also starts loading the chart library, in parallel with the readings. */
export function ChartSkeleton(): ReactElement {
  useChartModule();
  return (
    <SkeletonGroup>
      <Skeleton width={112} height={35} />
      <Skeleton width={88} height={16} />
      <Skeleton height={CHART_HEIGHTS[useBreakpoint()]} />
    </SkeletonGroup>
  );
}

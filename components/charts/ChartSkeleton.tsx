import type { ReactElement, ReactNode } from 'react';

import { useBreakpoint } from '@/hooks/useBreakpoint';

import { Skeleton } from '../Skeleton';
import { SkeletonGroup } from '../SkeletonGroup';
import { CHART_HEIGHTS } from './chartLayout';
import { useChartModule } from './useChartModule';

interface ChartSkeletonProps {
  /** The skeleton of the readout above the chart. */
  children: ReactNode;
}

/** Also starts loading the chart library, in parallel with the readings. */
export function ChartSkeleton({ children }: ChartSkeletonProps): ReactElement {
  useChartModule();
  return (
    <SkeletonGroup>
      {children}
      <Skeleton height={CHART_HEIGHTS[useBreakpoint()]} />
    </SkeletonGroup>
  );
}

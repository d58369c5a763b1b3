import type { ReactNode } from 'react';

import { SkeletonList } from '@/components/SkeletonList';
import type { QueryState } from '@/hooks/queries/queryState';

import { QueryErrorState } from './QueryErrorState';

interface QueryFallbackProps {
  state: QueryState<unknown>;
  skeleton?: ReactNode;
}

/** The loading or error state of a query. Renders nothing once the query is ready. */
export function QueryFallback({
  state,
  skeleton = <SkeletonList />,
}: QueryFallbackProps): ReactNode {
  if (state.status === 'error') return <QueryErrorState reason={state.reason} />;
  return state.status === 'loading' ? skeleton : null;
}

import { router, useLocalSearchParams } from 'expo-router';

import { LOG_TARGET_TYPES } from '@/domain/usageLog/types';
import { MANUAL_SWITCH_TYPE, type LogFilters } from '@/firebase/usageLog';

const FILTER_TYPES = [MANUAL_SWITCH_TYPE, ...LOG_TARGET_TYPES] as const;

export function setLogFilters({ actor, type }: LogFilters): void {
  router.setParams({ actor: actor ?? undefined, type: type ?? undefined });
}

/** The filters are URL parameters, so they survive a reload. An unknown type is no filter. */
export function useLogFilters(): LogFilters {
  const { actor, type } = useLocalSearchParams();
  return {
    actor: typeof actor === 'string' && actor !== '' ? actor : null,
    type: FILTER_TYPES.find((filterType) => filterType === type) ?? null,
  };
}

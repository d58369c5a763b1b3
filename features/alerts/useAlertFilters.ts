import { router, useLocalSearchParams } from 'expo-router';

import type { AlertScope } from '@/domain/alerts/alertGroups';
import { ALERT_KINDS } from '@/domain/alerts/types';
import type { Greenhouse } from '@/domain/greenhouses/types';

export interface AlertFilters extends AlertScope {
  /** Null selects the open and acknowledged alerts. */
  status: 'resolved' | null;
}

export interface AlertFilterState {
  filters: AlertFilters;
  updateFilters: (changes: Partial<AlertFilters>) => void;
}

function updateFilters(changes: Partial<AlertFilters>): void {
  const entries = Object.entries(changes).map(([name, value]) => [name, value ?? undefined]);
  router.setParams(Object.fromEntries(entries));
}

/** The filters are URL parameters, so they survive a reload. An unknown value is no filter. */
export function useAlertFilters(greenhouses: Greenhouse[]): AlertFilterState {
  const parameters = useLocalSearchParams();
  return {
    filters: {
      status: parameters.status === 'resolved' ? 'resolved' : null,
      greenhouseId: greenhouses.find(({ id }) => id === parameters.greenhouseId)?.id ?? null,
      kind: ALERT_KINDS.find((kind) => kind === parameters.kind) ?? null,
    },
    updateFilters,
  };
}

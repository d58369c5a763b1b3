import { useMemo } from 'react';

import type { Greenhouse } from '@/domain/greenhouses/types';
import { calculateDailyLight, type DailyLight } from '@/domain/history/dailyLight';
import type { RangeSelection } from '@/domain/history/ranges';
import { MINUTE_MS } from '@/domain/time';
import type { QueryState } from '@/hooks/queries/queryState';
import { useDeviceHistory, useHistoryPlan } from '@/hooks/useHistory';
import { useNow } from '@/hooks/useNow';
import { formatNumber, MISSING_VALUE } from '@/i18n/numberFormat';

export const DLI_UNIT = 'mol/m²';

export function formatDli(dliMolM2: number | null): string {
  return dliMolM2 === null ? MISSING_VALUE : formatNumber(dliMolM2, 1);
}

/** The daily light integral of each local day in `selection`, with today last. */
export function useDailyLight(
  greenhouse: Greenhouse,
  deviceId: string | null,
  selection: RangeSelection,
): QueryState<DailyLight[]> {
  const { timezone } = greenhouse;
  const now = useNow(MINUTE_MS);
  const state = useDeviceHistory(greenhouse, deviceId, useHistoryPlan(selection, timezone, now));
  return useMemo(() => {
    if (state.status !== 'ready') return state;
    return { status: 'ready', data: calculateDailyLight(state.data, timezone, now) };
  }, [state, timezone, now]);
}

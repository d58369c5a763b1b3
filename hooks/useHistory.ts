import { useMemo } from 'react';

import type { Greenhouse } from '@/domain/greenhouses/types';
import type { HistoryData, HistoryDocuments } from '@/domain/history/historyData';
import { decodeDeviceHistory } from '@/domain/history/historyDevices';
import { planHistory, type HistoryPlan } from '@/domain/history/plan';
import { resolveRange, type RangeSelection } from '@/domain/history/ranges';
import type { DeviceScope } from '@/domain/readings/types';
import type { EpochMs } from '@/domain/time';
import { buildHistoryQueries } from '@/firebase/history';

import { combineQueryStates, type QueryState } from './queries/queryState';
import { useLiveQuery } from './useLiveQuery';

/** `selection` must keep its identity between renders. */
export function useHistoryPlan(
  selection: RangeSelection,
  timezone: string,
  now: EpochMs,
): HistoryPlan {
  return useMemo(
    () => planHistory(resolveRange(selection, timezone, now), now),
    [selection, timezone, now],
  );
}

/** Listens to the documents that `plan` selects for each device. They hold every metric. */
export function useHistoryDocuments(
  scopes: readonly DeviceScope[],
  plan: HistoryPlan,
): QueryState<HistoryDocuments> {
  const queries = scopes.map((scope) => buildHistoryQueries(scope, plan));
  const days = useLiveQuery(queries.map((query) => query.days));
  const markedDays = useLiveQuery(queries.flatMap((query) => query.markedDays ?? []));
  const months = useLiveQuery(queries.flatMap((query) => query.months ?? []));

  return useMemo(() => {
    const state = combineQueryStates({ days, markedDays, months });
    if (state.status !== 'ready') return state;
    const allDays = [...state.data.days, ...state.data.markedDays];
    return { status: 'ready', data: { days: allDays, months: state.data.months } };
  }, [days, markedDays, months]);
}

/** One device's live history. It is empty when `deviceId` is null. */
export function useDeviceHistory(
  { orgId, id: greenhouseId, timezone }: Greenhouse,
  deviceId: string | null,
  plan: HistoryPlan,
): QueryState<HistoryData> {
  const scopes = deviceId === null ? [] : [{ orgId, greenhouseId, deviceId }];
  const state = useHistoryDocuments(scopes, plan);
  return useMemo(() => {
    if (state.status !== 'ready') return state;
    return { status: 'ready', data: decodeDeviceHistory(plan, state.data, deviceId, timezone) };
  }, [state, plan, deviceId, timezone]);
}

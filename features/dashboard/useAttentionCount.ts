import { getGreenhouseStatus, needsAttention } from '@/domain/greenhouses/greenhouseStatus';
import { groupBy } from '@/domain/groupBy';
import { combineQueryStates, type QueryState } from '@/hooks/queries/queryState';
import {
  useDevices,
  useGreenhouses,
  useThresholds,
  useUnresolvedAlerts,
} from '@/hooks/useGreenhouseData';
import { useNow } from '@/hooks/useNow';

function getGreenhouseId(document: { greenhouseId: string }): string {
  return document.greenhouseId;
}

/** The number of greenhouses that need attention. It is ready when the data of every card is. */
export function useAttentionCount(): QueryState<number> {
  const now = useNow();
  const state = combineQueryStates({
    greenhouses: useGreenhouses(),
    devices: useDevices(),
    thresholds: useThresholds(),
    alerts: useUnresolvedAlerts(),
  });
  if (state.status !== 'ready') return state;

  const devicesByGreenhouse = groupBy(state.data.devices, getGreenhouseId);
  const thresholdsByGreenhouse = groupBy(state.data.thresholds, getGreenhouseId);
  const alertsByGreenhouse = groupBy(state.data.alerts, getGreenhouseId);
  const statuses = state.data.greenhouses.map((greenhouse) => {
    const devices = devicesByGreenhouse.get(greenhouse.id) ?? [];
    const thresholds = thresholdsByGreenhouse.get(greenhouse.id) ?? [];
    const unresolvedAlerts = alertsByGreenhouse.get(greenhouse.id) ?? [];
    return getGreenhouseStatus({ greenhouse, devices, thresholds, unresolvedAlerts }, now);
  });
  return { status: 'ready', data: statuses.filter(needsAttention).length };
}

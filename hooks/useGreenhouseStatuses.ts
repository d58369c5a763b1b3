import { getGreenhouseStatus, type GreenhouseStatus } from '@/domain/greenhouses/greenhouseStatus';
import { groupBy } from '@/domain/groupBy';

import { combineQueryStates, type QueryState } from './queries/queryState';
import {
  useDevices,
  useGreenhouses,
  useThresholds,
  useUnresolvedAlerts,
} from './useGreenhouseData';
import { useNow } from './useNow';

function getGreenhouseId(document: { greenhouseId: string }): string {
  return document.greenhouseId;
}

/** The status of each greenhouse that the member may see, by its ID. */
export function useGreenhouseStatuses(): QueryState<Map<string, GreenhouseStatus>> {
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
  const statuses = new Map<string, GreenhouseStatus>();
  for (const greenhouse of state.data.greenhouses) {
    const devices = devicesByGreenhouse.get(greenhouse.id) ?? [];
    const thresholds = thresholdsByGreenhouse.get(greenhouse.id) ?? [];
    const unresolvedAlerts = alertsByGreenhouse.get(greenhouse.id) ?? [];
    const input = { greenhouse, devices, thresholds, unresolvedAlerts };
    statuses.set(greenhouse.id, getGreenhouseStatus(input, now));
  }
  return { status: 'ready', data: statuses };
}

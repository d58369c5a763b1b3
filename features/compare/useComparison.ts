import { useCallback, useMemo } from 'react';

import type { Device } from '@/domain/devices/types';
import type { Greenhouse } from '@/domain/greenhouses/types';
import {
  decodeDeviceHistory,
  findHistoryDevice,
  listHistoryDevices,
  listHistoryScopes,
} from '@/domain/history/historyDevices';
import type { HistoryPlan } from '@/domain/history/plan';
import { buildSeries, type Series } from '@/domain/history/series';
import { calculateStatistics, type Statistics } from '@/domain/history/statistics';
import type { MetricKey } from '@/domain/metrics';
import { sortByCreationTime } from '@/domain/sortByCreationTime';
import type { EpochMs } from '@/domain/time';
import { buildDeviceQueries } from '@/firebase/devices';
import { combineQueryStates, getQueryData, type QueryState } from '@/hooks/queries/queryState';
import { useHistoryDocuments } from '@/hooks/useHistory';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useMembership } from '@/hooks/useSession';

export interface ComparedGreenhouse {
  greenhouse: Greenhouse;
  /** The devices that have values of the metric. */
  devices: Device[];
  /** The charted one of `devices`. */
  deviceId: string | null;
  series: Series;
  /** Null when the range has no value. */
  statistics: Statistics | null;
}

interface ComparisonInput {
  /** Both lists must keep their identity between renders. */
  greenhouses: readonly Greenhouse[];
  preferredDeviceIds: readonly string[];
  metric: MetricKey;
  plan: HistoryPlan;
  now: EpochMs;
}

function filterByGreenhouse(devices: readonly Device[], { id }: Greenhouse): Device[] {
  return devices.filter(({ greenhouseId }) => greenhouseId === id);
}

/** A reading in a greenhouse that is not compared changes nothing in the result. */
function useComparedDevices(greenhouses: readonly Greenhouse[]): QueryState<Device[]> {
  const selectDevices = useCallback(
    (devices: Device[]) =>
      sortByCreationTime(
        greenhouses.flatMap((greenhouse) => filterByGreenhouse(devices, greenhouse)),
      ),
    [greenhouses],
  );
  return useLiveQuery(buildDeviceQueries(useMembership()), selectDevices);
}

export function useComparison({
  greenhouses,
  preferredDeviceIds,
  metric,
  plan,
  now,
}: ComparisonInput): QueryState<ComparedGreenhouse[]> {
  const devicesState = useComparedDevices(greenhouses);
  const scopes = greenhouses.flatMap((greenhouse) => {
    const devices = filterByGreenhouse(getQueryData(devicesState) ?? [], greenhouse);
    return listHistoryScopes(devices, preferredDeviceIds, now);
  });
  const documentsState = useHistoryDocuments(scopes, plan);

  return useMemo(() => {
    const state = combineQueryStates({ devices: devicesState, documents: documentsState });
    if (state.status !== 'ready') return state;

    const data = greenhouses.map((greenhouse) => {
      const devices = listHistoryDevices(
        filterByGreenhouse(state.data.devices, greenhouse),
        metric,
      );
      const deviceId = findHistoryDevice(devices, metric, preferredDeviceIds, now)?.id ?? null;
      const history = decodeDeviceHistory(
        plan,
        state.data.documents,
        deviceId,
        greenhouse.timezone,
      );
      const series = buildSeries(history, metric);
      return { greenhouse, devices, deviceId, series, statistics: calculateStatistics(series) };
    });
    return { status: 'ready', data };
  }, [devicesState, documentsState, greenhouses, preferredDeviceIds, metric, plan, now]);
}

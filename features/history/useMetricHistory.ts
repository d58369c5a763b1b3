import { useMemo } from 'react';

import type { ChartData } from '@/components/charts/chartLayout';
import { getLimitPeriods } from '@/domain/alerts/limits';
import type { Device } from '@/domain/devices/types';
import type { Greenhouse } from '@/domain/greenhouses/types';
import {
  decodeDeviceHistory,
  findHistoryDevice,
  listHistoryScopes,
} from '@/domain/history/historyDevices';
import type { HistoryPlan } from '@/domain/history/plan';
import { buildSeries, listGaps } from '@/domain/history/series';
import {
  calculateStatistics,
  calculateTimeInRange,
  type Statistics,
  type TimeInRange,
} from '@/domain/history/statistics';
import type { MetricKey } from '@/domain/metrics';
import type { EpochMs, TimeRange } from '@/domain/time';
import { combineQueryStates, getQueryData, type QueryState } from '@/hooks/queries/queryState';
import { useDevicesIncludingRemoved, useThresholds } from '@/hooks/useGreenhouseData';
import { useHistoryDocuments } from '@/hooks/useHistory';

interface MetricHistoryInput {
  greenhouse: Greenhouse;
  metric: MetricKey;
  preferredDeviceIds: readonly string[];
  plan: HistoryPlan;
  now: EpochMs;
}

interface MetricHistory {
  chartData: ChartData;
  statistics: Statistics;
  timeInRange: TimeInRange | null;
  gaps: TimeRange[];
}

interface MetricHistoryResult {
  /** The greenhouse's devices, removed ones included. */
  devices: Device[];
  /** The charted device. Null when none has reported the metric. */
  deviceId: string | null;
  /** `data` is null when the range has no value. */
  state: QueryState<MetricHistory | null>;
}

export function useMetricHistory({
  greenhouse,
  metric,
  preferredDeviceIds,
  plan,
  now,
}: MetricHistoryInput): MetricHistoryResult {
  const { timezone } = greenhouse;
  const devicesState = useDevicesIncludingRemoved(greenhouse.id);
  const thresholdsState = useThresholds(greenhouse.id);
  const devices = getQueryData(devicesState) ?? [];
  const deviceId = findHistoryDevice(devices, metric, preferredDeviceIds, now)?.id ?? null;
  const threshold = getQueryData(thresholdsState)?.find((other) => other.metric === metric);
  const documentsState = useHistoryDocuments(
    listHistoryScopes(devices, preferredDeviceIds, now),
    plan,
  );
  const documents = getQueryData(documentsState);

  const historyData = useMemo(
    () => documents && decodeDeviceHistory(plan, documents, deviceId, timezone),
    [plan, documents, deviceId, timezone],
  );
  const history = useMemo((): MetricHistory | null => {
    const series = historyData && buildSeries(historyData, metric);
    const statistics = series && calculateStatistics(series);
    if (series === null || statistics === null) return null;

    const { range, resolution } = series;
    const limitPeriods = getLimitPeriods(threshold, greenhouse, range);
    return {
      chartData: { metric, range, resolution, timezone, seriesList: [series], limitPeriods },
      statistics,
      timeInRange: calculateTimeInRange(series, limitPeriods),
      gaps: listGaps(series),
    };
  }, [historyData, metric, threshold, greenhouse, timezone]);

  const state = combineQueryStates({ devicesState, thresholdsState, documentsState });
  return {
    devices,
    deviceId,
    state: state.status === 'ready' ? { status: 'ready', data: history } : state,
  };
}

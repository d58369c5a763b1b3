import { getEffectiveLimits, type GreenhouseClock } from '../alerts/limits';
import { getMetricStatus, type MetricStatus } from '../alerts/metricStatus';
import type { Limits, ThresholdSettings } from '../alerts/types';
import { getMetricTileState, type TileFault } from '../devices/metricSources';
import type { Device } from '../devices/types';
import { isSensorMetric, METRIC_KEYS, type MetricKey } from '../metrics';
import type { EpochMs } from '../time';

/** The six sensor metrics, in display order. */
export const TILE_METRICS = METRIC_KEYS.filter(isSensorMetric);

export type MetricCondition = { metric: MetricKey } & (
  | { kind: 'noSensor'; deviceId: null; value: null }
  | { kind: 'stale'; deviceId: string; value: number | null; ageMs: number }
  | { kind: 'fault'; deviceId: string; value: null; fault: TileFault }
  | { kind: 'live'; deviceId: string; value: number; limits: Limits; status: MetricStatus }
);

/** `devices` and `thresholds` are those of `greenhouse`. */
export interface MetricConditionInput {
  greenhouse: GreenhouseClock;
  devices: readonly Device[];
  thresholds: readonly ThresholdSettings[];
}

export function getMetricCondition(
  { greenhouse, devices, thresholds }: MetricConditionInput,
  metric: MetricKey,
  now: EpochMs,
): MetricCondition {
  const tile = getMetricTileState(devices, metric, now);
  if (tile.kind === 'noSensor') return { metric, kind: 'noSensor', deviceId: null, value: null };

  const source = { metric, deviceId: tile.device.id };
  if (tile.isStale) {
    const value = tile.kind === 'value' ? tile.value : null;
    return { ...source, kind: 'stale', value, ageMs: now - tile.ts };
  }
  if (tile.kind === 'fault') return { ...source, kind: 'fault', value: null, fault: tile.fault };

  const threshold = thresholds.find((candidate) => candidate.metric === metric);
  const limits = getEffectiveLimits(threshold, greenhouse, tile.ts);
  const status = getMetricStatus(metric, tile.value, limits);
  return { ...source, kind: 'live', value: tile.value, limits, status };
}

export function listMetricConditions(input: MetricConditionInput, now: EpochMs): MetricCondition[] {
  return TILE_METRICS.map((metric) => getMetricCondition(input, metric, now));
}

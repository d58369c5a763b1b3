import type { Alert } from '../alerts/types';
import type { EpochMs } from '../time';
import { getGreenhouseFreshness } from './freshness';
import { listMetricConditions, type MetricConditionInput } from './metricConditions';

export type GreenhouseStatus =
  | 'noDevices'
  | 'noReadings'
  | 'stale'
  | 'openAlert'
  | 'outOfRange'
  | 'sensorFault'
  | 'acknowledgedAlert'
  | 'nearLimit'
  | 'inRange'
  | 'noLimits';

const NORMAL_STATUSES: GreenhouseStatus[] = ['nearLimit', 'inRange', 'noLimits'];

interface GreenhouseStatusInput extends MetricConditionInput {
  unresolvedAlerts: readonly Alert[];
}

/** Returns the most urgent status that applies. */
export function getGreenhouseStatus(input: GreenhouseStatusInput, now: EpochMs): GreenhouseStatus {
  const freshness = getGreenhouseFreshness(input.devices, now);
  if (freshness.status !== 'fresh') return freshness.status;
  if (input.unresolvedAlerts.some(({ status }) => status === 'open')) return 'openAlert';

  const levels = listMetricConditions(input, now).map((condition) =>
    condition.kind === 'live' ? condition.status.level : condition.kind,
  );
  if (levels.includes('red')) return 'outOfRange';
  if (levels.includes('fault') || levels.includes('stale')) return 'sensorFault';
  if (input.unresolvedAlerts.length > 0) return 'acknowledgedAlert';
  if (levels.includes('amber')) return 'nearLimit';
  return levels.includes('green') ? 'inRange' : 'noLimits';
}

export function needsAttention(status: GreenhouseStatus): boolean {
  return !NORMAL_STATUSES.includes(status);
}

import { hasSensorFault } from '../devices/deviceStatus';
import type { Device } from '../devices/types';
import { getMetricValue, METRIC_KEYS, SENSOR_METRIC_KEYS, type MetricKey } from '../metrics';
import type { Reading } from '../readings/types';
import { MINUTE_MS } from '../time';
import { getAlertKey } from './alertCause';
import { getEffectiveLimits, getViolatedLimit, type GreenhouseClock } from './limits';
import type {
  AlertCause,
  AlertKey,
  DeviceAlertState,
  LimitBound,
  LimitViolation,
  ThresholdCause,
  ThresholdSettings,
} from './types';

interface AlertInput {
  greenhouse: GreenhouseClock;
  thresholds: ThresholdSettings[];
  device: Device;
}

export interface AlertChanges {
  causesToOpen: AlertCause[];
  keysToResolve: AlertKey[];
  violations: DeviceAlertState['violations'];
}

interface MetricEvaluation {
  /** The bounds for which no alert may stay unresolved. */
  clearedBounds: LimitBound[];
  violation?: LimitViolation;
  /** Set once the violation has lasted for the threshold's delay. */
  cause?: ThresholdCause;
}

const LIMIT_BOUNDS: LimitBound[] = ['low', 'high'];

function hasBound(threshold: ThresholdSettings, bound: LimitBound): boolean {
  const field = bound === 'low' ? 'min' : 'max';
  return (threshold[field] ?? threshold.nightLimits?.[field] ?? null) !== null;
}

function evaluateMetric(
  metric: MetricKey,
  { greenhouse, thresholds, device }: AlertInput,
  reading: Reading | null,
): MetricEvaluation {
  const threshold = thresholds.find((candidate) => candidate.metric === metric);
  if (!threshold?.enabled) return { clearedBounds: LIMIT_BOUNDS };

  const previousViolation = device.violations[metric];
  const value = reading && getMetricValue(reading, metric);
  if (reading === null || value === null) {
    const removedBounds = LIMIT_BOUNDS.filter((bound) => !hasBound(threshold, bound));
    const isStillBounded = previousViolation && hasBound(threshold, previousViolation.bound);
    return {
      clearedBounds: removedBounds,
      violation: isStillBounded ? previousViolation : undefined,
    };
  }

  const limits = getEffectiveLimits(threshold, greenhouse, reading.ts);
  const violatedLimit = getViolatedLimit(value, limits);
  if (violatedLimit === null) return { clearedBounds: LIMIT_BOUNDS };

  const { bound, limit } = violatedLimit;
  const startedAt = previousViolation?.bound === bound ? previousViolation.startedAt : reading.ts;
  const { delayMin } = threshold;
  const isDelayElapsed = !delayMin || reading.ts - startedAt >= delayMin * MINUTE_MS;
  return {
    clearedBounds: LIMIT_BOUNDS.filter((otherBound) => otherBound !== bound),
    violation: { bound, startedAt },
    cause: isDelayElapsed ? { kind: 'threshold', bound, metric, value, limit } : undefined,
  };
}

/** Drops each cause that already has an unresolved alert, and each key that has none. */
function omitUnchangedAlerts(changes: AlertChanges, { unresolvedAlertIds }: Device): AlertChanges {
  const isUnresolved = (key: AlertKey): boolean => unresolvedAlertIds[key] !== undefined;
  return {
    causesToOpen: changes.causesToOpen.filter((cause) => !isUnresolved(getAlertKey(cause))),
    keysToResolve: changes.keysToResolve.filter(isUnresolved),
    violations: changes.violations,
  };
}

/** With a null `reading`, only alerts of a disabled threshold or a removed bound change. */
export function evaluateThresholds(input: AlertInput, reading: Reading | null): AlertChanges {
  const changes: AlertChanges = { causesToOpen: [], keysToResolve: [], violations: {} };
  for (const metric of METRIC_KEYS) {
    const { clearedBounds, violation, cause } = evaluateMetric(metric, input, reading);
    for (const bound of clearedBounds) changes.keysToResolve.push(`${bound}_${metric}`);
    if (violation) changes.violations[metric] = violation;
    if (cause) changes.causesToOpen.push(cause);
  }
  return omitUnchangedAlerts(changes, input.device);
}

/** `reading` is fresh, and `input.device` has it applied. */
export function evaluateAlerts(input: AlertInput, reading: Reading): AlertChanges {
  const changes = evaluateThresholds(input, reading);
  changes.keysToResolve.push('offline');
  for (const metric of SENSOR_METRIC_KEYS) {
    if (reading[metric] !== null) {
      changes.keysToResolve.push(`sensorFault_${metric}`);
    } else if (hasSensorFault(input.device, metric)) {
      changes.causesToOpen.push({ kind: 'sensorFault', bound: 'sensorFault', metric, value: null });
    }
  }
  return omitUnchangedAlerts(changes, input.device);
}

import {
  getDeviceStatus,
  hasFreshReading,
  hasSensorFault,
  isMetricReported,
} from '../../devices/deviceStatus';
import { findDefaultSourceDevice } from '../../devices/metricSources';
import type { Device } from '../../devices/types';
import { getMetricValue, type MetricKey } from '../../metrics';
import type { EpochMs } from '../../time';
import type { SourceSample } from '../evaluation/evaluationInput';
import type { Rule, RuleMetadata, RuleSettings } from './types';

/** Null for a schedule, and for a sensor rule whose metric no device reports. */
export function getSourceDeviceId(rule: Rule): string | null {
  if (rule.kind === 'schedule') return null;
  return rule.sourceDeviceId ?? rule.defaultSource?.deviceId ?? null;
}

/** Builds a Rule document whose default source is resolved among `devices`. */
export function createRule(
  settings: RuleSettings,
  metadata: RuleMetadata,
  devices: readonly Device[],
): Rule {
  const { id, orgId, greenhouseId, createdAt, lastFiredAt } = metadata;
  const rule = { ...settings, id, orgId, greenhouseId, createdAt, lastFiredAt };
  if (rule.kind === 'schedule') return rule;
  const device = findDefaultSourceDevice(devices, rule.metric);
  return { ...rule, defaultSource: device && { deviceId: device.id, createdAt: device.createdAt } };
}

/** Returns `rule` itself unless `device` has become its default source by reporting the metric. */
export function updateDefaultSource(rule: Rule, device: Device): Rule {
  if (rule.kind === 'schedule' || !isMetricReported(device, rule.metric)) return rule;
  if (rule.defaultSource !== null && rule.defaultSource.createdAt <= device.createdAt) return rule;
  return { ...rule, defaultSource: { deviceId: device.id, createdAt: device.createdAt } };
}

function getSourceSample(device: Device, metric: MetricKey, now: EpochMs): SourceSample {
  if (getDeviceStatus(device, now) !== 'online') return { status: 'sourceOffline' };
  if (hasSensorFault(device, metric)) return { status: 'sensorFault' };
  const reading = hasFreshReading(device, now) ? device.latestReading : null;
  return { status: 'online', value: reading && getMetricValue(reading, metric) };
}

/** A sample, keyed by rule ID, for each rule whose source is among `devices`. */
export function getSourceSamples(
  rules: readonly Rule[],
  devices: readonly Device[],
  now: EpochMs,
): Record<string, SourceSample> {
  const samples: Record<string, SourceSample> = {};
  for (const rule of rules) {
    const device = devices.find(({ id }) => id === getSourceDeviceId(rule));
    if (rule.kind === 'sensor' && device) {
      samples[rule.id] = getSourceSample(device, rule.metric, now);
    }
  }
  return samples;
}

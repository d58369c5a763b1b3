import { METRICS, type MetricKey } from '../metrics';
import { MINUTE_MS, type EpochMs } from '../time';
import type { Device, DeviceStatus } from './types';

export const READING_INTERVAL_MS = 3 * MINUTE_MS;
export const OFFLINE_TIMEOUT_MS = 9 * MINUTE_MS;
export const SENSOR_FAULT_READING_COUNT = 3;

/** Derives `offline` from `offlineAt`, so the result does not wait for the every-minute job. */
export function getDeviceStatus(device: Device, now: EpochMs): DeviceStatus {
  const isOverdue = device.offlineAt !== null && now >= device.offlineAt;
  return device.status === 'online' && isOverdue ? 'offline' : device.status;
}

/** An offline phone receives no updates, so a past `offlineAt` gives `unknown`, not `offline`. */
export function getObservedDeviceStatus(
  device: Device,
  now: EpochMs,
  isPhoneOnline: boolean,
): DeviceStatus | 'unknown' {
  const status = getDeviceStatus(device, now);
  return isPhoneOnline || status === device.status ? status : 'unknown';
}

export function isFreshTimestamp(ts: EpochMs, now: EpochMs): boolean {
  return now - ts <= OFFLINE_TIMEOUT_MS;
}

export function hasFreshReading(device: Device, now: EpochMs): boolean {
  return (
    getDeviceStatus(device, now) === 'online' &&
    device.latestReading !== null &&
    isFreshTimestamp(device.latestReading.ts, now)
  );
}

export function isMetricReported(device: Device, metric: MetricKey): boolean {
  return METRICS[metric].inputMetrics.every((input) => device.reportedMetrics.includes(input));
}

/** True when a metric that was valid has been null in the last three readings. */
export function hasSensorFault(device: Device, metric: MetricKey): boolean {
  return (
    isMetricReported(device, metric) &&
    METRICS[metric].inputMetrics.some(
      (input) => (device.metricFaults[input]?.consecutiveCount ?? 0) >= SENSOR_FAULT_READING_COUNT,
    )
  );
}

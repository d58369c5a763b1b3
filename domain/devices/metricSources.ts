import { getMetricValue, METRICS, type MetricKey, type SensorMetricKey } from '../metrics';
import type { EpochMs } from '../time';
import { getDeviceStatus, hasFreshReading, isMetricReported } from './deviceStatus';
import type { Device, MetricFault } from './types';

interface TileSource {
  device: Device;
  ts: EpochMs;
  /** The device is offline or its reading is over 9 minutes old, so the tile is grey. */
  isStale: boolean;
}

/** `metric` is the faulty input, which differs from the tile's metric when that is derived. */
export type TileFault = Pick<MetricFault, 'reason' | 'receivedValue'> & { metric: SensorMetricKey };

type MetricTileState =
  | { kind: 'noSensor' }
  | ({ kind: 'value'; value: number } & TileSource)
  | ({ kind: 'fault'; fault: TileFault } & TileSource);

/** The devices that have not been removed, earliest-added first. */
export function listActiveDevices(devices: readonly Device[]): Device[] {
  return devices
    .filter((device) => device.removedAt === null)
    .sort((first, second) => first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1));
}

export function listReportingDevices(devices: readonly Device[], metric: MetricKey): Device[] {
  return listActiveDevices(devices).filter((device) => isMetricReported(device, metric));
}

/** The source of a rule whose `sourceDeviceId` is null, whether or not it is online. */
export function findDefaultSourceDevice(
  devices: readonly Device[],
  metric: MetricKey,
): Device | null {
  return listReportingDevices(devices, metric)[0] ?? null;
}

function findInputFault(device: Device, metric: MetricKey): TileFault | null {
  for (const inputMetric of METRICS[metric].inputMetrics) {
    const fault = device.metricFaults[inputMetric];
    if (fault) {
      return { metric: inputMetric, reason: fault.reason, receivedValue: fault.receivedValue };
    }
  }
  return null;
}

/** A device that has only ever sent bad values is shown, with its fault, if no other reports the metric. */
function listTileCandidates(devices: readonly Device[], metric: MetricKey): Device[] {
  const reportingDevices = listReportingDevices(devices, metric);
  if (reportingDevices.length > 0) return reportingDevices;
  return listActiveDevices(devices).filter((device) =>
    METRICS[metric].inputMetrics.every(
      (input) => isMetricReported(device, input) || input in device.metricFaults,
    ),
  );
}

/** The earliest-added online device that reports `metric` or, with none online, the last seen. */
export function findTileDevice(
  devices: readonly Device[],
  metric: MetricKey,
  now: EpochMs,
): Device | null {
  const candidates = listTileCandidates(devices, metric);
  return (
    candidates.find((device) => getDeviceStatus(device, now) === 'online') ??
    candidates.sort((first, second) => (second.lastSeenAt ?? 0) - (first.lastSeenAt ?? 0))[0] ??
    null
  );
}

/** `devices` are those of one greenhouse. */
export function getMetricTileState(
  devices: readonly Device[],
  metric: MetricKey,
  now: EpochMs,
): MetricTileState {
  const device = findTileDevice(devices, metric, now);
  if (!device?.latestReading) return { kind: 'noSensor' };

  const source = { device, ts: device.latestReading.ts, isStale: !hasFreshReading(device, now) };
  const value = getMetricValue(device.latestReading, metric);
  if (value !== null) return { kind: 'value', value, ...source };

  const fault = findInputFault(device, metric);
  return fault === null ? { kind: 'noSensor' } : { kind: 'fault', fault, ...source };
}

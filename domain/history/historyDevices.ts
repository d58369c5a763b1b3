import { isMetricReported } from '../devices/deviceStatus';
import { findTileDevice } from '../devices/metricSources';
import type { Device } from '../devices/types';
import { METRIC_KEYS, type MetricKey } from '../metrics';
import type { DeviceScope } from '../readings/types';
import type { EpochMs } from '../time';
import { decodeHistory, type HistoryData, type HistoryDocuments } from './historyData';
import type { HistoryPlan } from './plan';

/** The devices that have values of `metric`. A removed device keeps its history. */
export function listHistoryDevices(devices: readonly Device[], metric: MetricKey): Device[] {
  return devices.filter((device) => isMetricReported(device, metric));
}

/**
 * The device to chart among one greenhouse's `devices`, which are in creation order: a preferred
 * one, else the one on the metric's tile, else the newest removed one.
 */
export function findHistoryDevice(
  devices: readonly Device[],
  metric: MetricKey,
  preferredDeviceIds: readonly string[],
  now: EpochMs,
): Device | null {
  const candidates = listHistoryDevices(devices, metric);
  return (
    candidates.find(({ id }) => preferredDeviceIds.includes(id)) ??
    findTileDevice(candidates, metric, now) ??
    candidates.at(-1) ??
    null
  );
}

/** The charted device of every metric. With all of them loaded, a change of metric needs no read. */
export function listHistoryScopes(
  devices: readonly Device[],
  preferredDeviceIds: readonly string[],
  now: EpochMs,
): DeviceScope[] {
  const chartedDevices = METRIC_KEYS.map((metric) =>
    findHistoryDevice(devices, metric, preferredDeviceIds, now),
  );
  return devices
    .filter((device) => chartedDevices.includes(device))
    .map(({ orgId, greenhouseId, id }) => ({ orgId, greenhouseId, deviceId: id }));
}

/** Decodes the documents of `deviceId` and ignores those of other devices. */
export function decodeDeviceHistory(
  plan: HistoryPlan,
  documents: HistoryDocuments,
  deviceId: string | null,
  timezone: string,
): HistoryData {
  const days = documents.days.filter((day) => day.deviceId === deviceId);
  const months = documents.months.filter((month) => month.deviceId === deviceId);
  return decodeHistory(plan, { days, months }, timezone);
}

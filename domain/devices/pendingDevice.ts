import { INITIAL_DEVICE_ALERT_STATE } from '../alerts/types';
import { INITIAL_DEVICE_CONTROL_STATE } from '../control/types';
import type { EpochMs } from '../time';
import { PAIRING_TIMEOUT_MS } from './pairing';
import type { Device } from './types';

export function createPendingDevice(
  identity: Pick<Device, 'id' | 'orgId' | 'greenhouseId' | 'name'>,
  now: EpochMs,
): Device {
  return {
    ...identity,
    ...INITIAL_DEVICE_ALERT_STATE,
    ...INITIAL_DEVICE_CONTROL_STATE,
    status: 'pending',
    ssid: null,
    rssi: null,
    createdAt: now,
    lastSeenAt: null,
    offlineAt: null,
    latestReading: null,
    reportedMetrics: [],
    metricFaults: {},
    calibrations: {},
    clockWarning: null,
    unsetClockTime: null,
    pairingExpiresAt: now + PAIRING_TIMEOUT_MS,
    removedAt: null,
  };
}

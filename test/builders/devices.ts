import { OFFLINE_TIMEOUT_MS } from '@/domain/devices/deviceStatus';
import { createPendingDevice } from '@/domain/devices/pendingDevice';
import type { Device, MetricFault } from '@/domain/devices/types';
import { SENSOR_METRIC_KEYS, type SensorMetricKey } from '@/domain/metrics';
import type { Reading } from '@/domain/readings/types';

import { GREENHOUSE_ID, NOW, ORG_ID } from './organisation';

export const DEVICE_ID = 'K7M4X9PA';

export function buildReading(overrides: Partial<Reading> = {}): Reading {
  return {
    ts: NOW,
    airTempC: 28.5,
    airHumidityPct: 70,
    soilMoisturePct: 55,
    soilPh: 6.4,
    soilEcMsCm: 1.82,
    lightLux: 52_400,
    ...overrides,
  };
}

export function buildPendingDevice(overrides: Partial<Device> = {}): Device {
  const identity = {
    id: DEVICE_ID,
    orgId: ORG_ID,
    greenhouseId: GREENHOUSE_ID,
    name: 'North controller',
  };
  return { ...createPendingDevice(identity, NOW), ...overrides };
}

export function buildDevice(overrides: Partial<Device> = {}): Device {
  return buildPendingDevice({
    status: 'online',
    ssid: 'Farm-2.4G',
    rssi: -58,
    lastSeenAt: NOW,
    offlineAt: NOW + OFFLINE_TIMEOUT_MS,
    latestReading: buildReading(),
    reportedMetrics: [...SENSOR_METRIC_KEYS],
    pairingExpiresAt: null,
    ...overrides,
  });
}

/** An online device whose latest reading has null for `metric`. */
export function buildDeviceWithFault(
  metric: SensorMetricKey,
  reason: MetricFault['reason'],
  receivedValue: number | null = null,
): Device {
  return buildDevice({
    latestReading: buildReading({ [metric]: null }),
    metricFaults: { [metric]: { reason, receivedValue, consecutiveCount: 1 } },
  });
}

import {
  getThresholdId,
  type Alert,
  type EquipmentFaultCause,
  type OfflineCause,
  type SensorFaultCause,
  type Threshold,
  type ThresholdCause,
} from '@/domain/alerts/types';
import { OFFLINE_TIMEOUT_MS } from '@/domain/devices/deviceStatus';

import { DEVICE_ID } from './devices';
import { GREENHOUSE_ID, NOW, ORG_ID } from './organisation';

/** Air temperature, 18 to 34 °C. */
export function buildThreshold(overrides: Partial<Threshold> = {}): Threshold {
  const { greenhouseId = GREENHOUSE_ID, metric = 'airTempC' } = overrides;
  return {
    id: getThresholdId(greenhouseId, metric),
    orgId: ORG_ID,
    greenhouseId,
    metric,
    min: 18,
    max: 34,
    enabled: true,
    nightLimits: null,
    delayMin: null,
    ...overrides,
  };
}

const COMMON_ALERT_FIELDS = {
  orgId: ORG_ID,
  greenhouseId: GREENHOUSE_ID,
  status: 'open',
  deviceId: DEVICE_ID,
  deviceName: 'North controller',
  openedAt: NOW,
  ackBy: null,
  ackByName: null,
  ackAt: null,
  resolvedAt: null,
} as const;

/** An open threshold alert: 34.6 °C against a maximum of 34 °C. */
export function buildAlert(overrides: Partial<Alert<ThresholdCause>> = {}): Alert<ThresholdCause> {
  return {
    ...COMMON_ALERT_FIELDS,
    id: 'threshold-alert',
    kind: 'threshold',
    bound: 'high',
    metric: 'airTempC',
    value: 34.6,
    limit: 34,
    ...overrides,
  };
}

export function buildOfflineAlert(
  overrides: Partial<Alert<OfflineCause>> = {},
): Alert<OfflineCause> {
  return {
    ...COMMON_ALERT_FIELDS,
    id: 'offline-alert',
    kind: 'offline',
    bound: 'offline',
    metric: null,
    value: null,
    lastReadingAt: NOW - OFFLINE_TIMEOUT_MS,
    isClockWrong: false,
    ...overrides,
  };
}

export function buildSensorFaultAlert(
  overrides: Partial<Alert<SensorFaultCause>> = {},
): Alert<SensorFaultCause> {
  return {
    ...COMMON_ALERT_FIELDS,
    id: 'sensor-fault-alert',
    kind: 'sensorFault',
    bound: 'sensorFault',
    metric: 'soilMoisturePct',
    value: null,
    ...overrides,
  };
}

export function buildEquipmentFaultAlert(
  overrides: Partial<Alert<EquipmentFaultCause>> = {},
): Alert<EquipmentFaultCause> {
  return {
    ...COMMON_ALERT_FIELDS,
    id: 'equipment-fault-alert',
    kind: 'equipmentFault',
    bound: 'equipmentFault',
    metric: null,
    value: null,
    equipmentId: 'drip-pump',
    equipmentName: 'Drip pump',
    failedAction: 'off',
    ...overrides,
  };
}

import type { GreenhouseDocument } from '../documents';
import type { MetricKey } from '../metrics';
import type { EpochMs } from '../time';

export interface Limits {
  min: number | null;
  max: number | null;
}

export interface ThresholdSettings extends Limits {
  metric: MetricKey;
  enabled: boolean;
  /** Replaces `min` and `max` outside the greenhouse's day hours. */
  nightLimits: Limits | null;
  /** How long a value must stay outside the limits before an alert opens. */
  delayMin: number | null;
}

/** Its ID is `{greenhouseId}_{metric}`. */
export interface Threshold extends GreenhouseDocument, ThresholdSettings {}

export const ALERT_KINDS = ['threshold', 'offline', 'sensorFault', 'equipmentFault'] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];
export type AlertBound = 'low' | 'high' | 'offline' | 'sensorFault' | 'equipmentFault';
export type AlertStatus = 'open' | 'acknowledged' | 'resolved';

export interface Alert extends GreenhouseDocument {
  kind: AlertKind;
  bound: AlertBound;
  status: AlertStatus;
  deviceId: string;
  deviceName: string;
  equipmentId: string | null;
  equipmentName: string | null;
  metric: MetricKey | null;
  value: number | null;
  limit: number | null;
  openedAt: EpochMs;
  ackBy: string | null;
  ackByName: string | null;
  ackAt: EpochMs | null;
  resolvedAt: EpochMs | null;
  /** When the push is next attempted. Null once it has been sent or is no longer needed. */
  pushDueAt: EpochMs | null;
}

/** The fields of a Device document that alert evaluation maintains. */
export interface DeviceAlertState {
  /** Since when each metric has been outside its limits, for thresholds with a delay. */
  violations: Partial<Record<MetricKey, { bound: 'low' | 'high'; startedAt: EpochMs }>>;
}

export const INITIAL_DEVICE_ALERT_STATE: DeviceAlertState = { violations: {} };

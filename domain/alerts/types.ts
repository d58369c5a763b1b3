import type { SwitchState } from '../control/types';
import type { GreenhouseDocument } from '../documents';
import type { MetricKey, SensorMetricKey } from '../metrics';
import type { EpochMs } from '../time';

export type LimitBound = 'low' | 'high';

/** A value equal to `min` or `max` is inside the limits. */
export interface Limits {
  min: number | null;
  max: number | null;
}

export interface ThresholdSettings extends Limits {
  metric: MetricKey;
  /** Controls alerts only; tiles and charts show the limits of a disabled threshold too. */
  enabled: boolean;
  /** Replaces both `min` and `max` outside the greenhouse's day hours. */
  nightLimits: Limits | null;
  /** How long a value must stay outside the limits before an alert opens. */
  delayMin: number | null;
}

export interface Threshold extends GreenhouseDocument, ThresholdSettings {}

export function getThresholdId(greenhouseId: string, metric: MetricKey): string {
  return `${greenhouseId}_${metric}`;
}

export const ALERT_KINDS = ['threshold', 'offline', 'sensorFault', 'equipmentFault'] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

type AlertStatus = 'open' | 'acknowledged' | 'resolved';
export const UNRESOLVED_ALERT_STATUSES: AlertStatus[] = ['open', 'acknowledged'];

export interface ThresholdCause {
  kind: 'threshold';
  bound: LimitBound;
  metric: MetricKey;
  /** The value that opened the alert, and the effective limit at that time. */
  value: number;
  limit: number;
}

export interface OfflineCause {
  kind: 'offline';
  bound: 'offline';
  metric: null;
  value: null;
  /** Server time at which the last reading arrived. */
  lastReadingAt: EpochMs;
  /** The device is still sending, but each `ts` is too far from server time to be evaluated. */
  isClockWrong: boolean;
}

export interface SensorFaultCause {
  kind: 'sensorFault';
  bound: 'sensorFault';
  metric: SensorMetricKey;
  value: null;
}

export interface EquipmentFaultCause {
  kind: 'equipmentFault';
  bound: 'equipmentFault';
  metric: null;
  value: null;
  equipmentId: string;
  equipmentName: string;
  /** The action of the latest command that failed or expired. */
  failedAction: SwitchState;
}

export type AlertCause = ThresholdCause | OfflineCause | SensorFaultCause | EquipmentFaultCause;

export type Alert<Cause extends AlertCause = AlertCause> = GreenhouseDocument &
  Cause & {
    status: AlertStatus;
    deviceId: string;
    deviceName: string;
    openedAt: EpochMs;
    ackBy: string | null;
    ackByName: string | null;
    ackAt: EpochMs | null;
    resolvedAt: EpochMs | null;
  };

/** A device has at most one unresolved alert per key. */
export type AlertKey =
  | `${LimitBound}_${MetricKey}`
  | 'offline'
  | `sensorFault_${SensorMetricKey}`
  | `equipmentFault_${string}`;

export interface LimitViolation {
  bound: LimitBound;
  /** The `ts` of the first reading outside the limit. */
  startedAt: EpochMs;
}

/** The fields of a Device document that alert evaluation maintains. */
export interface DeviceAlertState {
  violations: Partial<Record<MetricKey, LimitViolation>>;
  /**
   * The device's unresolved alerts, except equipment faults. With them here an ingest reads no
   * alert, and the transaction's lock on the Device document prevents duplicates.
   */
  unresolvedAlertIds: Partial<Record<AlertKey, string>>;
}

export const INITIAL_DEVICE_ALERT_STATE: DeviceAlertState = {
  violations: {},
  unresolvedAlertIds: {},
};

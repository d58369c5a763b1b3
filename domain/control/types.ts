import type { GreenhouseDocument } from '../documents';
import type { MetricKey } from '../metrics';
import type { EpochMs, TimeOfDay } from '../time';

export const EQUIPMENT_KINDS = ['fan', 'pump', 'led'] as const;
export type EquipmentKind = (typeof EQUIPMENT_KINDS)[number];
export type EquipmentMode = 'manual' | 'auto';
export type SwitchState = 'on' | 'off';

export interface EquipmentSettings {
  deviceId: string;
  name: string;
  kind: EquipmentKind;
  channel: number;
}

export interface Equipment extends GreenhouseDocument, EquipmentSettings {
  mode: EquipmentMode;
  state: SwitchState;
  pendingCommandId: string | null;
  createdAt: EpochMs;
}

export interface Command extends GreenhouseDocument {
  equipmentId: string;
  deviceId: string;
  action: SwitchState;
  source: 'user' | 'rule';
  issuedBy: string;
  status: 'queued' | 'sent' | 'done' | 'failed' | 'expired';
  createdAt: EpochMs;
  ackAt: EpochMs | null;
}

export interface SensorRuleSettings {
  kind: 'sensor';
  equipmentId: string;
  enabled: boolean;
  metric: MetricKey;
  operator: 'gt' | 'lt';
  value: number;
  hysteresis: number;
  action: SwitchState;
  durationMin: number | null;
  cooldownMin: number | null;
  activeFrom: TimeOfDay | null;
  activeTo: TimeOfDay | null;
  sourceDeviceId: string | null;
}

export interface ScheduleSettings {
  kind: 'schedule';
  equipmentId: string;
  enabled: boolean;
  activeFrom: TimeOfDay;
  activeTo: TimeOfDay;
  /** ISO weekdays (1 is Monday) on which a run starts. */
  weekdays: number[];
  cycle: { onMin: number; offMin: number } | null;
}

export type RuleSettings = SensorRuleSettings | ScheduleSettings;
export type Rule = GreenhouseDocument &
  RuleSettings & { createdAt: EpochMs; lastFiredAt: EpochMs | null };

/** The fields of a Device document that equipment control maintains. */
export interface DeviceControlState {
  fastPollingUntil: EpochMs | null;
}

export const INITIAL_DEVICE_CONTROL_STATE: DeviceControlState = { fastPollingUntil: null };

/** One equipment's confirmed on-periods of one UTC month, for the run bars under a chart. */
export interface EquipmentRunsDocument extends GreenhouseDocument {
  formatVersion: 1;
  equipmentId: string;
  monthStart: EpochMs;
  rows: string;
}

import type { GreenhouseDocument } from '../../documents';
import type { MetricKey } from '../../metrics';
import type { EpochMs, TimeOfDay } from '../../time';
import type { SwitchState } from '../types';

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
  /** Null means the same as `durationMin`. */
  cooldownMin: number | null;
  activeFrom: TimeOfDay | null;
  activeTo: TimeOfDay | null;
  /** Null means the earliest-added device that reports the metric. */
  sourceDeviceId: string | null;
}

export interface ScheduleSettings {
  kind: 'schedule';
  equipmentId: string;
  enabled: boolean;
  /** Equal times mean 24 hours from `activeFrom`. */
  activeFrom: TimeOfDay;
  activeTo: TimeOfDay;
  /** ISO weekdays (1 is Monday) on which a run starts. */
  weekdays: number[];
  cycle: { onMin: number; offMin: number } | null;
}

export type RuleSettings = SensorRuleSettings | ScheduleSettings;

export interface RuleMetadata extends GreenhouseDocument {
  createdAt: EpochMs;
  lastFiredAt: EpochMs | null;
}

export interface SensorRule extends RuleMetadata, SensorRuleSettings {
  /** What a null `sourceDeviceId` resolves to. Stored so that an ingest reads no other device. */
  defaultSource: { deviceId: string; createdAt: EpochMs } | null;
}

export interface Schedule extends RuleMetadata, ScheduleSettings {}

export type Rule = SensorRule | Schedule;

/** Why a sensor rule has no usable reading. */
export type SourceFault = 'sensorFault' | 'sourceOffline';

/**
 * - `sourceFault`: why the rule stopped holding a pump on.
 * - `hasStoppedEquipment`: an "off" rule found the equipment running, so its timer may restart it.
 * - `isByTimer`: `durationMin` elapsed before a reading passed the release value.
 */
export type RuleState =
  | { status: 'idle'; cooldownEndsAt: EpochMs | null; sourceFault: SourceFault | null }
  | { status: 'triggered'; since: EpochMs; endsAt: EpochMs | null; hasStoppedEquipment: boolean }
  | { status: 'released'; since: EpochMs; cooldownEndsAt: EpochMs | null; isByTimer: boolean };

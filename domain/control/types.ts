import type { GreenhouseDocument } from '../documents';
import type { MetricKey } from '../metrics';
import type { EpochMs, TimeOfDay } from '../time';

export const EQUIPMENT_KINDS = ['fan', 'pump', 'led'] as const;
export type EquipmentKind = (typeof EQUIPMENT_KINDS)[number];
export type EquipmentMode = 'manual' | 'auto';
export type SwitchState = 'on' | 'off';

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

/** Holds a copy of the rule's settings, so it stays readable after an edit or deletion. */
export interface RuleCause {
  kind:
    | 'ruleTriggered'
    | 'ruleReleased'
    | 'ruleTimerEnded'
    | 'activeHoursEnded'
    | 'ruleDisabled'
    | 'ruleRemoved'
    | SourceFault;
  ruleId: string;
  rule: RuleSettings;
}

export interface UserCause {
  kind: 'user';
  userId: string;
  userName: string;
}

/**
 * Why the server switches equipment off without a rule:
 * - `timerEnded`: a timed run reached its end.
 * - `unconfirmedStart`: a delivered "on" got no result, so it may have run.
 * - `noActiveRule`: no rule or schedule holds on a pump that is in auto mode.
 * - `relayMismatch`: the reported relay state differed, and no "on" request still applied.
 */
export interface SafetyCause {
  kind: 'timerEnded' | 'unconfirmedStart' | 'noActiveRule' | 'relayMismatch';
}

export type OriginalCause = UserCause | RuleCause | SafetyCause;

/** `restore` repeats an "on" that the controller lost in a reboot. */
export type SwitchCause = OriginalCause | { kind: 'restore'; originalCause: OriginalCause };

/** What a command tells the controller to do, and why. */
export interface SwitchRequest {
  action: SwitchState;
  cause: SwitchCause;
  /** When the controller stops the run by itself. */
  endsAt: EpochMs | null;
  /** When set, the first delivery moves `endsAt` to this many minutes after that delivery. */
  durationMin: number | null;
  offlineTimeoutSeconds: number | null;
}

export type CommandResult = 'done' | 'failed';

export interface Command extends GreenhouseDocument, SwitchRequest {
  equipmentId: string;
  deviceId: string;
  channel: number;
  /** Orders the commands of one equipment, starting at 1. */
  sequenceNumber: number;
  source: 'user' | 'rule' | 'system';
  /** A user ID or rule ID. Null when `source` is `system`. */
  issuedBy: string | null;
  status: 'queued' | 'sent' | CommandResult | 'expired';
  /** True when the command became `expired` before its timeout, such as by being superseded. */
  isCancelled: boolean;
  /** True when the command repeats an automatic command that failed or expired. */
  isRetry: boolean;
  /** Set when the command replaced pending ones: the `createdAt` of the earliest of them. */
  unansweredSince?: EpochMs;
  createdAt: EpochMs;
  sentAt: EpochMs | null;
  ackAt: EpochMs | null;
}

/** One element of `commands` in the reply to `GET /commands`. */
export interface DeviceCommand {
  id: string;
  channel: number;
  action: SwitchState;
  durationSeconds?: number;
  offlineTimeoutSeconds?: number;
}

export interface CommandPollReply {
  commands: DeviceCommand[];
  pollAfterSeconds: number;
}

export interface EquipmentSettings {
  deviceId: string;
  name: string;
  kind: EquipmentKind;
  channel: number;
}

interface EquipmentControlState {
  mode: EquipmentMode;
  /** Changes only when the controller reports a command as done. */
  state: SwitchState;
  /** Null until the first command is done. */
  stateCause: SwitchCause | null;
  /** When the confirmed run must end. It stays set, in the past, until "off" is done. */
  runEndsAt: EpochMs | null;
  /** The ID of `latestCommand` while that is queued or sent. */
  pendingCommandId: string | null;
  latestCommand: Command | null;
  /** The newest command that is done. */
  confirmedCommand: Command | null;
  /** The actions of delivered commands that got no result. The relay may have followed them. */
  unconfirmedActions: SwitchState[];
  /** Keyed by rule ID. A rule without an entry is idle. */
  ruleStates: Record<string, RuleState>;
  /** When the every-minute job next evaluates the equipment. */
  dueAt: EpochMs | null;
}

export interface Equipment extends GreenhouseDocument, EquipmentSettings, EquipmentControlState {
  createdAt: EpochMs;
  /** When `state` last took effect. Equal to `createdAt` until the first command is done. */
  stateSince: EpochMs;
}

export const INITIAL_EQUIPMENT_CONTROL_STATE: EquipmentControlState = {
  mode: 'auto',
  state: 'off',
  stateCause: null,
  runEndsAt: null,
  pendingCommandId: null,
  latestCommand: null,
  confirmedCommand: null,
  unconfirmedActions: [],
  ruleStates: {},
  dueAt: null,
};

/** The fields of a Device document that equipment control maintains. */
export interface DeviceControlState {
  fastPollingUntil: EpochMs | null;
  equipmentIds: string[];
}

export const INITIAL_DEVICE_CONTROL_STATE: DeviceControlState = {
  fastPollingUntil: null,
  equipmentIds: [],
};

/** One equipment's finished on-periods of one UTC month, for the run bars under a chart. */
export interface EquipmentRunsDocument extends GreenhouseDocument {
  formatVersion: number;
  equipmentId: string;
  monthStart: EpochMs;
  rows: string;
}

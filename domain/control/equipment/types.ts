import type { GreenhouseDocument } from '../../documents';
import type { EpochMs } from '../../time';
import type { Command, SwitchCause } from '../commands/types';
import type { RuleState } from '../rules/types';
import type { SwitchState } from '../types';

export const EQUIPMENT_KINDS = ['fan', 'pump', 'led'] as const;
export type EquipmentKind = (typeof EQUIPMENT_KINDS)[number];
export type EquipmentMode = 'manual' | 'auto';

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

/** One equipment's finished on-periods of one UTC month, for the run bars under a chart. */
export interface EquipmentRunsDocument extends GreenhouseDocument {
  formatVersion: number;
  equipmentId: string;
  monthStart: EpochMs;
  rows: string;
}

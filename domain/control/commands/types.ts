import type { GreenhouseDocument } from '../../documents';
import type { EpochMs } from '../../time';
import type { RuleSettings, SourceFault } from '../rules/types';
import type { SwitchState } from '../types';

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

import type { AlertLogDetails } from '../alerts/contract';
import type { ControlLogDetails } from '../control/contract';
import type { DeviceLogDetails } from '../devices/contract';
import type { OrganisationDocument } from '../documents';
import type { GreenhouseLogDetails } from '../greenhouses/contract';
import type { ReadingLogDetails } from '../readings/contract';
import type { TeamLogDetails } from '../teams/contract';
import type { EpochMs } from '../time';

/** Maps each action to the type of its `detail`. */
export type LogDetails = AlertLogDetails &
  ControlLogDetails &
  DeviceLogDetails &
  GreenhouseLogDetails &
  ReadingLogDetails &
  TeamLogDetails;

export type LogAction = keyof LogDetails;

export type LogEvent = {
  [Action in LogAction]: { action: Action; detail: LogDetails[Action] };
}[LogAction];

export const LOG_TARGET_TYPES = [
  'equipment',
  'rule',
  'threshold',
  'alert',
  'export',
  'greenhouse',
  'device',
  'member',
  'invite',
  'organisation',
] as const;
export type LogTargetType = (typeof LOG_TARGET_TYPES)[number];

/** Names are copied into the entry, so it stays readable after its user or target is deleted. */
export type LogEntry = OrganisationDocument &
  LogEvent & {
    /** Null when the server acted by itself. */
    userId: string | null;
    userName: string | null;
    greenhouseName: string | null;
    targetType: LogTargetType;
    targetId: string;
    targetName: string;
    ts: EpochMs;
  };

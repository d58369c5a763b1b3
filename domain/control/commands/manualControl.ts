import type { Membership } from '../../teams/types';
import { MINUTE_MS, type EpochMs } from '../../time';
import type { Equipment } from '../equipment/types';
import type { SwitchState } from '../types';
import {
  isCommandUnsuccessful,
  issueCommand,
  limitConfirmedRun,
  type EquipmentUpdate,
} from './commands';
import type { Command } from './types';

interface ManualSwitch {
  action: SwitchState;
  durationMin: number | null;
}

/** Issues a command even when `action` equals the state, because it replaces the relay's timer. */
export function switchManually(
  equipment: Equipment,
  { action, durationMin }: ManualSwitch,
  { userId, displayName }: Membership,
  now: EpochMs,
): EquipmentUpdate & { issuedCommand: Command } {
  const cause = { kind: 'user', userId, userName: displayName } as const;
  const endsAt = durationMin === null ? null : now + durationMin * MINUTE_MS;
  return issueCommand(
    { ...equipment, mode: 'manual' },
    { action, cause, endsAt, durationMin, offlineTimeoutSeconds: null, isRetry: false },
    now,
  );
}

/**
 * A user's timer also ends a run that was in progress when its command failed or expired. That
 * command set manual mode, so no rule would end the run.
 */
export function applyUnconfirmedTimer(equipment: Equipment): Equipment {
  const { state, latestCommand: command } = equipment;
  if (state !== 'on' || command?.source !== 'user' || command.endsAt === null) return equipment;
  return isCommandUnsuccessful(command) ? limitConfirmedRun(equipment, command.endsAt) : equipment;
}

import type { Membership } from '../teams/types';
import { MINUTE_MS, type EpochMs } from '../time';
import { issueCommand, type EquipmentUpdate } from './commands';
import type { Command, Equipment, SwitchState } from './types';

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

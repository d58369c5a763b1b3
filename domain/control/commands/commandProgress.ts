import type { EpochMs } from '../../time';
import type { Equipment } from '../equipment/types';
import type { SwitchState } from '../types';
import { getCommandExpiryTime } from './commands';

export type CommandProgress =
  | { status: 'idle' }
  | { status: 'queued' | 'sent' | 'failed' | 'noResponse'; action: SwitchState; since: EpochMs };

/** Derives `noResponse` from timestamps, so the result does not wait for the every-minute job. */
export function getCommandProgress(
  { latestCommand: command }: Equipment,
  now: EpochMs,
): CommandProgress {
  if (command === null || command.status === 'done' || command.isCancelled) {
    return { status: 'idle' };
  }

  const { action, status, createdAt } = command;
  if (status === 'failed') return { status, action, since: command.ackAt ?? createdAt };

  const expiresAt = getCommandExpiryTime(command);
  if (status === 'expired' || now >= expiresAt) {
    return { status: 'noResponse', action, since: expiresAt };
  }
  // This "off" follows an unanswered "on" at once, and would otherwise hide that outcome.
  if (command.cause.kind === 'unconfirmedStart') {
    return { status: 'noResponse', action: 'on', since: createdAt };
  }
  return { status, action, since: command.sentAt ?? createdAt };
}

/** The position of the toggle: the action of a command in progress, or else the state. */
export function getToggleState(equipment: Equipment, now: EpochMs): SwitchState {
  const progress = getCommandProgress(equipment, now);
  return progress.status === 'queued' || progress.status === 'sent'
    ? progress.action
    : equipment.state;
}

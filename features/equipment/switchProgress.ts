import type { CommandProgress } from '@/domain/control/commands/commandProgress';
import { isPossiblyRunning } from '@/domain/control/commands/commands';
import type { Equipment } from '@/domain/control/equipment/types';
import type { SwitchState } from '@/domain/control/types';
import type { FailureReason } from '@/firebase/backendError';

import { SWITCH_OFF, type ManualSwitch } from './useSwitchCall';

export type SwitchProgress =
  | CommandProgress
  | { status: 'sending'; action: SwitchState }
  | { status: 'refused'; request: ManualSwitch; reason: FailureReason };

export function isSwitchPending({ status }: SwitchProgress): boolean {
  return status === 'sending' || status === 'queued' || status === 'sent';
}

export function isDeviceFailure({ status }: SwitchProgress): boolean {
  return status === 'failed' || status === 'noResponse';
}

/** True when a switch has failed and the relay may be on, whatever the toggle shows. */
export function mayBeRunningAfterFailure(equipment: Equipment, progress: SwitchProgress): boolean {
  if (progress.status === 'refused') {
    // A timeout does not abort the request, so the server can still carry out an "on".
    return progress.request.action === 'off' || progress.reason === 'serverUnavailable';
  }
  return isDeviceFailure(progress) && isPossiblyRunning(equipment);
}

type RetryAction = { kind: 'none' | 'askForDuration' } | { kind: 'repeat'; request: ManualSwitch };

/** Retry is a manual switch, so it must never turn a limited run into an unlimited one. */
export function getRetryAction(
  { mode, latestCommand }: Equipment,
  progress: SwitchProgress,
): RetryAction {
  if (progress.status === 'refused') return { kind: 'repeat', request: progress.request };
  if (progress.status !== 'failed' && progress.status !== 'noResponse') return { kind: 'none' };
  // The server repeats automatic commands, and a manual switch would end auto mode.
  if (mode === 'auto') return { kind: 'none' };
  if (progress.action === 'off') return { kind: 'repeat', request: SWITCH_OFF };
  // The server's "off" after an unconfirmed start has replaced the command that held the duration.
  if (latestCommand?.source !== 'user') return { kind: 'askForDuration' };
  return { kind: 'repeat', request: { action: 'on', durationMin: latestCommand.durationMin } };
}

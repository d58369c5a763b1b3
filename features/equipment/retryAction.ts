import type { Equipment } from '@/domain/control/types';

import type { SwitchProgress } from './useEquipmentSwitch';
import { SWITCH_OFF, type ManualSwitch } from './useSwitchCall';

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

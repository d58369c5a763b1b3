import isDeepEqual from 'fast-deep-equal';
import { useState } from 'react';

import { getCommandProgress, getToggleState } from '@/domain/control/commands/commandProgress';
import type { Equipment } from '@/domain/control/equipment/types';
import type { SwitchState } from '@/domain/control/types';
import type { EpochMs } from '@/domain/time';
import type { CallResult } from '@/hooks/useCallable';

import type { SwitchProgress } from './switchProgress';
import { useSwitchCall, type ManualSwitch } from './useSwitchCall';

/** A tap whose command has not yet appeared in the Equipment document. */
interface SwitchAttempt {
  request: ManualSwitch;
  expectedSequenceNumber: number;
  result: CallResult<{ commandId: string }> | null;
}

interface EquipmentSwitch {
  progress: SwitchProgress;
  toggleState: SwitchState;
  switchEquipment: (request: ManualSwitch) => void;
}

function isAttemptStored(attempt: SwitchAttempt, { latestCommand }: Equipment): boolean {
  if (latestCommand === null) return false;
  const { result, expectedSequenceNumber } = attempt;
  const isOwnCommand = result?.status === 'success' && result.output.commandId === latestCommand.id;
  return isOwnCommand || latestCommand.sequenceNumber >= expectedSequenceNumber;
}

/** Shows a switch optimistically, until the listener delivers its stored command. */
export function useEquipmentSwitch(equipment: Equipment, now: EpochMs): EquipmentSwitch {
  const sendSwitch = useSwitchCall();
  const [attempt, setAttempt] = useState<SwitchAttempt | null>(null);
  if (attempt !== null && isAttemptStored(attempt, equipment)) setAttempt(null);
  const pendingAttempt = attempt?.result?.status === 'failure' ? null : attempt;

  async function sendAttempt(request: ManualSwitch): Promise<void> {
    const previousSequenceNumber =
      pendingAttempt?.expectedSequenceNumber ?? equipment.latestCommand?.sequenceNumber ?? 0;
    const nextAttempt = {
      request,
      expectedSequenceNumber: previousSequenceNumber + 1,
      result: null,
    };
    setAttempt(nextAttempt);
    const result = await sendSwitch(equipment.id, request);
    setAttempt((current) => (current === nextAttempt ? { ...nextAttempt, result } : current));
  }

  function switchEquipment(request: ManualSwitch): void {
    const isDoubleTap = isDeepEqual(request, pendingAttempt?.request);
    if (!isDoubleTap) void sendAttempt(request);
  }

  function getProgress(): SwitchProgress {
    if (attempt === null) return getCommandProgress(equipment, now);
    const { request, result } = attempt;
    return result?.status === 'failure'
      ? { status: 'refused', request, reason: result.reason }
      : { status: 'sending', action: request.action };
  }

  return {
    progress: getProgress(),
    toggleState: pendingAttempt?.request.action ?? getToggleState(equipment, now),
    switchEquipment,
  };
}

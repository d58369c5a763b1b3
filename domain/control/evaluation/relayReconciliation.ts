import { getDeviceStatus } from '../../devices/deviceStatus';
import type { Device } from '../../devices/types';
import type { EpochMs } from '../../time';
import { limitConfirmedRun } from '../commands/commands';
import { createStopRequest, getOriginalCause, hasRunTimeLeft } from '../commands/switchRequests';
import type { SwitchRequest } from '../commands/types';
import type { Equipment } from '../equipment/types';
import type { EvaluationInput } from './evaluationInput';

function hasRelayMismatch({ equipment, relayReport }: EvaluationInput): boolean {
  if (relayReport === undefined || relayReport.state === equipment.state) return false;
  // A report that was sampled before the confirmed command completed is out of date.
  const confirmedAt = equipment.confirmedCommand?.ackAt ?? -Infinity;
  return equipment.pendingCommandId === null && relayReport.sampledAt >= confirmedAt;
}

/** The "on" request that still applies. Null unless the latest command was an "on". */
function findActiveStartRequest(
  equipment: Equipment,
  target: SwitchRequest | null,
): SwitchRequest | null {
  const { latestCommand, confirmedCommand, runEndsAt } = equipment;
  if (latestCommand?.action !== 'on') return null;
  if (target !== null) return target.action === 'on' ? target : null;
  // An unsuccessful "on" has not extended the confirmed run.
  if (equipment.state === 'on') {
    return confirmedCommand && { ...confirmedCommand, endsAt: runEndsAt };
  }
  const isManualStart = getOriginalCause(latestCommand.cause).kind === 'user';
  return equipment.mode === 'manual' && isManualStart ? latestCommand : null;
}

/** The switch that resolves a mismatch between the reported relay state and the stored state. */
export function getReconcilingSwitch(
  input: EvaluationInput,
  target: SwitchRequest | null,
): SwitchRequest | null {
  if (!hasRelayMismatch(input)) return null;

  const start = findActiveStartRequest(input.equipment, target);
  if (start === null || !hasRunTimeLeft(start, input.now)) {
    return createStopRequest({ kind: 'relayMismatch' });
  }
  return {
    action: 'on',
    cause: { kind: 'restore', originalCause: getOriginalCause(start.cause) },
    endsAt: start.endsAt,
    durationMin: null,
    offlineTimeoutSeconds: start.offlineTimeoutSeconds,
  };
}

/** Ends the confirmed run when its controller, `device`, has stopped it by the offline timeout. */
export function applyOfflineTimeout(equipment: Equipment, device: Device, now: EpochMs): Equipment {
  const { offlineAt } = device;
  const hasTimedOut =
    device.id === equipment.deviceId &&
    getDeviceStatus(device, now) === 'offline' &&
    typeof equipment.confirmedCommand?.offlineTimeoutSeconds === 'number' &&
    offlineAt !== null &&
    offlineAt > equipment.stateSince;
  return hasTimedOut ? limitConfirmedRun(equipment, offlineAt) : equipment;
}

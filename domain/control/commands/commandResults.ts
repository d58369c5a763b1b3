import { getDeviceStatus } from '../../devices/deviceStatus';
import type { Device } from '../../devices/types';
import type { EpochMs } from '../../time';
import type { Equipment } from '../equipment/types';
import { cancelRuleTimers } from '../rules/ruleStates';
import { isCommandPending, isCommandUnsuccessful, setLatestCommand } from './commands';
import type { Command, CommandResult } from './types';

/** `done` is final. It can follow `failed`, because a redelivered command runs again. */
export function isNewResult(command: Command, result: CommandResult): boolean {
  return command.status !== 'done' && command.status !== result;
}

export function completeCommand(command: Command, result: CommandResult, now: EpochMs): Command {
  return { ...command, status: result, ackAt: now };
}

/** False after a newer command was done, or after the equipment moved to another relay. */
function canConfirmState(equipment: Equipment, command: Command): boolean {
  return (
    command.sequenceNumber > (equipment.confirmedCommand?.sequenceNumber ?? 0) &&
    command.deviceId === equipment.deviceId &&
    command.channel === equipment.channel
  );
}

/** Applies a new result of `command`, which is as it was stored before that result. */
export function applyCommandResult(
  equipment: Equipment,
  command: Command,
  result: CommandResult,
  now: EpochMs,
): Equipment {
  const completedCommand = completeCommand(command, result, now);
  const isLatest = command.id === equipment.latestCommand?.id;
  const updatedEquipment = isLatest ? setLatestCommand(equipment, completedCommand) : equipment;
  if (result === 'failed' || !canConfirmState(equipment, command)) return updatedEquipment;

  // A late result can arrive hours after the relay switched, which happened on delivery.
  const switchedAt = isCommandPending(command) ? now : (command.sentAt ?? now);
  const confirmedEquipment: Equipment = {
    ...updatedEquipment,
    state: command.action,
    stateCause: command.cause,
    stateSince: Math.max(switchedAt, equipment.stateSince),
    runEndsAt: command.endsAt,
    confirmedCommand: completedCommand,
    unconfirmedActions: isLatest ? [] : equipment.unconfirmedActions,
  };
  const isManualSwitch = command.source === 'user' && equipment.mode === 'manual';
  return isManualSwitch ? cancelRuleTimers(confirmedEquipment) : confirmedEquipment;
}

/** An offline device has its own alert, and an unsuccessful manual "on" leaves nothing running. */
export function isEquipmentFault(command: Command, device: Device, now: EpochMs): boolean {
  if (!isCommandUnsuccessful(command)) return false;
  return command.source === 'user'
    ? command.action === 'off'
    : getDeviceStatus(device, now) === 'online';
}

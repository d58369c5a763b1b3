import { MINUTE_MS, SECOND_MS, type EpochMs } from '../../time';
import type { Equipment } from '../equipment/types';
import { getRuleState, setRuleState } from '../rules/ruleStates';
import type { DeviceControlState } from '../types';
import {
  getCommandExpiryTime,
  hasCommandRunEnded,
  isCommandPending,
  setLatestCommand,
} from './commands';
import { getRuleCause } from './switchRequests';
import type { Command, DeviceCommand } from './types';

export const FAST_POLLING_DURATION_MS = 2 * MINUTE_MS;
const POLL_INTERVALS_SECONDS = { fast: 1, normal: 10, withoutEquipment: 180 };

export function getPollIntervalSeconds(device: DeviceControlState, now: EpochMs): number {
  if (device.equipmentIds.length === 0) return POLL_INTERVALS_SECONDS.withoutEquipment;
  const isFast = device.fastPollingUntil !== null && now < device.fastPollingUntil;
  return isFast ? POLL_INTERVALS_SECONDS.fast : POLL_INTERVALS_SECONDS.normal;
}

export function isCommandDeliverable(command: Command, now: EpochMs): boolean {
  return (
    isCommandPending(command) &&
    now < getCommandExpiryTime(command) &&
    !hasCommandRunEnded(command, now)
  );
}

/** The first delivery fixes the end of a timed run. */
export function markCommandSent(command: Command, now: EpochMs): Command {
  const endsAt =
    command.durationMin === null ? command.endsAt : now + command.durationMin * MINUTE_MS;
  return { ...command, status: 'sent', sentAt: now, endsAt };
}

function alignRuleTimer(equipment: Equipment, command: Command): Equipment {
  const ruleCause = getRuleCause(command.cause);
  if (ruleCause === null || command.durationMin === null) return equipment;
  const state = getRuleState(equipment, ruleCause.ruleId);
  if (state.status !== 'triggered') return equipment;
  return setRuleState(equipment, ruleCause.ruleId, { ...state, endsAt: command.endsAt });
}

/** Copies the pending command, just marked as sent, to its equipment and to its rule's timer. */
export function recordDelivery(equipment: Equipment, sentCommand: Command): Equipment {
  const dueAt = Math.min(
    equipment.dueAt ?? getCommandExpiryTime(sentCommand),
    sentCommand.endsAt ?? Infinity,
  );
  return setLatestCommand({ ...alignRuleTimer(equipment, sentCommand), dueAt }, sentCommand);
}

/** `durationSeconds` is the time that remains, so a redelivery never extends a run. */
export function createDeviceCommand(sentCommand: Command, now: EpochMs): DeviceCommand {
  const { id, channel, action, endsAt, offlineTimeoutSeconds } = sentCommand;
  return {
    id,
    channel,
    action,
    ...(endsAt !== null && { durationSeconds: Math.ceil((endsAt - now) / SECOND_MS) }),
    ...(offlineTimeoutSeconds !== null && { offlineTimeoutSeconds }),
  };
}

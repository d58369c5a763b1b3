import { MINUTE_MS, type EpochMs } from '../../time';
import type { Equipment } from '../equipment/types';
import type { Command, SwitchCause, SwitchRequest } from './types';

export const COMMAND_TIMEOUT_MS = 6 * MINUTE_MS;
export const PENDING_COMMAND_STATUSES: readonly Command['status'][] = ['queued', 'sent'];

/** The new Equipment document, and the Command documents to store with it. */
export interface EquipmentUpdate {
  equipment: Equipment;
  /** The previously pending command, if it timed out or was cancelled. */
  expiredCommand: Command | null;
  issuedCommand: Command | null;
}

export function getCommandId(equipmentId: string, sequenceNumber: number): string {
  return `${equipmentId}-${sequenceNumber}`;
}

export function isCommandPending(command: Command): boolean {
  return PENDING_COMMAND_STATUSES.includes(command.status);
}

export function isCommandUnsuccessful(command: Command): boolean {
  return command.status === 'failed' || (command.status === 'expired' && !command.isCancelled);
}

export function getPendingCommand({ latestCommand }: Equipment): Command | null {
  return latestCommand !== null && isCommandPending(latestCommand) ? latestCommand : null;
}

export function getCommandExpiryTime(command: Command): EpochMs {
  return command.createdAt + COMMAND_TIMEOUT_MS;
}

/** True while the command's timer has not started, so that its `endsAt` is provisional. */
export function isTimerAwaitingDelivery(command: Command): boolean {
  return command.status === 'queued' && command.durationMin !== null;
}

export function hasCommandRunEnded(command: Command, now: EpochMs): boolean {
  return command.endsAt !== null && now >= command.endsAt && !isTimerAwaitingDelivery(command);
}

export function hasConfirmedRunEnded({ runEndsAt }: Equipment, now: EpochMs): boolean {
  return runEndsAt !== null && now >= runEndsAt;
}

/** Makes the confirmed run end at `endsAt`, unless it ends earlier. */
export function limitConfirmedRun(equipment: Equipment, endsAt: EpochMs): Equipment {
  return { ...equipment, runEndsAt: Math.min(equipment.runEndsAt ?? Infinity, endsAt) };
}

/** False only when the relay is confirmed off and no "on" can have reached the controller since. */
export function isPossiblyRunning(equipment: Equipment): boolean {
  return (
    equipment.state === 'on' ||
    equipment.unconfirmedActions.includes('on') ||
    getPendingCommand(equipment)?.action === 'on'
  );
}

export function setLatestCommand(equipment: Equipment, command: Command): Equipment {
  const pendingCommandId = isCommandPending(command) ? command.id : null;
  return { ...equipment, latestCommand: command, pendingCommandId };
}

export function createEmptyUpdate(equipment: Equipment): EquipmentUpdate {
  return { equipment, expiredCommand: null, issuedCommand: null };
}

function getUnansweredSince(command: Command): EpochMs {
  return command.unansweredSince ?? command.createdAt;
}

/**
 * Marks the pending command, if any, as expired, with `isCancelled` unless it has timed out. The
 * timeout counts from `unansweredSince`: a short cycle replaces each command in under 6 minutes, and
 * would otherwise hide a controller that does not respond.
 */
export function expirePendingCommand(equipment: Equipment, now: EpochMs): EquipmentUpdate {
  const command = getPendingCommand(equipment);
  if (command === null) return createEmptyUpdate(equipment);

  const isCancelled = now < getUnansweredSince(command) + COMMAND_TIMEOUT_MS;
  const expiredCommand: Command = { ...command, status: 'expired', isCancelled };
  const unconfirmedActions =
    command.status === 'sent'
      ? [...new Set([...equipment.unconfirmedActions, command.action])]
      : equipment.unconfirmedActions;
  return {
    equipment: setLatestCommand({ ...equipment, unconfirmedActions }, expiredCommand),
    expiredCommand,
    issuedCommand: null,
  };
}

function getIssuer(cause: SwitchCause): Pick<Command, 'source' | 'issuedBy'> {
  if (cause.kind === 'user') return { source: 'user', issuedBy: cause.userId };
  const isFailSafe = cause.kind === 'sensorFault' || cause.kind === 'sourceOffline';
  if ('ruleId' in cause && !isFailSafe) return { source: 'rule', issuedBy: cause.ruleId };
  return { source: 'system', issuedBy: null };
}

/** Queues a command, which supersedes the pending one. */
export function issueCommand(
  equipment: Equipment,
  request: SwitchRequest & Pick<Command, 'isRetry'>,
  now: EpochMs,
): EquipmentUpdate & { issuedCommand: Command } {
  const { equipment: idleEquipment, expiredCommand } = expirePendingCommand(equipment, now);
  const sequenceNumber = (equipment.latestCommand?.sequenceNumber ?? 0) + 1;
  const issuedCommand: Command = {
    ...request,
    ...getIssuer(request.cause),
    id: getCommandId(equipment.id, sequenceNumber),
    orgId: equipment.orgId,
    greenhouseId: equipment.greenhouseId,
    equipmentId: equipment.id,
    deviceId: equipment.deviceId,
    channel: equipment.channel,
    sequenceNumber,
    status: 'queued',
    isCancelled: false,
    createdAt: now,
    sentAt: null,
    ackAt: null,
    ...(expiredCommand?.isCancelled && { unansweredSince: getUnansweredSince(expiredCommand) }),
  };
  const dueAt = Math.min(equipment.dueAt ?? Infinity, getCommandExpiryTime(issuedCommand));
  return {
    equipment: setLatestCommand({ ...idleEquipment, dueAt }, issuedCommand),
    expiredCommand,
    issuedCommand,
  };
}

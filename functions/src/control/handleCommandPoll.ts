import Joi from 'joi';

import {
  createDeviceCommand,
  getPollIntervalSeconds,
  isCommandDeliverable,
  markCommandSent,
  recordDelivery,
} from '@/domain/control/commands/commandDelivery';
import type { Command, CommandPollReply } from '@/domain/control/commands/types';

import { getCollection, readDocument, readQueryResults } from '../core/collections';
import type { RequestContext } from '../core/context';
import { runQueuedTransaction } from '../core/queuedTransaction';
import type { Transaction } from '../core/transaction';
import { authenticateDevice, createAuthenticationError } from '../deviceApi/authenticateDevice';
import { deviceIdSchema, validateFields } from '../deviceApi/requestParsing';
import type { DeviceRequest } from '../deviceApi/types';
import { loadCommand, storeCommand } from './commandDocuments';
import { buildPendingCommandsQuery } from './queries';

const querySchema = Joi.object<{ deviceId: string }>({ deviceId: deviceIdSchema });

/** Returns the command as now stored; since the query, another request may have superseded it. */
async function storeFirstDelivery(
  transaction: Transaction,
  { id, equipmentId }: Command,
): Promise<Command | null> {
  const [equipment, command] = await Promise.all([
    transaction.getDocument('equipment', equipmentId),
    loadCommand(transaction, id),
  ]);
  if (command?.status !== 'queued') return command;

  const sentCommand = markCommandSent(command, transaction.context.now);
  storeCommand(transaction, sentCommand);
  if (equipment?.pendingCommandId === id) {
    transaction.setDocument('equipment', recordDelivery(equipment, sentCommand));
  }
  return sentCommand;
}

/** Null when the command must not reach the controller. */
async function deliverCommand(context: RequestContext, command: Command): Promise<Command | null> {
  if (!isCommandDeliverable(command, context.now)) return null;
  if (command.status === 'sent') return command;
  const storedCommand = await runQueuedTransaction(context, command.deviceId, (transaction) =>
    storeFirstDelivery(transaction, command),
  );
  return storedCommand?.status === 'sent' ? storedCommand : null;
}

/** `GET /commands`. An idle poll makes three reads, no write and no transaction. */
export async function handleCommandPoll(
  request: DeviceRequest,
  context: RequestContext,
): Promise<CommandPollReply> {
  const { firestore, now } = context;
  const { deviceId } = validateFields(request.query, querySchema);
  await authenticateDevice(request, context, deviceId);

  const [device, pendingCommands] = await Promise.all([
    readDocument(firestore, 'devices', deviceId),
    readQueryResults(
      buildPendingCommandsQuery(getCollection(firestore, 'commands'), deviceId, now),
    ),
  ]);
  if (device === null) throw createAuthenticationError(deviceId);

  const commands = await Promise.all(
    pendingCommands.map((command) => deliverCommand(context, command)),
  );
  return {
    commands: commands
      .filter((command) => command !== null)
      .map((command) => createDeviceCommand(command, now)),
    pollAfterSeconds: getPollIntervalSeconds(device, now),
  };
}

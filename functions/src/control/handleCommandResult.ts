import Joi from 'joi';

import {
  applyCommandResult,
  completeCommand,
  isNewResult,
} from '@/domain/control/commands/commandResults';
import type { Command, CommandResult } from '@/domain/control/commands/types';

import { resolveEquipmentFaultAlerts } from '../alerts/equipmentFaultAlerts';
import { readDocument } from '../core/collections';
import type { RequestContext } from '../core/context';
import { runQueuedTransaction } from '../core/queuedTransaction';
import { idSchema } from '../core/schemas';
import type { Transaction } from '../core/transaction';
import { authenticateDevice } from '../deviceApi/authenticateDevice';
import { DeviceApiError } from '../deviceApi/errors';
import { parseJsonBody } from '../deviceApi/requestParsing';
import type { DeviceRequest } from '../deviceApi/types';
import { loadCommand, storeCommand } from './commandDocuments';
import { evaluateWithoutReading } from './evaluateWithoutReading';
import { reportEquipmentFault } from './storeEquipmentUpdate';
import { storeFinishedRun } from './storeFinishedRun';

const bodySchema = Joi.object<{ commandId: string; result: CommandResult }>({
  commandId: idSchema,
  result: Joi.valid('done', 'failed'),
});

async function storeCommandResult(
  transaction: Transaction,
  { id, equipmentId }: Command,
  result: CommandResult,
): Promise<void> {
  const { now } = transaction.context;
  const [storedEquipment, command] = await Promise.all([
    transaction.getDocument('equipment', equipmentId),
    loadCommand(transaction, id),
  ]);
  if (command === null || !isNewResult(command, result)) return;

  const completedCommand = completeCommand(command, result, now);
  storeCommand(transaction, completedCommand);
  if (storedEquipment === null) return;

  const equipment = applyCommandResult(storedEquipment, command, result, now);
  const isConfirmed = equipment.confirmedCommand?.id === id;
  if (isConfirmed) await storeFinishedRun(transaction, storedEquipment, equipment.stateSince);
  // A superseded command's result says nothing about whether the relay follows its latest command.
  if (equipment.latestCommand?.id === id) {
    if (isConfirmed) await resolveEquipmentFaultAlerts(transaction, equipment);
    else await reportEquipmentFault(transaction, equipment, completedCommand);
  }
  await evaluateWithoutReading(transaction, storedEquipment, equipment);
}

/** `POST /results`. The body names no device, so the token must belong to the command's device. */
export async function handleCommandResult(
  request: DeviceRequest,
  context: RequestContext,
): Promise<Record<string, never>> {
  const { commandId, result } = parseJsonBody(request, bodySchema);
  const command = await readDocument(context.firestore, 'commands', commandId);
  if (command === null) {
    throw new DeviceApiError('notFound', `commandId ${commandId} does not exist`);
  }

  await authenticateDevice(request, context, command.deviceId);
  await runQueuedTransaction(context, command.deviceId, (transaction) =>
    storeCommandResult(transaction, command, result),
  );
  return {};
}

import Joi from 'joi';

import { getCommandId } from '@/domain/control/commands/commands';
import { switchManually } from '@/domain/control/commands/manualControl';
import type { Equipment } from '@/domain/control/equipment/types';
import { MAX_DURATION_MIN, MAX_SUPERSEDED_REQUEST_COUNT } from '@/domain/control/limits';
import { MINUTE_MS } from '@/domain/time';

import { defineCallable } from '../../core/defineCallable';
import { CallableError } from '../../core/errors';
import { runIdempotentTransaction, storeRequestResult } from '../../core/idempotency';
import { writeLogEntry } from '../../core/logEntries';
import { idSchema, requestIdSchema } from '../../core/schemas';
import type { Transaction } from '../../core/transaction';
import { getEquipmentLogTarget, requireEquipmentAccess } from '../equipmentAccess';
import { startFastPolling } from '../requestFastPolling';
import { storeEquipmentUpdate } from '../storeEquipmentUpdate';

/** A controller polls at most once a second, so it cannot follow more. */
const MAX_COMMANDS_PER_MINUTE = 60;

/** Commands are numbered, so the age of one earlier command gives the rate. */
async function enforceCommandRateLimit(
  transaction: Transaction,
  { id, latestCommand }: Equipment,
): Promise<void> {
  const sequenceNumber = (latestCommand?.sequenceNumber ?? 0) + 1 - MAX_COMMANDS_PER_MINUTE;
  if (sequenceNumber < 1) return;

  const command = await transaction.getDocument('commands', getCommandId(id, sequenceNumber));
  if (command !== null && transaction.context.now - command.createdAt < MINUTE_MS) {
    throw new CallableError(
      'rateLimited',
      `Equipment ${id} has had ${MAX_COMMANDS_PER_MINUTE} commands in the last minute`,
    );
  }
}

export const switchEquipment = defineCallable<'switchEquipment'>(
  {
    requestId: requestIdSchema,
    equipmentId: idSchema,
    action: Joi.valid('on', 'off'),
    durationMin: Joi.when('action', {
      is: 'on',
      then: Joi.number().integer().min(1).max(MAX_DURATION_MIN).allow(null),
      otherwise: Joi.valid(null),
    }).optional(),
    supersededRequestIds: Joi.array()
      .items(requestIdSchema)
      .max(MAX_SUPERSEDED_REQUEST_COUNT)
      .empty(null)
      .optional(),
  },
  ({ requestId, equipmentId, action, durationMin = null, supersededRequestIds = [] }, context) =>
    runIdempotentTransaction(context, 'switchEquipment', requestId, async (transaction) => {
      const { equipment, ...access } = await requireEquipmentAccess(
        transaction,
        equipmentId,
        'switchEquipment',
      );
      // An "off" is never refused, so the limit cannot keep a pump running.
      if (action === 'on') await enforceCommandRateLimit(transaction, equipment);

      const update = switchManually(
        equipment,
        { action, durationMin },
        access.membership,
        context.now,
      );
      await storeEquipmentUpdate(transaction, access.greenhouse, equipment, update);
      writeLogEntry(transaction, access, {
        ...getEquipmentLogTarget(equipment),
        action: 'switchEquipment',
        detail: { action, durationMin },
      });
      transaction.runAfterCommit(() => startFastPolling(context, equipment.greenhouseId));

      const result = { commandId: update.issuedCommand.id };
      for (const supersededId of supersededRequestIds) {
        storeRequestResult(transaction, 'switchEquipment', supersededId, result);
      }
      return result;
    }),
);

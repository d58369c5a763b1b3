import Joi from 'joi';

import { switchManually } from '@/domain/control/manualControl';
import { MAX_DURATION_MIN } from '@/domain/control/validation';

import { defineCallable } from '../../core/defineCallable';
import { runIdempotentTransaction } from '../../core/idempotency';
import { writeLogEntry } from '../../core/logEntries';
import { idSchema, requestIdSchema } from '../../core/schemas';
import { getEquipmentLogTarget, requireEquipmentAccess } from '../equipmentAccess';
import { startFastPolling } from '../requestFastPolling';
import { storeEquipmentUpdate } from '../storeEquipmentUpdate';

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
  },
  ({ requestId, equipmentId, action, durationMin = null }, context) =>
    runIdempotentTransaction(context, 'switchEquipment', requestId, async (transaction) => {
      const { equipment, ...access } = await requireEquipmentAccess(
        transaction,
        equipmentId,
        'switchEquipment',
      );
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
      return { commandId: update.issuedCommand.id };
    }),
);

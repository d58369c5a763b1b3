import Joi from 'joi';

import { applyMode } from '@/domain/control/evaluation/controlSnapshot';

import { defineCallable } from '../../core/defineCallable';
import { writeLogEntry } from '../../core/logEntries';
import { idSchema } from '../../core/schemas';
import { runTransaction } from '../../core/transaction';
import { getEquipmentLogTarget, requireEquipmentAccess } from '../equipmentAccess';
import { loadControlSnapshot } from '../queries';
import { storeEquipmentUpdate } from '../storeEquipmentUpdate';

export const setEquipmentMode = defineCallable<'setEquipmentMode'>(
  { equipmentId: idSchema, mode: Joi.valid('manual', 'auto') },
  ({ equipmentId, mode }, context) =>
    runTransaction(context, async (transaction) => {
      const { equipment, ...access } = await requireEquipmentAccess(
        transaction,
        equipmentId,
        'switchEquipment',
      );
      if (mode === equipment.mode) return null;

      const snapshot = await loadControlSnapshot(transaction, access.greenhouse);
      const update = applyMode(equipment, snapshot, mode);
      await storeEquipmentUpdate(transaction, access.greenhouse, equipment, update);
      writeLogEntry(transaction, access, {
        ...getEquipmentLogTarget(equipment),
        action: 'setEquipmentMode',
        detail: { before: equipment.mode, after: mode },
      });
      return null;
    }),
);

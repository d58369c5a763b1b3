import { applyDeletedRule } from '@/domain/control/evaluation/controlSnapshot';
import { getRuleSettings } from '@/domain/control/rules/ruleSettings';

import { requireDocument } from '../../core/access';
import { defineCallable } from '../../core/defineCallable';
import { writeLogEntry } from '../../core/logEntries';
import { idSchema } from '../../core/schemas';
import { runTransaction } from '../../core/transaction';
import { requireEquipmentAccess } from '../equipmentAccess';
import { loadControlSnapshot } from '../queries';
import { storeEquipmentUpdate } from '../storeEquipmentUpdate';
import { getRuleLogTarget } from './storeRule';

export const deleteRule = defineCallable<'deleteRule'>(
  { ruleId: idSchema },
  ({ ruleId }, context) =>
    runTransaction(context, async (transaction) => {
      const rule = await requireDocument(transaction, 'rules', ruleId);
      const { equipment, ...access } = await requireEquipmentAccess(
        transaction,
        rule.equipmentId,
        'editRules',
      );
      const snapshot = await loadControlSnapshot(transaction, access.greenhouse);

      transaction.deleteDocument('rules', ruleId);
      writeLogEntry(transaction, access, {
        ...getRuleLogTarget(rule, equipment),
        action: 'deleteRule',
        detail: { before: getRuleSettings(rule) },
      });
      await storeEquipmentUpdate(
        transaction,
        access.greenhouse,
        equipment,
        applyDeletedRule(equipment, snapshot, ruleId),
      );
      return null;
    }),
);

import type { Equipment } from '@/domain/control/equipment/types';
import { applySavedRules } from '@/domain/control/evaluation/controlSnapshot';
import { MAX_RULES_PER_GREENHOUSE } from '@/domain/control/limits';
import { getRuleSettings } from '@/domain/control/rules/ruleSettings';
import { createRule } from '@/domain/control/rules/ruleSources';
import type { Rule, RuleSettings } from '@/domain/control/rules/types';

import { requireGreenhouseAccess } from '../../core/access';
import type { CallContext } from '../../core/context';
import { CallableError } from '../../core/errors';
import { writeLogEntry, type LogTarget } from '../../core/logEntries';
import type { Transaction } from '../../core/transaction';
import { requireGreenhouseDocument } from '../equipmentAccess';
import { loadControlSnapshot } from '../queries';
import { storeEquipmentUpdate } from '../storeEquipmentUpdate';

export function getRuleLogTarget(rule: Rule, equipment: Equipment): LogTarget {
  return { targetType: 'rule', targetId: rule.id, targetName: equipment.name };
}

/** Creates or replaces a rule or schedule, and evaluates its new and previous equipment at once. */
export async function storeRule(
  transaction: Transaction<CallContext>,
  greenhouseId: string,
  ruleId: string | undefined,
  settings: RuleSettings,
): Promise<{ ruleId: string }> {
  const access = await requireGreenhouseAccess(transaction, greenhouseId, 'editRules');
  const previousRule =
    ruleId === undefined
      ? null
      : await requireGreenhouseDocument(transaction, greenhouseId, 'rules', ruleId);
  const equipment = await requireGreenhouseDocument(
    transaction,
    greenhouseId,
    'equipment',
    settings.equipmentId,
  );
  if (settings.kind === 'sensor' && settings.sourceDeviceId !== null) {
    await requireGreenhouseDocument(transaction, greenhouseId, 'devices', settings.sourceDeviceId);
  }
  const snapshot = await loadControlSnapshot(transaction, access.greenhouse);
  if (previousRule === null && snapshot.rules.length >= MAX_RULES_PER_GREENHOUSE) {
    throw new CallableError(
      'ruleLimitReached',
      `Greenhouse ${greenhouseId} already has ${MAX_RULES_PER_GREENHOUSE} rules`,
    );
  }

  const metadata = previousRule ?? {
    id: transaction.createDocumentId('rules'),
    orgId: access.greenhouse.orgId,
    greenhouseId,
    createdAt: snapshot.now,
    lastFiredAt: null,
  };
  const rule = createRule(settings, metadata, snapshot.devices);
  transaction.setDocument('rules', rule);
  writeLogEntry(transaction, access, {
    ...getRuleLogTarget(rule, equipment),
    action: 'saveRule',
    detail: { before: previousRule && getRuleSettings(previousRule), after: settings },
  });

  const affectedEquipment = [equipment];
  if (previousRule !== null && previousRule.equipmentId !== equipment.id) {
    affectedEquipment.push(
      await requireGreenhouseDocument(
        transaction,
        greenhouseId,
        'equipment',
        previousRule.equipmentId,
      ),
    );
  }
  for (const affected of affectedEquipment) {
    await storeEquipmentUpdate(
      transaction,
      access.greenhouse,
      affected,
      applySavedRules(affected, snapshot, [rule]),
    );
  }
  return { ruleId: rule.id };
}

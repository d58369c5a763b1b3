import type { Equipment } from '@/domain/control/equipment/types';
import { applySavedRules, type ControlSnapshot } from '@/domain/control/evaluation/controlSnapshot';
import { getRuleSettings } from '@/domain/control/rules/ruleSettings';
import { createRule, getSourceDeviceId } from '@/domain/control/rules/ruleSources';
import type { Rule, RuleSettings } from '@/domain/control/rules/types';
import type { Greenhouse } from '@/domain/greenhouses/types';

import { writeLogEntry } from '../../core/logEntries';
import type { Transaction } from '../../core/transaction';
import { storeEquipmentUpdate } from '../storeEquipmentUpdate';
import { getRuleLogTarget } from './storeRule';

/** A rule that names its source is disabled, because another sensor may measure another bed. */
function getDetachedSettings(settings: RuleSettings): RuleSettings {
  const hasNamedSource = settings.kind === 'sensor' && settings.sourceDeviceId !== null;
  return hasNamedSource ? { ...settings, sourceDeviceId: null, enabled: false } : settings;
}

/** Updates the rules of `equipment` whose source is the device that is being removed. */
export async function detachSourceDevice(
  transaction: Transaction,
  greenhouse: Greenhouse,
  equipment: Equipment,
  snapshot: ControlSnapshot,
  deviceId: string,
): Promise<void> {
  const dependentRules = snapshot.rules.filter(
    (rule) => rule.equipmentId === equipment.id && getSourceDeviceId(rule) === deviceId,
  );
  if (dependentRules.length === 0) return;

  const devices = snapshot.devices.filter(({ id }) => id !== deviceId);
  const detachedRules: Rule[] = [];
  for (const rule of dependentRules) {
    const before = getRuleSettings(rule);
    const after = getDetachedSettings(before);
    const detachedRule = createRule(after, rule, devices);
    detachedRules.push(detachedRule);
    transaction.setDocument('rules', detachedRule);
    if (after !== before) {
      writeLogEntry(
        transaction,
        { greenhouse },
        { ...getRuleLogTarget(rule, equipment), action: 'saveRule', detail: { before, after } },
      );
    }
  }
  const update = applySavedRules(equipment, { ...snapshot, devices }, detachedRules);
  await storeEquipmentUpdate(transaction, greenhouse, equipment, update);
}

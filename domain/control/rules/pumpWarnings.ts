import { isPossiblyRunning, type EquipmentUpdate } from '../commands/commands';
import type { Equipment } from '../equipment/types';
import { applyMode, applySavedRules, type ControlSnapshot } from '../evaluation/controlSnapshot';
import { createRule } from './ruleSources';
import type { RuleSettings } from './types';

function isPumpStopped(equipment: Equipment, update: EquipmentUpdate): boolean {
  return (
    equipment.kind === 'pump' &&
    isPossiblyRunning(equipment) &&
    update.issuedCommand?.action === 'off'
  );
}

export function wouldAutoModeStopPump(equipment: Equipment, snapshot: ControlSnapshot): boolean {
  return isPumpStopped(equipment, applyMode(equipment, snapshot, 'auto'));
}

/** The pumps that saving `settings` would turn off. `ruleId` is null for a new rule. */
export function listPumpsStoppedBySave(
  equipmentList: readonly Equipment[],
  snapshot: ControlSnapshot,
  ruleId: string | null,
  settings: RuleSettings,
): Equipment[] {
  const previousEquipmentId = snapshot.rules.find(({ id }) => id === ruleId)?.equipmentId;
  return equipmentList
    .filter(({ id }) => id === settings.equipmentId || id === previousEquipmentId)
    .filter((equipment) => {
      const { orgId, greenhouseId } = equipment;
      const metadata = {
        id: ruleId ?? 'draft',
        orgId,
        greenhouseId,
        createdAt: snapshot.now,
        lastFiredAt: null,
      };
      const rule = createRule(settings, metadata, snapshot.devices);
      return isPumpStopped(equipment, applySavedRules(equipment, snapshot, [rule]));
    });
}

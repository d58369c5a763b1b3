import type { Device } from '../../devices/types';
import type { EpochMs } from '../../time';
import type { EquipmentUpdate } from '../commands/commands';
import type { Equipment, EquipmentMode } from '../equipment/types';
import { getSourceSamples } from '../rules/ruleSources';
import { IDLE_RULE_STATE, setRuleState } from '../rules/ruleStates';
import type { Rule } from '../rules/types';
import { evaluateEquipment } from './evaluateEquipment';
import type { EvaluationInput } from './evaluationInput';

/** The documents of one greenhouse from which its equipment is evaluated. */
export interface ControlSnapshot {
  rules: readonly Rule[];
  /** Only the rules whose source is among these devices see a reading. */
  devices: readonly Device[];
  timezone: string;
  now: EpochMs;
}

export function createEvaluationInput(
  equipment: Equipment,
  snapshot: ControlSnapshot,
): EvaluationInput {
  const { devices, timezone, now } = snapshot;
  const rules = snapshot.rules.filter(({ equipmentId }) => equipmentId === equipment.id);
  return {
    equipment,
    rules,
    samples: getSourceSamples(rules, devices, now),
    canRetry: false,
    timezone,
    now,
  };
}

export function evaluateUserChange(
  equipment: Equipment,
  snapshot: ControlSnapshot,
): EquipmentUpdate {
  return evaluateEquipment({ ...createEvaluationInput(equipment, snapshot), canRetry: true });
}

export function applyMode(
  equipment: Equipment,
  snapshot: ControlSnapshot,
  mode: EquipmentMode,
): EquipmentUpdate {
  return evaluateUserChange({ ...equipment, mode }, snapshot);
}

/** `snapshot` holds the rules before the change. Each saved rule starts again from idle. */
export function applySavedRules(
  equipment: Equipment,
  snapshot: ControlSnapshot,
  savedRules: readonly Rule[],
): EquipmentUpdate {
  const otherRules = snapshot.rules.filter((rule) => !savedRules.some(({ id }) => id === rule.id));
  const resetEquipment = savedRules.reduce(
    (current, { id }) => setRuleState(current, id, IDLE_RULE_STATE),
    equipment,
  );
  return evaluateUserChange(resetEquipment, { ...snapshot, rules: [...otherRules, ...savedRules] });
}

/** `snapshot` holds the rules before the deletion. */
export function applyDeletedRule(
  equipment: Equipment,
  snapshot: ControlSnapshot,
  ruleId: string,
): EquipmentUpdate {
  return evaluateUserChange(equipment, {
    ...snapshot,
    rules: snapshot.rules.filter(({ id }) => id !== ruleId),
  });
}

import type { Equipment } from '../equipment/types';
import type { SwitchState } from '../types';
import { getReverseAction, getRuleAction } from './ruleSettings';
import type { RuleSettings, RuleState } from './types';

export const IDLE_RULE_STATE = {
  status: 'idle',
  cooldownEndsAt: null,
  sourceFault: null,
} as const satisfies RuleState;

export function getRuleState(equipment: Equipment, ruleId: string): RuleState {
  return equipment.ruleStates[ruleId] ?? IDLE_RULE_STATE;
}

export function setRuleState(equipment: Equipment, ruleId: string, state: RuleState): Equipment {
  return { ...equipment, ruleStates: { ...equipment.ruleStates, [ruleId]: state } };
}

/** A triggered rule requests its action, a released one the reverse, and an idle one nothing. */
export function getRequestedAction(rule: RuleSettings, state: RuleState): SwitchState | null {
  if (state.status === 'idle') return null;
  const action = getRuleAction(rule);
  return state.status === 'triggered' ? action : getReverseAction(action);
}

export function cancelRuleTimers(equipment: Equipment): Equipment {
  const untimedEntries = Object.entries(equipment.ruleStates).filter(
    ([, state]) => state.status !== 'triggered' || state.endsAt === null,
  );
  return { ...equipment, ruleStates: Object.fromEntries(untimedEntries) };
}

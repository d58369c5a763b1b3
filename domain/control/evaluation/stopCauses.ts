import { getPendingCommand, hasCommandRunEnded, hasConfirmedRunEnded } from '../commands/commands';
import { getRuleCause } from '../commands/switchRequests';
import type { RuleCause, SafetyCause } from '../commands/types';
import type { Equipment } from '../equipment/types';
import { findActivePeriod } from '../rules/activeHours';
import { createRuleCause } from '../rules/ruleSettings';
import { getRuleState } from '../rules/ruleStates';
import type { EvaluationInput } from './evaluationInput';

/** The rule that issued the pending "on" or, with no pending command, caused the current run. */
export function getStartingRuleCause(equipment: Equipment): RuleCause | null {
  const command = getPendingCommand(equipment);
  if (command !== null) return command.action === 'on' ? getRuleCause(command.cause) : null;
  return equipment.state === 'on' ? getRuleCause(equipment.stateCause) : null;
}

/** Set when the rule that turned the equipment on can no longer turn it off. */
export function getInactiveRuleCause({
  equipment,
  rules,
  timezone,
  now,
}: EvaluationInput): RuleCause | null {
  const startCause = getStartingRuleCause(equipment);
  if (startCause === null) return null;

  // The fail-safe also applies in manual mode, until a user's own "on" replaces the rule's.
  const state = getRuleState(equipment, startCause.ruleId);
  if (state.status === 'idle' && state.sourceFault !== null) {
    return { ...startCause, kind: state.sourceFault };
  }
  if (equipment.mode === 'manual') return null;

  const rule = rules.find(({ id }) => id === startCause.ruleId);
  if (rule === undefined) return { ...startCause, kind: 'ruleRemoved' };
  if (!rule.enabled) return createRuleCause('ruleDisabled', rule);
  if (rule.kind === 'sensor' && findActivePeriod(rule, timezone, now) === null) {
    return createRuleCause('activeHoursEnded', rule);
  }
  return null;
}

/** Why equipment that no rule holds on must be off. */
export function getSafetyCause({ equipment, now }: EvaluationInput): SafetyCause | null {
  // A pending command replaces the confirmed run, so that run's end waits for its outcome.
  const command = getPendingCommand(equipment);
  if (command === null) {
    if (equipment.unconfirmedActions.includes('on')) return { kind: 'unconfirmedStart' };
    if (hasConfirmedRunEnded(equipment, now)) return { kind: 'timerEnded' };
  } else if (hasCommandRunEnded(command, now)) {
    return { kind: 'unconfirmedStart' };
  }
  return equipment.kind === 'pump' && equipment.mode === 'auto' ? { kind: 'noActiveRule' } : null;
}

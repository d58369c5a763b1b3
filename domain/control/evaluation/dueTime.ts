import type { EpochMs } from '../../time';
import { getCommandExpiryTime, getPendingCommand } from '../commands/commands';
import { findActivePeriod } from '../rules/activeHours';
import { getRuleState } from '../rules/ruleStates';
import { getNextScheduledSwitch } from '../rules/schedules';
import type { Rule } from '../rules/types';
import type { EvaluationInput } from './evaluationInput';

type OptionalTime = EpochMs | null | undefined;

function listRuleDeadlines(
  rule: Rule,
  { equipment, timezone, now }: EvaluationInput,
): OptionalTime[] {
  if (!rule.enabled) return [];
  if (rule.kind === 'schedule') {
    return equipment.mode === 'auto' ? [getNextScheduledSwitch(rule, timezone, now)?.time] : [];
  }
  const state = getRuleState(equipment, rule.id);
  const timerEnd = state.status === 'triggered' ? state.endsAt : null;
  return [timerEnd, findActivePeriod(rule, timezone, now)?.endTime];
}

/** The next time at which an evaluation without a new reading can have a different outcome. */
export function getNextDueTime(input: EvaluationInput): EpochMs | null {
  const command = getPendingCommand(input.equipment);
  const deadlines = [
    command && getCommandExpiryTime(command),
    command?.endsAt,
    input.equipment.runEndsAt,
    ...input.rules.flatMap((rule) => listRuleDeadlines(rule, input)),
  ].map((time) => time ?? Infinity);
  const dueAt = Math.min(...deadlines.filter((time) => time > input.now));
  return Number.isFinite(dueAt) ? dueAt : null;
}

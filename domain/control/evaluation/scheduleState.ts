import type { EpochMs } from '../../time';
import { IDLE_RULE_STATE } from '../rules/ruleStates';
import { findCurrentOrNextPeriod, isAlwaysOn } from '../rules/schedules';
import type { RuleState, Schedule } from '../rules/types';
import type { EvaluationInput } from './evaluationInput';

function createRunningState(since: EpochMs, endsAt: EpochMs | null): RuleState {
  return { status: 'triggered', since, endsAt, hasStoppedEquipment: false };
}

/**
 * An enabled schedule is triggered during an on-period and released between them. The state depends
 * on the time alone, so a run that was missed during an outage is never replayed.
 */
export function getScheduleState(
  schedule: Schedule,
  { equipment, timezone, now }: EvaluationInput,
): RuleState {
  if (equipment.mode === 'manual') return IDLE_RULE_STATE;
  if (isAlwaysOn(schedule)) return createRunningState(schedule.createdAt, null);

  const period = findCurrentOrNextPeriod(schedule, timezone, now);
  if (period !== null && period.startTime <= now) {
    return createRunningState(period.startTime, period.endTime);
  }
  return { status: 'released', since: schedule.createdAt, cooldownEndsAt: null, isByTimer: false };
}

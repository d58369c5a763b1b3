import { clipPeriods } from '../../periods';
import { DAY_MS, type EpochMs, type TimeRange } from '../../time';
import { listActivePeriods } from './activeHours';
import { getRuleAction, isPastLimit } from './ruleSettings';
import { listSchedulePeriods } from './schedules';
import type { Rule, RuleSettings } from './types';

function listRulePeriods(rule: RuleSettings, timezone: string, range: TimeRange): TimeRange[] {
  return rule.kind === 'schedule'
    ? listSchedulePeriods(rule, timezone, range)
    : listActivePeriods(rule, timezone, range);
}

/** True for a pair such as "above 32" and "below 28", which no single reading triggers together. */
function haveExclusiveLimits(first: RuleSettings, second: RuleSettings): boolean {
  if (first.kind === 'schedule' || second.kind === 'schedule') return false;
  const isSameSensor =
    first.metric === second.metric && first.sourceDeviceId === second.sourceDeviceId;
  return isSameSensor && first.operator !== second.operator && !isPastLimit(first, second.value);
}

/**
 * The enabled rules of the same equipment that can trigger the opposite action at the same time as
 * `settings`. `otherRules` excludes the rule that is being edited.
 */
export function findConflictingRules(
  settings: RuleSettings,
  otherRules: readonly Rule[],
  timezone: string,
  now: EpochMs,
): Rule[] {
  const week = { startTime: now, endTime: now + 7 * DAY_MS };
  const periods = listRulePeriods(settings, timezone, week);
  return otherRules.filter(
    (other) =>
      other.enabled &&
      other.equipmentId === settings.equipmentId &&
      getRuleAction(other) !== getRuleAction(settings) &&
      !haveExclusiveLimits(settings, other) &&
      listRulePeriods(other, timezone, week).some(
        (period) => clipPeriods(periods, period).length > 0,
      ),
  );
}

import type { MetricKey } from '../../metrics';
import type { EpochMs } from '../../time';
import type { Equipment } from '../equipment/types';
import type { ControlSnapshot } from '../evaluation/controlSnapshot';
import { findActivePeriod } from './activeHours';
import { getSourceSamples } from './ruleSources';
import { getRuleState } from './ruleStates';
import { getNextScheduledSwitch, type ScheduledSwitch } from './schedules';
import type { Rule, ScheduleSettings, SensorRule, SourceFault } from './types';

export type RuleStatus =
  | { kind: 'disabled' | 'manualMode' | 'noSource' | SourceFault | 'outsideHours' | 'alwaysOn' }
  | { kind: 'triggered' | 'cooldown'; time: EpochMs }
  | { kind: 'monitoring'; metric: MetricKey; value: number | null }
  | ({ kind: 'nextSwitch' } & ScheduledSwitch);

function getSensorRuleStatus(
  rule: SensorRule,
  equipment: Equipment,
  { devices, timezone, now }: ControlSnapshot,
): RuleStatus {
  const sample = getSourceSamples([rule], devices, now)[rule.id];
  if (sample === undefined) return { kind: 'noSource' };
  if (sample.status !== 'online') return { kind: sample.status };
  if (findActivePeriod(rule, timezone, now) === null) return { kind: 'outsideHours' };

  const state = getRuleState(equipment, rule.id);
  if (state.status === 'triggered') return { kind: 'triggered', time: state.since };
  if (state.cooldownEndsAt !== null && now < state.cooldownEndsAt) {
    return { kind: 'cooldown', time: state.cooldownEndsAt };
  }
  return { kind: 'monitoring', metric: rule.metric, value: sample.value };
}

/** The status that the schedule has while it is enabled and its equipment is in auto mode. */
export function getScheduleStatus(
  schedule: ScheduleSettings,
  timezone: string,
  now: EpochMs,
): RuleStatus {
  const nextSwitch = getNextScheduledSwitch({ ...schedule, enabled: true }, timezone, now);
  return nextSwitch === null ? { kind: 'alwaysOn' } : { kind: 'nextSwitch', ...nextSwitch };
}

/** What the rule is doing, or the first reason why it cannot act. */
export function getRuleStatus(
  rule: Rule,
  equipment: Equipment,
  snapshot: ControlSnapshot,
): RuleStatus {
  if (!rule.enabled) return { kind: 'disabled' };
  if (equipment.mode === 'manual') return { kind: 'manualMode' };
  if (rule.kind === 'sensor') return getSensorRuleStatus(rule, equipment, snapshot);
  return getScheduleStatus(rule, snapshot.timezone, snapshot.now);
}

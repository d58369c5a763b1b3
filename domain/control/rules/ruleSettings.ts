import { roundToStoredPrecision } from '../../metrics';
import type { RuleCause } from '../commands/types';
import type { SwitchState } from '../types';
import type { Rule, RuleSettings, SensorRuleSettings } from './types';

type RuleLimit = Pick<SensorRuleSettings, 'operator' | 'value' | 'hysteresis'>;

/** Removes the fields that the server maintains. */
export function getRuleSettings(rule: Rule): RuleSettings {
  const { id, orgId, greenhouseId, createdAt, lastFiredAt, ...fields } = rule;
  if (fields.kind === 'schedule') return fields;
  const { defaultSource, ...settings } = fields;
  return settings;
}

export function createRuleCause(kind: RuleCause['kind'], rule: Rule): RuleCause {
  return { kind, ruleId: rule.id, rule: getRuleSettings(rule) };
}

export function getRuleAction(rule: RuleSettings): SwitchState {
  return rule.kind === 'schedule' ? 'on' : rule.action;
}

export function getReverseAction(action: SwitchState): SwitchState {
  return action === 'on' ? 'off' : 'on';
}

/** The rule is released by a reading strictly beyond this value. */
export function getReleaseValue({ operator, value, hysteresis }: RuleLimit): number {
  return roundToStoredPrecision(operator === 'gt' ? value - hysteresis : value + hysteresis);
}

export function isPastLimit(rule: RuleLimit, metricValue: number): boolean {
  const limit = roundToStoredPrecision(rule.value);
  return rule.operator === 'gt' ? metricValue > limit : metricValue < limit;
}

export function isPastReleaseValue(rule: RuleLimit, metricValue: number): boolean {
  const releaseValue = getReleaseValue(rule);
  return rule.operator === 'gt' ? metricValue < releaseValue : metricValue > releaseValue;
}

import { MINUTE_MS, type EpochMs } from '../../time';
import {
  getPendingCommand,
  isPossiblyRunning,
  isTimerAwaitingDelivery,
} from '../commands/commands';
import { findActivePeriod } from '../rules/activeHours';
import { isPastLimit, isPastReleaseValue } from '../rules/ruleSettings';
import { getRequestedAction, getRuleState, IDLE_RULE_STATE } from '../rules/ruleStates';
import type { RuleState, SensorRule, SourceFault } from '../rules/types';
import type { EvaluationInput } from './evaluationInput';
import { getStartingRuleCause } from './stopCauses';

/** The end of the cooldown that applies when the rule leaves `state` at `time`. */
function getCooldownEnd(rule: SensorRule, state: RuleState, time: EpochMs): EpochMs | null {
  if (state.status !== 'triggered') return state.cooldownEndsAt;
  if (rule.durationMin === null) return null;
  return time + (rule.cooldownMin ?? rule.durationMin) * MINUTE_MS;
}

function applyTimer(
  rule: SensorRule,
  state: RuleState,
  { equipment, now }: EvaluationInput,
): RuleState {
  if (state.status !== 'triggered' || state.endsAt === null || now < state.endsAt) return state;
  const command = getPendingCommand(equipment);
  if (command?.issuedBy === rule.id && isTimerAwaitingDelivery(command)) return state;

  const cooldownEndsAt = getCooldownEnd(rule, state, state.endsAt);
  // Releasing an "off" rule starts equipment, which its timer may do only if the rule stopped it.
  if (rule.action === 'off' && !state.hasStoppedEquipment) {
    return { ...IDLE_RULE_STATE, cooldownEndsAt };
  }
  return { status: 'released', since: state.endsAt, cooldownEndsAt, isByTimer: true };
}

function triggerRule(
  rule: SensorRule,
  state: RuleState,
  { equipment, now }: EvaluationInput,
): RuleState {
  if (state.status === 'triggered') return state;
  if (state.cooldownEndsAt !== null && now < state.cooldownEndsAt) return state;
  // A timer that ran in manual mode would shorten or delay the first run after a return to auto.
  if (rule.durationMin !== null && equipment.mode === 'manual') return IDLE_RULE_STATE;

  const isStopping = getPendingCommand(equipment)?.action === 'off';
  return {
    status: 'triggered',
    since: now,
    endsAt: rule.durationMin === null ? null : now + rule.durationMin * MINUTE_MS,
    hasStoppedEquipment: rule.action === 'off' && isPossiblyRunning(equipment) && !isStopping,
  };
}

function releaseRule(rule: SensorRule, state: RuleState, now: EpochMs): RuleState {
  if (state.status === 'released') return state;
  const cooldownEndsAt = getCooldownEnd(rule, state, now);
  return { status: 'released', since: now, cooldownEndsAt, isByTimer: false };
}

/** A rule without a working sensor cannot hold a pump on. Every other state is kept. */
function applySourceFault(
  rule: SensorRule,
  state: RuleState,
  sourceFault: SourceFault,
  { equipment, now }: EvaluationInput,
): RuleState {
  // In manual mode a pump that the rule started runs on after the rule is released.
  const isRunningByRule =
    equipment.mode === 'manual' && getStartingRuleCause(equipment)?.ruleId === rule.id;
  const isHoldingOn = getRequestedAction(rule, state) === 'on' || isRunningByRule;
  if (equipment.kind !== 'pump' || !isHoldingOn) return state;
  return { status: 'idle', sourceFault, cooldownEndsAt: getCooldownEnd(rule, state, now) };
}

/** The state of an enabled sensor rule after the time and its sample have been applied. */
export function getNextSensorRuleState(rule: SensorRule, input: EvaluationInput): RuleState {
  if (findActivePeriod(rule, input.timezone, input.now) === null) return IDLE_RULE_STATE;

  const state = applyTimer(rule, getRuleState(input.equipment, rule.id), input);
  const sample = input.samples[rule.id];
  if (sample === undefined) return state;
  if (sample.status !== 'online') return applySourceFault(rule, state, sample.status, input);
  if (sample.value === null) return state;
  if (isPastLimit(rule, sample.value)) return triggerRule(rule, state, input);
  return isPastReleaseValue(rule, sample.value) ? releaseRule(rule, state, input.now) : state;
}

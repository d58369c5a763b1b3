import { OFFLINE_TIMEOUT_MS } from '../../devices/deviceStatus';
import { SECOND_MS, type EpochMs } from '../../time';
import { createStopRequest } from '../commands/switchRequests';
import type { RuleCause, SwitchRequest } from '../commands/types';
import type { Equipment } from '../equipment/types';
import { createRuleCause } from '../rules/ruleSettings';
import { getRequestedAction, getRuleState } from '../rules/ruleStates';
import type { Rule, RuleState } from '../rules/types';
import type { EvaluationInput } from './evaluationInput';

interface ActiveRule {
  rule: Rule;
  state: Exclude<RuleState, { status: 'idle' }>;
}

function isRequestingOff({ rule, state }: ActiveRule): boolean {
  return getRequestedAction(rule, state) === 'off';
}

function isRunningSchedule({ rule, state }: ActiveRule): boolean {
  return rule.kind === 'schedule' && state.status === 'triggered';
}

/** The rules that are not idle, the most recently changed first. */
function listActiveRules(equipment: Equipment, rules: readonly Rule[]): ActiveRule[] {
  return rules
    .flatMap((rule) => {
      const state = getRuleState(equipment, rule.id);
      return state.status === 'idle' ? [] : [{ rule, state }];
    })
    .sort(
      (first, second) =>
        second.state.since - first.state.since || (first.rule.id < second.rule.id ? -1 : 1),
    );
}

/** The most recently triggered rules decide, or else all released rules. Among them, off wins. */
function selectDecidingRule(activeRules: ActiveRule[]): ActiveRule | undefined {
  const triggeredRules = activeRules.filter(({ state }) => state.status === 'triggered');
  const latestTriggerTime = triggeredRules[0]?.state.since;
  const candidates =
    latestTriggerTime === undefined
      ? activeRules
      : triggeredRules.filter(({ state }) => state.since === latestTriggerTime);
  return candidates.find(isRequestingOff) ?? candidates[0];
}

function createCause({ rule, state }: ActiveRule): RuleCause {
  if (state.status === 'triggered') return createRuleCause('ruleTriggered', rule);
  return createRuleCause(state.isByTimer ? 'ruleTimerEnded' : 'ruleReleased', rule);
}

function createStartRequest(
  activeRule: ActiveRule,
  equipment: Equipment,
  now: EpochMs,
): SwitchRequest {
  const { rule, state } = activeRule;
  const isNewTrigger = state.status === 'triggered' && state.since === now;
  const isSensorDrivenPump = rule.kind === 'sensor' && equipment.kind === 'pump';
  return {
    action: 'on',
    cause: createCause(activeRule),
    endsAt: state.status === 'triggered' ? state.endsAt : null,
    // A later command of the same trigger keeps `endsAt`, so that a retry never extends the run.
    durationMin: rule.kind === 'sensor' && isNewTrigger ? rule.durationMin : null,
    offlineTimeoutSeconds: isSensorDrivenPump ? OFFLINE_TIMEOUT_MS / SECOND_MS : null,
  };
}

/** What the rules and schedules request of the equipment. Null means unchanged. */
export function getTargetState({ equipment, rules, now }: EvaluationInput): SwitchRequest | null {
  if (equipment.mode === 'manual') return null;
  const activeRules = listActiveRules(equipment, rules);
  const decidingRule = selectDecidingRule(activeRules);
  if (decidingRule === undefined) return null;
  if (isRequestingOff(decidingRule)) return createStopRequest(createCause(decidingRule));

  // A scheduled pump must not get a sensor rule's timer or offline timeout.
  const pumpSchedule = equipment.kind === 'pump' ? activeRules.find(isRunningSchedule) : undefined;
  return createStartRequest(pumpSchedule ?? decidingRule, equipment, now);
}

import {
  createEmptyUpdate,
  expirePendingCommand,
  getCommandExpiryTime,
  getPendingCommand,
  isCommandUnsuccessful,
  issueCommand,
  type EquipmentUpdate,
} from '../commands/commands';
import { applyUnconfirmedTimer } from '../commands/manualControl';
import { getRuleCause } from '../commands/switchRequests';
import type { SwitchRequest } from '../commands/types';
import type { Equipment } from '../equipment/types';
import { getRuleState } from '../rules/ruleStates';
import type { RuleState } from '../rules/types';
import { getNextDueTime } from './dueTime';
import type { EvaluationInput } from './evaluationInput';
import { getReconcilingSwitch } from './relayReconciliation';
import { getRequiredSwitch } from './requiredSwitch';
import { getScheduleState } from './scheduleState';
import { getNextSensorRuleState } from './sensorRuleState';
import { getTargetState } from './targetState';

/** In manual mode a rule's undelivered "on" is obsolete, because the rule would never reverse it. */
function expireObsoleteCommand({ equipment, now }: EvaluationInput): EquipmentUpdate {
  const command = getPendingCommand(equipment);
  if (command === null) return createEmptyUpdate(equipment);

  const isQueuedRuleStart =
    command.source === 'rule' && command.action === 'on' && command.status === 'queued';
  const isObsolete =
    now >= getCommandExpiryTime(command) || (equipment.mode === 'manual' && isQueuedRuleStart);
  return isObsolete ? expirePendingCommand(equipment, now) : createEmptyUpdate(equipment);
}

function advanceRuleStates(input: EvaluationInput): Equipment {
  const ruleStates: Record<string, RuleState> = {};
  for (const rule of input.rules.filter(({ enabled }) => enabled)) {
    ruleStates[rule.id] =
      rule.kind === 'schedule'
        ? getScheduleState(rule, input)
        : getNextSensorRuleState(rule, input);
  }
  return { ...input.equipment, ruleStates };
}

/** The rule that holds running equipment on becomes its cause, so that rule's end turns it off. */
function attributeRunToTarget(equipment: Equipment, target: SwitchRequest | null): Equipment {
  if (equipment.state !== 'on' || target?.action !== 'on') return equipment;
  const { stateCause } = equipment;
  const isSameRule = getRuleCause(stateCause)?.ruleId === getRuleCause(target.cause)?.ruleId;
  if (stateCause?.kind === 'restore' && isSameRule) return equipment;
  return { ...equipment, stateCause: target.cause };
}

/** True when the latest command was an unsuccessful automatic attempt at the same switch. */
function isRetryRequest(equipment: Equipment, request: SwitchRequest): boolean {
  const command = equipment.latestCommand;
  if (command === null || !isCommandUnsuccessful(command)) return false;
  if (command.source === 'user' || command.action !== request.action) return false;

  const ruleCause = getRuleCause(request.cause);
  const state = ruleCause && getRuleState(equipment, ruleCause.ruleId);
  const isNewTrigger = state !== null && state.status !== 'idle' && state.since > command.createdAt;
  return !isNewTrigger;
}

function issueRequiredCommand(
  input: EvaluationInput,
  target: SwitchRequest | null,
): EquipmentUpdate | null {
  const request = getRequiredSwitch(input, target) ?? getReconcilingSwitch(input, target);
  if (request === null) return null;
  const isRetry = isRetryRequest(input.equipment, request);
  if (isRetry && !input.canRetry) return null;
  return issueCommand(input.equipment, { ...request, isRetry }, input.now);
}

/**
 * Makes every automatic decision about one equipment. Ingest, callables, command results, the
 * every-minute job and the rule preview all call it.
 */
export function evaluateEquipment(input: EvaluationInput): EquipmentUpdate {
  const expiry = expireObsoleteCommand(input);
  let equipment = advanceRuleStates({
    ...input,
    equipment: applyUnconfirmedTimer(expiry.equipment),
  });

  const target = getTargetState({ ...input, equipment });
  equipment = attributeRunToTarget(equipment, target);

  const commandUpdate = issueRequiredCommand({ ...input, equipment }, target);
  equipment = commandUpdate?.equipment ?? equipment;

  return {
    equipment: { ...equipment, dueAt: getNextDueTime({ ...input, equipment }) },
    expiredCommand: expiry.expiredCommand ?? commandUpdate?.expiredCommand ?? null,
    issuedCommand: commandUpdate?.issuedCommand ?? null,
  };
}

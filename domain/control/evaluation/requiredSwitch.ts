import type { EpochMs } from '../../time';
import { getPendingCommand, hasCommandRunEnded, hasConfirmedRunEnded } from '../commands/commands';
import { createStopRequest, getRuleCause, hasRunTimeLeft } from '../commands/switchRequests';
import type { SwitchRequest } from '../commands/types';
import type { Equipment } from '../equipment/types';
import type { SwitchState } from '../types';
import type { EvaluationInput } from './evaluationInput';
import { getInactiveRuleCause, getSafetyCause } from './stopCauses';

/** The pending command's action, or else `state`. Unknown after a timer's end or a lost result. */
function getExpectedRelayState(equipment: Equipment, now: EpochMs): SwitchState | 'unknown' {
  const command = getPendingCommand(equipment);
  if (command !== null) return hasCommandRunEnded(command, now) ? 'unknown' : command.action;

  const isUnconfirmed = equipment.unconfirmedActions.some((action) => action !== equipment.state);
  return isUnconfirmed || hasConfirmedRunEnded(equipment, now) ? 'unknown' : equipment.state;
}

/**
 * True when the relay is on as requested, but the controller would stop it at the wrong time: the
 * rule's end has changed, or a pump has passed between a user, a sensor rule and a schedule, which
 * differ in whether it stops during an outage.
 */
function hasOutdatedStopConditions(equipment: Equipment, target: SwitchRequest): boolean {
  const command = getPendingCommand(equipment) ?? equipment.confirmedCommand;
  if (command === null) return false;
  const commandCause = getRuleCause(command.cause);
  const targetCause = getRuleCause(target.cause);
  if (equipment.kind === 'pump' && commandCause?.rule.kind !== targetCause?.rule.kind) return true;
  return commandCause?.ruleId === targetCause?.ruleId && command.endsAt !== target.endsAt;
}

/** The switch that brings the relay to `target` or to a safe state. Null if it is there already. */
export function getRequiredSwitch(
  input: EvaluationInput,
  target: SwitchRequest | null,
): SwitchRequest | null {
  const { equipment, now } = input;
  const relayState = getExpectedRelayState(equipment, now);

  if (target?.action === 'on') {
    const isRequired = relayState !== 'on' || hasOutdatedStopConditions(equipment, target);
    return isRequired && hasRunTimeLeft(target, now) ? target : null;
  }
  if (relayState === 'off') return null;
  const cause = getInactiveRuleCause(input) ?? target?.cause ?? getSafetyCause(input);
  return cause && createStopRequest(cause);
}

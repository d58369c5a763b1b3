import type { EpochMs } from '../time';
import { getPendingCommand, hasCommandRunEnded, hasConfirmedRunEnded } from './commands';
import type { EvaluationInput } from './evaluationInput';
import { getInactiveRuleCause, getSafetyCause } from './stopCauses';
import { createStopRequest, getRuleCause, hasRunTimeLeft } from './switchRequests';
import type { Equipment, SwitchRequest, SwitchState } from './types';

/** The pending command's action or else the state, unless a timer or lost result puts it in doubt. */
function getExpectedRelayState(equipment: Equipment, now: EpochMs): SwitchState | 'unknown' {
  const command = getPendingCommand(equipment);
  if (command !== null) return hasCommandRunEnded(command, now) ? 'unknown' : command.action;

  const isUnconfirmed = equipment.unconfirmedActions.some((action) => action !== equipment.state);
  return isUnconfirmed || hasConfirmedRunEnded(equipment, now) ? 'unknown' : equipment.state;
}

function canControllerStop({ endsAt, offlineTimeoutSeconds }: SwitchRequest): boolean {
  return endsAt !== null || offlineTimeoutSeconds !== null;
}

/**
 * True when the relay is on as requested, but the controller would stop it at the wrong time: the
 * rule's end has changed, or a rule has taken over a pump that nothing stops without the server.
 */
function hasOutdatedStopConditions(equipment: Equipment, target: SwitchRequest): boolean {
  const command = getPendingCommand(equipment) ?? equipment.confirmedCommand;
  if (command === null) return false;
  if (getRuleCause(command.cause)?.ruleId === getRuleCause(target.cause)?.ruleId) {
    return command.endsAt !== target.endsAt;
  }
  const isUnlimitedManualRun = getRuleCause(command.cause) === null && !canControllerStop(command);
  return equipment.kind === 'pump' && isUnlimitedManualRun && canControllerStop(target);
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

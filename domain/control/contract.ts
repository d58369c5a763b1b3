import type { Callable, IdempotentInput } from '../callableTypes';
import type { SwitchCause } from './commands/types';
import type { EquipmentMode, EquipmentSettings } from './equipment/types';
import type { RuleSettings, ScheduleSettings, SensorRuleSettings } from './rules/types';
import type { SwitchState } from './types';

type RuleTarget = IdempotentInput & { ruleId?: string; greenhouseId: string };
type OptionalRuleField = 'cooldownMin' | 'sourceDeviceId';

export interface ControlCallables {
  createEquipment: Callable<EquipmentSettings & IdempotentInput, { equipmentId: string }>;
  updateEquipment: Callable<EquipmentSettings & { equipmentId: string }>;
  removeEquipment: Callable<{ equipmentId: string }>;
  switchEquipment: Callable<
    IdempotentInput & {
      equipmentId: string;
      action: SwitchState;
      durationMin?: number | null;
      /** The caller's earlier requests, which must issue no command if they arrive after this one. */
      supersededRequestIds?: string[];
    },
    { commandId: string }
  >;
  setEquipmentMode: Callable<{ equipmentId: string; mode: EquipmentMode }>;
  requestFastPolling: Callable<{ greenhouseId: string }>;
  saveRule: Callable<
    RuleTarget &
      Omit<SensorRuleSettings, 'kind' | OptionalRuleField> &
      Partial<Pick<SensorRuleSettings, OptionalRuleField>>,
    { ruleId: string }
  >;
  saveSchedule: Callable<RuleTarget & Omit<ScheduleSettings, 'kind'>, { ruleId: string }>;
  setRuleEnabled: Callable<{ ruleId: string; enabled: boolean }>;
  deleteRule: Callable<{ ruleId: string }>;
}

/** `equipmentRunning` refuses a change of device, channel or kind while the relay may be on. */
export type ControlErrorReason = 'channelInUse' | 'equipmentRunning' | 'ruleLimitReached';

/** `targetName` is the equipment's name in each of these entries. */
export interface ControlLogDetails {
  createEquipment: { after: EquipmentSettings };
  updateEquipment: { before: EquipmentSettings; after: EquipmentSettings };
  removeEquipment: { before: EquipmentSettings };
  switchEquipment: { action: SwitchState; durationMin: number | null };
  switchAutomatically: { action: SwitchState; cause: SwitchCause };
  setEquipmentMode: { before: EquipmentMode; after: EquipmentMode };
  saveRule: { before: RuleSettings | null; after: RuleSettings };
  deleteRule: { before: RuleSettings };
}

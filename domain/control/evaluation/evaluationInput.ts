import type { EpochMs } from '../../time';
import type { Equipment } from '../equipment/types';
import type { Rule, SourceFault } from '../rules/types';
import type { SwitchState } from '../types';

/** What a sensor rule's source device reports. `value` is null when it is missing or stale. */
export type SourceSample = { status: 'online'; value: number | null } | { status: SourceFault };

export interface EvaluationInput {
  equipment: Equipment;
  /** Every rule and schedule of the equipment, disabled ones included. */
  rules: readonly Rule[];
  /** Keyed by rule ID. Without a sample, only the time can change a rule's state. */
  samples: Record<string, SourceSample>;
  /** The equipment's entry in the `relayStates` of a fresh reading. */
  relayReport?: { state: SwitchState; sampledAt: EpochMs };
  /** True on a fresh reading or a user's change. Otherwise no unsuccessful command is repeated. */
  canRetry: boolean;
  timezone: string;
  now: EpochMs;
}

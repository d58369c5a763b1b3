import type { EpochMs } from '../time';

export type SwitchState = 'on' | 'off';

/** The fields of a Device document that equipment control maintains. */
export interface DeviceControlState {
  fastPollingUntil: EpochMs | null;
  equipmentIds: string[];
}

export const INITIAL_DEVICE_CONTROL_STATE: DeviceControlState = {
  fastPollingUntil: null,
  equipmentIds: [],
};

import { randomUUID } from 'expo-crypto';

import type { SwitchState } from '@/domain/control/types';
import { useCallable, type CallResult } from '@/hooks/useCallable';

export interface ManualSwitch {
  action: SwitchState;
  durationMin: number | null;
}

export const SWITCH_OFF: ManualSwitch = { action: 'off', durationMin: null };

type SwitchCall = (
  equipmentId: string,
  request: ManualSwitch,
) => Promise<CallResult<{ commandId: string }>>;

/**
 * Each call has its own `requestId`. With the ID of an earlier "off" whose response was lost, the
 * server would repeat that result and leave equipment on that has been started since.
 */
export function useSwitchCall(options?: { showsErrorToast: boolean }): SwitchCall {
  const { call } = useCallable('switchEquipment', options);
  return (equipmentId, request) => call({ equipmentId, ...request, requestId: randomUUID() });
}

import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { MAX_SUPERSEDED_REQUEST_COUNT } from '@/domain/control/limits';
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
 *
 * Calls can arrive in any order, even after a timeout. Each one supersedes the unconfirmed calls
 * before it, so the last tap wins and an "off" never waits for an "on".
 */
export function useSwitchCall(options?: { showsErrorToast: boolean }): SwitchCall {
  const { call } = useCallable('switchEquipment', options);
  const unconfirmedIdsByEquipment = useRef(new Map<string, Set<string>>());

  return async (equipmentId, request) => {
    const unconfirmedIds = unconfirmedIdsByEquipment.current.get(equipmentId) ?? new Set();
    const supersededRequestIds = [...unconfirmedIds].slice(-MAX_SUPERSEDED_REQUEST_COUNT);
    const requestId = randomUUID();
    unconfirmedIdsByEquipment.current.set(equipmentId, unconfirmedIds.add(requestId));

    const result = await call({ equipmentId, ...request, requestId, supersededRequestIds });
    if (result.status === 'success') {
      for (const id of [requestId, ...supersededRequestIds]) unconfirmedIds.delete(id);
    }
    return result;
  };
}

import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { CallableInput, CallableOutput } from '@/domain/callables';
import { BackendError, getFailureReason } from '@/firebase/backendError';
import { subscribeToAppResume } from '@/platform/appResume';

import { LOADING_STATE, type QueryState } from './queries/queryState';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

interface InviteQuery<Data> {
  state: QueryState<Data>;
  /** Keeps the loaded data while it runs, and if it fails. */
  refreshData: () => Promise<void>;
  /** Starts again from the loading state. */
  reloadData: () => void;
}

/**
 * A recipient cannot listen to `invites`, so this calls the server on focus, on reconnection and on
 * each return to the app. `input` must not change while the component is mounted.
 */
export function useInviteQuery<Name extends 'getInvite' | 'listPendingInvites'>(
  name: Name,
  input: CallableInput<Name>,
): InviteQuery<CallableOutput<Name>> {
  const { backend } = useServices();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const [state, setState] = useState<QueryState<CallableOutput<Name>>>(LOADING_STATE);
  const latestRequestId = useRef(0);

  function refreshData(): Promise<void> {
    const requestId = ++latestRequestId.current;
    const response = isOnline
      ? backend.callFunction(name, input)
      : Promise.reject(new BackendError('offline'));
    return response.then(
      (data) => {
        if (requestId === latestRequestId.current) setState({ status: 'ready', data });
      },
      (error: unknown) => {
        if (requestId !== latestRequestId.current) return;
        const errorState = { status: 'error', reason: getFailureReason(error) } as const;
        setState((current) => (current.status === 'ready' ? current : errorState));
      },
    );
  }

  function reloadData(): void {
    setState(LOADING_STATE);
    void refreshData();
  }

  const refreshInBackground = useEffectEvent(() => void refreshData());
  useEffect(() => {
    if (!isFocused) return;
    refreshInBackground();
    return subscribeToAppResume(() => refreshInBackground());
  }, [isFocused, isOnline]);

  return { state, refreshData, reloadData };
}

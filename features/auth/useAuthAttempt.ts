import { useEffect, useRef, useState } from 'react';

import { SECOND_MS } from '@/domain/time';
import { getFailureReason, type FailureReason } from '@/firebase/backendError';

/** The SDK's own timeout is 30 s or more, and its requests cannot be cancelled. */
const AUTH_TIMEOUT_MS = 15 * SECOND_MS;

export type AttemptState =
  | { status: 'idle' | 'pending' | 'timedOut' | 'succeeded' }
  | { status: 'failed'; reason: FailureReason };

interface AuthAttempt {
  state: AttemptState;
  startAttempt: (operation: () => Promise<unknown>) => void;
}

/** The success of any attempt counts, however late. Only the latest attempt's failure does. */
export function useAuthAttempt(): AuthAttempt {
  const [state, setState] = useState<AttemptState>({ status: 'idle' });
  const latestAttemptId = useRef(0);

  useEffect(() => {
    if (state.status !== 'pending') return;
    const timer = setTimeout(() => setState({ status: 'timedOut' }), AUTH_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [state]);

  function startAttempt(operation: () => Promise<unknown>): void {
    if (state.status === 'pending' || state.status === 'succeeded') return;
    const attemptId = ++latestAttemptId.current;
    setState({ status: 'pending' });
    operation().then(
      () => setState({ status: 'succeeded' }),
      (error: unknown) => {
        if (attemptId !== latestAttemptId.current) return;
        const failedState = { status: 'failed', reason: getFailureReason(error) } as const;
        setState((current) => (current.status === 'succeeded' ? current : failedState));
      },
    );
  }

  return { state, startAttempt };
}

import { randomUUID } from 'expo-crypto';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CallableInput, CallableName, CallableOutput } from '@/domain/callables';
import { MINUTE_MS, type EpochMs } from '@/domain/time';
import { BackendError, getFailureReason, type FailureReason } from '@/firebase/backendError';
import { addRequestId } from '@/firebase/callables';

import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** After this time the same input is a new request: switching a pump on again must switch it on. */
const RETRY_WINDOW_MS = 5 * MINUTE_MS;

export type CallResult<Output> =
  | { status: 'success'; output: Output }
  | { status: 'failure'; reason: FailureReason }
  /** The same input was already being sent. The first call receives the result. */
  | { status: 'duplicate' };

interface CallableOptions {
  /** Pass false when the screen shows `errorMessage` or the reason itself. */
  showsErrorToast?: boolean;
}

interface CallableAction<Name extends CallableName> {
  /** Never rejects. While offline it fails at once, and nothing is sent or queued. */
  call: (input: CallableInput<Name>) => Promise<CallResult<CallableOutput<Name>>>;
  isPending: boolean;
  /** The translated reason of the last failure, until the next call. */
  errorMessage: string | null;
}

interface Submission {
  requestId: string;
  /** Null while the call is pending. */
  failedAt: EpochMs | null;
}

export function useCallable<Name extends CallableName>(
  name: Name,
  { showsErrorToast = true }: CallableOptions = {},
): CallableAction<Name> {
  const { backend } = useServices();
  const { t } = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const submissionsByInput = useRef(new Map<string, Submission>());
  const [pendingCount, setPendingCount] = useState(0);
  const [failureReason, setFailureReason] = useState<FailureReason | null>(null);

  const call = useCallback<CallableAction<Name>['call']>(
    async (input) => {
      const inputKey = JSON.stringify(input);
      const previous = submissionsByInput.current.get(inputKey);
      if (previous?.failedAt === null) return { status: 'duplicate' };

      // A failed call may have been committed with its response lost, so a retry repeats its ID.
      const isRetry = previous !== undefined && Date.now() - previous.failedAt < RETRY_WINDOW_MS;
      const requestId = isRetry ? previous.requestId : randomUUID();
      submissionsByInput.current.set(inputKey, { requestId, failedAt: null });
      setFailureReason(null);
      setPendingCount((count) => count + 1);
      try {
        if (!isOnline) throw new BackendError('offline');
        const output = await backend.callFunction(name, addRequestId(name, input, requestId));
        submissionsByInput.current.delete(inputKey);
        return { status: 'success', output };
      } catch (error) {
        const reason = getFailureReason(error);
        submissionsByInput.current.set(inputKey, { requestId, failedAt: Date.now() });
        setFailureReason(reason);
        if (showsErrorToast) showToast({ kind: 'error', message: t(`errors.${reason}`) });
        return { status: 'failure', reason };
      } finally {
        setPendingCount((count) => count - 1);
      }
    },
    [backend, name, isOnline, showsErrorToast, showToast, t],
  );

  return {
    call,
    isPending: pendingCount > 0,
    errorMessage: failureReason === null ? null : t(`errors.${failureReason}`),
  };
}

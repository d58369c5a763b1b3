import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import type { CallableInput } from '@/domain/callables';

import { useCallable } from './useCallable';
import { useToast } from './useToast';

interface RemovalOptions {
  /** Whether the listener still has the document. */
  isListed: boolean;
  successMessage: string;
  returnPath: string;
}

export interface Removal {
  sendRequest: () => Promise<void>;
  errorMessage: string | undefined;
  isComplete: boolean;
}

/**
 * Removes the subject of a screen, then leaves the screen. The listener can report the removal
 * before the call returns, so call this above the component that unmounts with the document.
 */
export function useRemoval<Name extends 'deleteGreenhouse' | 'removeDevice'>(
  callableName: Name,
  input: CallableInput<Name>,
  { isListed, successMessage, returnPath }: RemovalOptions,
): Removal {
  const showToast = useToast();
  const { call, isPending, errorMessage } = useCallable(callableName, { showsErrorToast: false });
  const [isComplete, setIsComplete] = useState(false);
  if (isPending && !isListed && !isComplete) setIsComplete(true);

  const leaveScreen = useEffectEvent(() => {
    showToast({ message: successMessage });
    router.dismissTo(returnPath);
  });
  useEffect(() => {
    if (isComplete) leaveScreen();
  }, [isComplete]);

  async function sendRequest(): Promise<void> {
    const result = await call(input);
    if (result.status === 'success') setIsComplete(true);
  }

  return { sendRequest, errorMessage: errorMessage ?? undefined, isComplete };
}

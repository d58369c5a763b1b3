import { useRef, useState } from 'react';

import type { CallResult } from './useCallable';

interface OptimisticValue<Value> {
  value: Value;
  isPending: boolean;
  saveValue: (value: Value) => Promise<void>;
}

/**
 * Shows the last requested value until the listener delivers it as `storedValue` or its call fails.
 * Calls are sent one at a time, because concurrent ones can commit in any order.
 */
export function useOptimisticValue<Value extends string | boolean>(
  storedValue: Value,
  sendValue: (value: Value) => Promise<CallResult<unknown>>,
): OptimisticValue<Value> {
  const [requestedValue, setRequestedValue] = useState<Value | null>(null);
  const [pendingCallCount, setPendingCallCount] = useState(0);
  const lastCall = useRef<Promise<unknown>>(Promise.resolve());
  // While an earlier call is pending, it can still overwrite `storedValue`.
  if (requestedValue === storedValue && pendingCallCount <= 1) setRequestedValue(null);

  async function saveValue(value: Value): Promise<void> {
    setRequestedValue(value);
    setPendingCallCount((count) => count + 1);
    const call = lastCall.current.then(() => sendValue(value));
    lastCall.current = call;

    const result = await call;
    setPendingCallCount((count) => count - 1);
    if (result.status !== 'success' && call === lastCall.current) setRequestedValue(null);
  }

  return { value: requestedValue ?? storedValue, isPending: requestedValue !== null, saveValue };
}

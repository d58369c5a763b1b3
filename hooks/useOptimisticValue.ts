import { useState } from 'react';

import type { CallResult } from './useCallable';

interface OptimisticValue<Value> {
  value: Value;
  isPending: boolean;
  saveValue: (value: Value) => Promise<void>;
}

/** Shows a requested value until the listener delivers it as `storedValue` or the call fails. */
export function useOptimisticValue<Value extends string | boolean>(
  storedValue: Value,
  sendValue: (value: Value) => Promise<CallResult<unknown>>,
): OptimisticValue<Value> {
  const [requestedValue, setRequestedValue] = useState<Value | null>(null);
  if (requestedValue === storedValue) setRequestedValue(null);

  async function saveValue(value: Value): Promise<void> {
    setRequestedValue(value);
    const result = await sendValue(value);
    if (result.status !== 'success') setRequestedValue(null);
  }

  return { value: requestedValue ?? storedValue, isPending: requestedValue !== null, saveValue };
}

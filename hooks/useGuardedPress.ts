import { useRef, useState } from 'react';

interface GuardedPress {
  handlePress: () => Promise<void>;
  isPending: boolean;
}

/** Ignores presses until the promise returned by `onPress`, if any, has settled. */
export function useGuardedPress(onPress: () => unknown): GuardedPress {
  // The ref also blocks a second press that arrives before the next render.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function handlePress(): Promise<void> {
    if (isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;

    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { handlePress, isPending };
}

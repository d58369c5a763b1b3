import { createContext, useContext, useEffect, useState } from 'react';

import { SECOND_MS, type EpochMs } from '@/domain/time';
import { subscribeToAppResume } from '@/platform/appResume';

const DEFAULT_TICK_INTERVAL_MS = 10 * SECOND_MS;

/** Server time minus the phone's time, in milliseconds. */
export const ClockOffsetContext = createContext(0);

/**
 * The server's time, updated every `tickIntervalMs` and on return from the background. Each tick
 * renders the calling component, so call it in the smallest component that shows a time.
 */
export function useNow(tickIntervalMs = DEFAULT_TICK_INTERVAL_MS): EpochMs {
  const offsetMs = useContext(ClockOffsetContext);
  const [phoneTime, setPhoneTime] = useState(Date.now);

  useEffect(() => {
    const updateTime = (): void => setPhoneTime(Date.now());
    const timer = setInterval(updateTime, tickIntervalMs);
    const unsubscribe = subscribeToAppResume(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [tickIntervalMs]);

  return phoneTime + offsetMs;
}

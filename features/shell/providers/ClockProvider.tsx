import { useEffect, type PropsWithChildren, type ReactElement } from 'react';

import type { FunctionsClient } from '@/firebase/backend';
import { useIsOnline } from '@/hooks/useIsOnline';
import { ClockOffsetContext } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { useStoredValue } from '@/hooks/useStoredValue';
import { subscribeToAppResume } from '@/platform/appResume';
import { Retrier } from '@/platform/Retrier';

function parseOffset(storedValue: unknown): number | null {
  return typeof storedValue === 'number' ? storedValue : null;
}

/**
 * The server read its clock at some time between the request and the response. This returns the
 * smallest offset that agrees with that, so a slow call never shifts a clock that is right.
 */
async function measureClockOffsetMs(functions: FunctionsClient): Promise<number> {
  const requestTime = Date.now();
  const response = await functions.callFunction('getServerTime', {});
  const serverTime = Date.parse(response.serverTime);
  return Math.min(Math.max(0, serverTime - Date.now()), serverTime - requestTime);
}

export function ClockProvider({ children }: PropsWithChildren): ReactElement {
  const { backend } = useServices();
  const isSignedIn = useSession().account !== null;
  const isOnline = useIsOnline();
  const { value: offsetMs, setValue: setOffsetMs } = useStoredValue('clockOffsetMs', parseOffset);

  useEffect(() => {
    if (!isSignedIn || !isOnline) return;
    const retrier = new Retrier('getServerTime');
    function synchroniseClock(): void {
      retrier.runOperation(() => measureClockOffsetMs(backend).then(setOffsetMs));
    }
    synchroniseClock();
    const unsubscribe = subscribeToAppResume(synchroniseClock);
    return () => {
      retrier.stop();
      unsubscribe();
    };
  }, [backend, isSignedIn, isOnline, setOffsetMs]);

  return <ClockOffsetContext value={offsetMs ?? 0}>{children}</ClockOffsetContext>;
}

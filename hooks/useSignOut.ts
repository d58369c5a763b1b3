import { useState } from 'react';

import { SECOND_MS } from '@/domain/time';
import { logError } from '@/platform/logError';

import { usePushRegistration } from './usePushRegistration';
import { useServices } from './useServices';

const TOKEN_REMOVAL_TIMEOUT_MS = 5 * SECOND_MS;

export function useSignOut(): { signOut: () => Promise<void>; isPending: boolean } {
  const { backend } = useServices();
  const { unregisterToken } = usePushRegistration();
  const [isPending, setIsPending] = useState(false);

  async function signOut(): Promise<void> {
    setIsPending(true);
    // A failed removal must not keep the user signed in: the phone also invalidates its token.
    await Promise.race([
      unregisterToken().catch((error: unknown) => logError('unregisterPushToken', error)),
      new Promise((resolve) => setTimeout(resolve, TOKEN_REMOVAL_TIMEOUT_MS)),
    ]);
    await backend.auth.signOut();
    setIsPending(false);
  }

  return { signOut, isPending };
}

import { SECOND_MS } from '@/domain/time';
import { logError } from '@/platform/logError';

import { useGuardedPress } from './useGuardedPress';
import { usePushRegistration } from './usePushRegistration';
import { useServices } from './useServices';

const TOKEN_REMOVAL_TIMEOUT_MS = 5 * SECOND_MS;

export function useSignOut(): { signOut: () => Promise<void>; isPending: boolean } {
  const { backend } = useServices();
  const { unregisterToken } = usePushRegistration();

  async function signOut(): Promise<void> {
    // A failed removal must not keep the user signed in: the phone also invalidates its token.
    await Promise.race([
      unregisterToken().catch((error: unknown) => logError('unregisterPushToken', error)),
      new Promise((resolve) => setTimeout(resolve, TOKEN_REMOVAL_TIMEOUT_MS)),
    ]);
    await backend.auth.signOut();
  }

  const { handlePress, isPending } = useGuardedPress(signOut);
  return { signOut: handlePress, isPending };
}

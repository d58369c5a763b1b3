import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';

import type { PushToken } from '@/domain/teams/types';
import { useIsOnline } from '@/hooks/useIsOnline';
import { PushRegistrationContext, type PushRegistration } from '@/hooks/usePushRegistration';
import { useServices } from '@/hooks/useServices';
import { useSession, useUser } from '@/hooks/useSession';
import { subscribeToAppResume } from '@/platform/appResume';
import type { PushPermission } from '@/platform/pushGateway';
import { Retrier } from '@/platform/Retrier';

export function PushProvider({ children }: PropsWithChildren): ReactElement {
  const { backend, pushGateway } = useServices();
  const userId = useUser()?.id ?? null;
  const isSignedOut = useSession().status === 'signedOut';
  const isOnline = useIsOnline();
  const [permission, setPermission] = useState<PushPermission | null>(null);
  const [currentToken, setCurrentToken] = useState<PushToken | null>(null);

  useEffect(() => {
    const readPermission = (): void => void pushGateway.getPermission().then(setPermission);
    readPermission();
    return subscribeToAppResume(readPermission);
  }, [pushGateway]);

  useEffect(() => {
    if (userId === null || permission !== 'granted' || !isOnline) return;
    // `register` also reports its result as a token change.
    let sentToken: string | null = null;

    async function sendToken(pushToken: PushToken | null): Promise<void> {
      if (pushToken === null || pushToken.token === sentToken) return;
      sentToken = pushToken.token;
      setCurrentToken(pushToken);
      try {
        await backend.callFunction('registerPushToken', pushToken);
      } catch (error) {
        sentToken = null;
        throw error;
      }
    }

    const retrier = new Retrier('registerPushToken');
    const registerToken = (): void =>
      retrier.runOperation(() => pushGateway.register().then(sendToken));
    registerToken();
    const unsubscribes = [
      pushGateway.subscribeToTokenChanges((token) => retrier.runOperation(() => sendToken(token))),
      subscribeToAppResume(registerToken),
    ];
    return () => {
      retrier.stop();
      unsubscribes.forEach((unsubscribe) => unsubscribe());
    };
  }, [backend, pushGateway, userId, permission, isOnline]);

  // After an offline sign-out the server still has the token, and Android can invalidate it only
  // online, so this runs again after a failure and when the connection returns.
  useEffect(() => {
    if (!isSignedOut) return;
    const retrier = new Retrier('Invalidating the push token');
    retrier.runOperation(() => pushGateway.unregister());
    return () => retrier.stop();
  }, [pushGateway, isSignedOut, isOnline]);

  const registration = useMemo(
    (): PushRegistration => ({
      permission,
      async requestPermission() {
        const newPermission = await pushGateway.requestPermission();
        setPermission(newPermission);
        return newPermission;
      },
      async unregisterToken() {
        if (currentToken === null || !isOnline) return;
        await backend.callFunction('unregisterPushToken', currentToken);
      },
    }),
    [backend, pushGateway, permission, currentToken, isOnline],
  );

  return <PushRegistrationContext value={registration}>{children}</PushRegistrationContext>;
}

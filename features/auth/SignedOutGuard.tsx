import { Redirect } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';

import { LoadingScreen } from '@/components/navigation/LoadingScreen';
import { useSession } from '@/hooks/useSession';

import { useReturnPath } from './useReturnPath';

interface SignedOutGuardProps {
  /** Keeps `children` on screen between the creation of an account and that of its organisation. */
  awaitingMembership?: boolean;
}

/** Sends a signed-in user to the route's `returnTo` path, or to the Dashboard. */
export function SignedOutGuard({
  awaitingMembership = false,
  children,
}: PropsWithChildren<SignedOutGuardProps>): ReactNode {
  const { status } = useSession();
  const returnPath = useReturnPath();
  if (status === 'signedOut' || (awaitingMembership && status !== 'member')) return children;
  return status === 'loading' ? <LoadingScreen /> : <Redirect href={returnPath ?? '/'} />;
}

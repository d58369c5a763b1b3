import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EntryScreen } from '@/components/navigation/EntryScreen';
import { LoadingScreen } from '@/components/navigation/LoadingScreen';
import { QueryErrorState } from '@/components/navigation/QueryErrorState';
import {
  MemberSessionContext,
  useIsAccountConfirmed,
  useSession,
  type Session,
} from '@/hooks/useSession';
import { useSignOut } from '@/hooks/useSignOut';

/** Keeps a member's session while it reloads: an unmounted navigator restarts at the Dashboard. */
function useRetainedSession(): Session {
  const session = useSession();
  const [retainedSession, setRetainedSession] = useState(session);
  const isReloading =
    session.status === 'loading' &&
    retainedSession.status === 'member' &&
    session.account?.userId === retainedSession.account.userId;
  if (isReloading) return retainedSession;
  if (session !== retainedSession) setRetainedSession(session);
  return session;
}

/** Renders `children` only for a member of an organisation. */
export function MemberGuard({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const session = useRetainedSession();
  const isAccountConfirmed = useIsAccountConfirmed();
  const { signOut } = useSignOut();
  const href = useUnstableGlobalHref();
  // `returnTo` is the link that opened the app. It is reset once used, so a sign-out has none.
  const [returnTo, setReturnTo] = useState(href);
  if (session.status === 'member' && isAccountConfirmed && returnTo !== '/') setReturnTo('/');

  switch (session.status) {
    case 'member':
      return <MemberSessionContext value={session}>{children}</MemberSessionContext>;
    case 'loading':
      return <LoadingScreen />;
    case 'signedOut':
      return (
        <Redirect href={{ pathname: '/sign-in', params: returnTo === '/' ? {} : { returnTo } }} />
      );
    case 'noOrganisation':
      return <Redirect href="/welcome" />;
    case 'error':
      return (
        <EntryScreen title={t('common.loadFailed')}>
          <Card>
            <QueryErrorState reason={session.reason} />
            <Button variant="text" label={t('navigation.signOut')} onPress={signOut} />
          </Card>
        </EntryScreen>
      );
  }
}

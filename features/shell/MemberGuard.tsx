import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EntryScreen } from '@/components/navigation/EntryScreen';
import { LoadingScreen } from '@/components/navigation/LoadingScreen';
import { QueryErrorState } from '@/components/navigation/QueryErrorState';
import { MemberSessionContext, useSession } from '@/hooks/useSession';
import { useSignOut } from '@/hooks/useSignOut';

/** Renders `children` only for a member of an organisation. */
export function MemberGuard({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const { signOut } = useSignOut();
  const href = useUnstableGlobalHref();
  // The link that opened the app is kept for after sign-in, but a sign-out leaves no link behind.
  const [returnTo, setReturnTo] = useState(href);
  if (session.status === 'member' && returnTo !== '/') setReturnTo('/');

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
          <QueryErrorState reason={session.reason} />
          <Button variant="text" label={t('navigation.signOut')} onPress={signOut} />
        </EntryScreen>
      );
  }
}

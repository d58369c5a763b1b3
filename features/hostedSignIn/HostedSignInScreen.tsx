import { openURL } from 'expo-linking';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { EntryScreen } from '@/components/navigation/EntryScreen';
import { SkeletonList } from '@/components/SkeletonList';
import {
  buildSignInRedirectUrl,
  parseSignInRequest,
  type SignInRequest,
} from '@/domain/teams/hostedSignIn';
import { useSession } from '@/hooks/useSession';
import { useSignOut } from '@/hooks/useSignOut';

import { ConfirmSignInForm } from './ConfirmSignInForm';
import { HOSTED_SIGN_IN_PATH } from './requestSignInCode';

function HostedSignInContent({ state, codeChallenge }: SignInRequest): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const { signOut } = useSignOut();
  const [redirectUrl, setRedirectUrl] = useState<string | null>(null);

  async function redirectToApp(code: string): Promise<void> {
    const url = buildSignInRedirectUrl(state, code);
    setRedirectUrl(url);
    // Signing out of the app cannot end this session, which would stay open on a shared phone.
    await signOut();
    await openURL(url);
  }

  // Browsers block a redirect to an app unless it closely follows a tap, hence the button.
  if (redirectUrl !== null) {
    return (
      <EmptyState
        icon="checkmark"
        title={t('hostedSignIn.done.title')}
        message={t('hostedSignIn.done.message')}
        action={{
          label: t('hostedSignIn.done.openApp'),
          loading: session.status !== 'signedOut',
          onPress: () => openURL(redirectUrl),
        }}
      />
    );
  }
  if (session.status === 'signedOut') {
    const returnTo = `${HOSTED_SIGN_IN_PATH}?${new URLSearchParams({ state, codeChallenge })}`;
    return <Redirect href={{ pathname: '/sign-in', params: { returnTo } }} />;
  }
  if (session.account === null) return <SkeletonList rowCount={1} />;
  return (
    <ConfirmSignInForm
      account={session.account}
      codeChallenge={codeChallenge}
      onCodeCreated={redirectToApp}
    />
  );
}

/** The page that the phone app opens in the system browser. */
export function HostedSignInScreen(): ReactElement {
  const { t } = useTranslation();
  const request = parseSignInRequest(useLocalSearchParams());
  return (
    <EntryScreen title={t('hostedSignIn.title')}>
      {request === null ? (
        <EmptyState
          icon="unlink-outline"
          tone="warning"
          title={t('hostedSignIn.invalidLink.title')}
          message={t('hostedSignIn.invalidLink.message')}
          action={{
            label: t('hostedSignIn.invalidLink.openWebsite'),
            variant: 'outline',
            onPress: () => router.dismissTo('/'),
          }}
        />
      ) : (
        <HostedSignInContent {...request} />
      )}
    </EntryScreen>
  );
}

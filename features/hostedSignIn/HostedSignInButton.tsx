import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { AttemptNotice } from '@/features/auth/AttemptNotice';
import { FOOTER_LINK_PROPS } from '@/features/auth/footerLinkProps';
import { useAuthAttempt } from '@/features/auth/useAuthAttempt';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';

import { requestSignInCode, type BrowserFailure } from './requestSignInCode';

export function HostedSignInButton(): ReactElement {
  const { t } = useTranslation();
  const { backend, settings } = useServices();
  const isOnline = useIsOnline();
  const { state, startAttempt } = useAuthAttempt();
  // A code in the route means that the redirect restarted the app, which lost its verifier.
  const wasRestarted = useLocalSearchParams().code !== undefined;
  const [browserFailure, setBrowserFailure] = useState<BrowserFailure | null>(
    wasRestarted ? 'unexpectedRedirect' : null,
  );

  async function signInWithBrowser(): Promise<void> {
    const result = await requestSignInCode(settings.websiteUrl);
    setBrowserFailure(result.status === 'failed' ? result.failure : null);
    if (result.status !== 'received') return;

    const input = { code: result.code, codeVerifier: result.codeVerifier };
    startAttempt(async () => {
      const { customToken } = await backend.callFunction('exchangeSignInCode', input);
      await backend.auth.signInWithCustomToken(customToken);
    });
  }

  return (
    <>
      {browserFailure === null ? (
        <AttemptNotice state={state} />
      ) : (
        <Notice kind="error" message={t(`hostedSignIn.failures.${browserFailure}`)} />
      )}
      <Button
        {...FOOTER_LINK_PROPS}
        label={t('hostedSignIn.open')}
        disabled={!isOnline}
        loading={state.status === 'pending' || state.status === 'succeeded'}
        onPress={signInWithBrowser}
      />
    </>
  );
}

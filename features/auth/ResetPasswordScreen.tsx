import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { useAppForm } from '@/components/form/useAppForm';
import { EntryCard } from '@/components/navigation/EntryCard';
import { EntryScreen } from '@/components/navigation/EntryScreen';
import { normaliseEmail } from '@/domain/teams/emails';
import { getFailureReason } from '@/firebase/backendError';
import { usePreferences } from '@/hooks/usePreferences';
import { useServices } from '@/hooks/useServices';

import { AttemptButton } from './AttemptButton';
import { BackToSignInButton } from './BackToSignInButton';
import { EmailField } from './EmailField';
import { FOOTER_LINK_PROPS } from './footerLinkProps';
import { useAuthAttempt } from './useAuthAttempt';

export function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { backend } = useServices();
  const { locale } = usePreferences();
  const { email: initialEmail = '' } = useLocalSearchParams();
  const { state, startAttempt } = useAuthAttempt();
  const [recipient, setRecipient] = useState<string | null>(null);

  async function sendResetLink(email: string): Promise<void> {
    try {
      await backend.auth.sendPasswordResetEmail(email, locale);
    } catch (error) {
      // The screen does not reveal whether an address has an account.
      if (getFailureReason(error) !== 'wrongCredentials') throw error;
    }
    setRecipient(email);
  }

  const form = useAppForm({
    defaultValues: { email: String(initialEmail) },
    onSubmit: ({ value }) => startAttempt(() => sendResetLink(normaliseEmail(value.email))),
  });

  return (
    <EntryScreen title={t('auth.reset.title')}>
      {recipient === null ? (
        <form.AppForm>
          <EntryCard heading={{ title: t('auth.reset.title'), message: t('auth.reset.message') }}>
            <EmailField form={form} fields={{ email: 'email' }} />
            <AttemptButton label={t('auth.reset.submit')} state={state} />
            <BackToSignInButton {...FOOTER_LINK_PROPS} />
          </EntryCard>
        </form.AppForm>
      ) : (
        <EmptyState
          icon="mail-outline"
          title={t('auth.reset.sentTitle')}
          message={t('auth.reset.sentMessage', { email: recipient })}
        >
          <BackToSignInButton />
        </EmptyState>
      )}
    </EntryScreen>
  );
}

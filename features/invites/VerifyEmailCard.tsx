import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonStack } from '@/components/ButtonStack';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { getFailureReason } from '@/firebase/backendError';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToast } from '@/hooks/useToast';

import { useEmailVerification, type SendState } from './useEmailVerification';
import { useJoinContext } from './useJoinContext';

function SendStateNotice({ state }: { state: SendState }): ReactElement {
  const { t } = useTranslation();
  switch (state.status) {
    case 'sending':
      return <Notice message={t('invites.verification.sending')} />;
    case 'sent':
      return <Notice kind="success" message={t('invites.verification.sent')} />;
    case 'failed':
      return (
        <Notice
          kind="error"
          title={t('invites.verification.sendFailed')}
          message={t(`errors.${state.reason}`)}
        />
      );
  }
}

export function VerifyEmailCard({ onVerified }: { onVerified: () => Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { email } = useJoinContext().account;
  const { sendState, sendEmail, checkVerification } = useEmailVerification(onVerified);

  async function reportVerification(): Promise<void> {
    try {
      const isVerified = await checkVerification();
      if (!isVerified) showToast({ kind: 'info', message: t('invites.verification.notVerified') });
    } catch (error) {
      showToast({ kind: 'error', message: t(`errors.${getFailureReason(error)}`) });
    }
  }

  return (
    <EmptyState
      icon="mail-unread-outline"
      tone="primary"
      title={t('invites.verification.title')}
      message={t('invites.verification.message', { email })}
    >
      <SendStateNotice state={sendState} />
      <ButtonStack
        actions={[
          {
            label: t('invites.verification.check'),
            disabled: !isOnline,
            onPress: reportVerification,
          },
          {
            label: t('invites.verification.resend'),
            disabled: !isOnline || sendState.status === 'sending',
            onPress: sendEmail,
          },
        ]}
      />
    </EmptyState>
  );
}

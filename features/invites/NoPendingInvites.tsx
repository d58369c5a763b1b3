import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonStack } from '@/components/ButtonStack';
import { EmptyState } from '@/components/EmptyState';
import { FOOTER_LINK_PROPS } from '@/features/auth/footerLinkProps';
import { useSession } from '@/hooks/useSession';

import { useExitActions } from './useExitActions';
import { useJoinContext } from './useJoinContext';

export function NoPendingInvites({ onCheckAgain }: { onCheckAgain: () => void }): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const { email } = useJoinContext().account;
  const { continueAction, switchAccountAction } = useExitActions();
  const checkAgainAction = { label: t('invites.none.checkAgain'), onPress: onCheckAgain };
  const createOrganisationAction = {
    ...FOOTER_LINK_PROPS,
    ...continueAction,
    label: t('invites.welcome.createInstead'),
  };
  // A member has usually opened the same link again after joining.
  const isMember = session.status === 'member';
  const message = isMember
    ? t('invites.none.memberMessage', {
        email,
        organisations: session.organisations.map(({ name }) => name).join(', '),
      })
    : t('invites.none.message', { email });
  const actions = isMember
    ? [continueAction, checkAgainAction]
    : [checkAgainAction, switchAccountAction, createOrganisationAction];

  return (
    <EmptyState
      icon="mail-outline"
      tone="neutral"
      title={t('invites.none.title')}
      message={message}
    >
      <ButtonStack actions={actions} />
    </EmptyState>
  );
}

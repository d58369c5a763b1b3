import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonStack } from '@/components/ButtonStack';
import { EmptyState } from '@/components/EmptyState';
import type { InviteSummary } from '@/domain/teams/types';
import { useSession } from '@/hooks/useSession';

import { useExitActions } from './useExitActions';
import { useJoinContext } from './useJoinContext';

const ILLUSTRATIONS = {
  notFound: { icon: 'help', tone: 'neutral' },
  wrongAccount: { icon: 'person-outline', tone: 'warning' },
  expired: { icon: 'time-outline', tone: 'warning' },
  revoked: { icon: 'close-circle-outline', tone: 'error' },
  declined: { icon: 'close-circle-outline', tone: 'neutral' },
  accepted: { icon: 'mail-open-outline', tone: 'neutral' },
} as const;

interface UnavailableInviteProps {
  state: keyof typeof ILLUSTRATIONS;
  /** Absent when the invite is not addressed to this account. */
  invite?: InviteSummary;
}

export function UnavailableInvite({ state, invite }: UnavailableInviteProps): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const { account, openOrganisation } = useJoinContext();
  const { continueAction, switchAccountAction } = useExitActions();
  const organisations = session.status === 'member' ? session.organisations : [];
  const joinedOrganisation = organisations.find(({ id }) => id === invite?.orgId);

  if (joinedOrganisation !== undefined) {
    return (
      <EmptyState
        icon="checkmark"
        title={t('invites.alreadyMember.title')}
        message={t('invites.alreadyMember.message', { organisation: joinedOrganisation.name })}
        action={{
          label: t('navigation.goToDashboard'),
          onPress: () => openOrganisation(joinedOrganisation.id),
        }}
      />
    );
  }

  return (
    <EmptyState
      {...ILLUSTRATIONS[state]}
      title={t(`invites.unavailable.${state}.title`)}
      message={t(`invites.unavailable.${state}.message`, {
        email: account.email,
        name: invite?.invitedByName,
        organisation: invite?.organisationName,
      })}
    >
      <ButtonStack
        actions={
          state === 'wrongAccount' ? [switchAccountAction, continueAction] : [continueAction]
        }
      />
    </EmptyState>
  );
}

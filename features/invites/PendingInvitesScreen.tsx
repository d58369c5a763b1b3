import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { hasPendingInvites } from '@/domain/teams/invites';

import { ButtonStack } from './ButtonStack';
import { InviteOffers } from './InviteOffers';
import { InviteSkeleton } from './InviteSkeleton';
import { JoinScreen } from './JoinScreen';
import { useExitActions } from './useExitActions';
import { useInviteQuery } from './useInviteQuery';
import { useJoinContext } from './useJoinContext';

function PendingInvitesContent(): ReactElement {
  const { t } = useTranslation();
  const { email } = useJoinContext().account;
  const { switchAccountAction } = useExitActions();
  const { state, refreshData, reloadData } = useInviteQuery('listPendingInvites', {});

  if (state.status === 'loading') return <InviteSkeleton />;
  if (state.status === 'error') {
    return <ErrorState message={t(`errors.${state.reason}`)} onRetry={reloadData} />;
  }
  if (hasPendingInvites(state.data)) {
    return <InviteOffers pendingInvites={state.data} onStale={refreshData} />;
  }
  return (
    <EmptyState
      icon="mail-outline"
      tone="neutral"
      title={t('invites.none.title')}
      message={t('invites.none.message', { email })}
    >
      <ButtonStack
        actions={[
          { label: t('invites.none.checkAgain'), onPress: reloadData },
          switchAccountAction,
        ]}
      />
    </EmptyState>
  );
}

/** The target of the link that an Owner shares with a whole group. */
export function PendingInvitesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <JoinScreen title={t('invites.title')}>
      <PendingInvitesContent />
    </JoinScreen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ErrorState';
import { hasPendingInvites } from '@/domain/teams/invites';
import { useInviteQuery } from '@/hooks/useInviteQuery';

import { InviteOffers } from './InviteOffers';
import { InviteSkeleton } from './InviteSkeleton';
import { JoinScreen } from './JoinScreen';
import { NoPendingInvites } from './NoPendingInvites';

function PendingInvitesContent(): ReactElement {
  const { t } = useTranslation();
  const { state, refreshData, reloadData } = useInviteQuery('listPendingInvites', {});

  if (state.status === 'loading') return <InviteSkeleton />;
  if (state.status === 'error') {
    return <ErrorState message={t(`errors.${state.reason}`)} onRetry={reloadData} />;
  }
  if (hasPendingInvites(state.data)) {
    return <InviteOffers pendingInvites={state.data} onStale={refreshData} />;
  }
  return <NoPendingInvites onCheckAgain={reloadData} />;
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

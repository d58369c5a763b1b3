import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ErrorState';
import { useInviteQuery } from '@/hooks/useInviteQuery';

import { InviteOffer } from './InviteOffer';
import { InviteSkeleton } from './InviteSkeleton';
import { JoinScreen } from './JoinScreen';
import { UnavailableInvite } from './UnavailableInvite';
import { VerifyEmailCard } from './VerifyEmailCard';

function InviteContent({ inviteId }: { inviteId: string }): ReactElement {
  const { t } = useTranslation();
  const { state, refreshData, reloadData } = useInviteQuery('getInvite', { inviteId });

  if (state.status === 'loading') return <InviteSkeleton />;
  if (state.status === 'error') {
    // The server refuses a malformed `inviteId` as invalid input.
    if (state.reason === 'invalidInput') return <UnavailableInvite state="notFound" />;
    return <ErrorState message={t(`errors.${state.reason}`)} onRetry={reloadData} />;
  }

  const lookup = state.data;
  switch (lookup.state) {
    case 'emailNotVerified':
      return <VerifyEmailCard onVerified={refreshData} />;
    case 'pending':
      return <InviteOffer invite={lookup.invite} onStale={refreshData} />;
    default:
      return <UnavailableInvite {...lookup} state={lookup.state} />;
  }
}

export function InviteScreen(): ReactElement {
  const { t } = useTranslation();
  const { inviteId } = useLocalSearchParams<{ inviteId: string }>();
  return (
    <JoinScreen title={t('invites.title')}>
      <InviteContent key={inviteId} inviteId={inviteId} />
    </JoinScreen>
  );
}

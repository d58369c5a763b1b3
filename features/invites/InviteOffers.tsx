import type { ReactNode } from 'react';

import type { PendingInvites } from '@/domain/teams/types';

import { InviteOffer } from './InviteOffer';
import { VerifyEmailCard } from './VerifyEmailCard';

interface InviteOffersProps {
  pendingInvites: PendingInvites;
  onStale: () => Promise<void>;
}

export function InviteOffers({ pendingInvites, onStale }: InviteOffersProps): ReactNode {
  if (pendingInvites.state === 'emailNotVerified') return <VerifyEmailCard onVerified={onStale} />;
  return pendingInvites.invites.map((invite) => (
    <InviteOffer key={invite.inviteId} invite={invite} onStale={onStale} />
  ));
}

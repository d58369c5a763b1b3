import type { Invite, InviteSummary } from '@/domain/teams/types';

import type { Transaction } from '../../core/transaction';
import { describeAccess } from '../memberAccess';

/** Returns null if the invite's organisation has been deleted. */
export async function getInviteSummary(
  transaction: Transaction,
  invite: Invite,
): Promise<InviteSummary | null> {
  const organisation = await transaction.getDocument('organisations', invite.orgId);
  if (organisation === null) return null;

  return {
    ...(await describeAccess(transaction, invite)),
    inviteId: invite.id,
    orgId: organisation.id,
    organisationName: organisation.name,
    invitedByName: invite.invitedByName,
    expiresAt: new Date(invite.expiresAt).toISOString(),
  };
}

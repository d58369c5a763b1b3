import type { Invite, InviteSummary } from '@/domain/teams/types';

import { requireDocument } from '../../core/access';
import type { Transaction } from '../../core/transaction';
import { describeAccess } from '../memberAccess';

export async function getInviteSummary(
  transaction: Transaction,
  invite: Invite,
): Promise<InviteSummary> {
  const organisation = await requireDocument(transaction, 'organisations', invite.orgId);
  return {
    ...(await describeAccess(transaction, invite)),
    inviteId: invite.id,
    orgId: organisation.id,
    organisationName: organisation.name,
    invitedByName: invite.invitedByName,
    expiresAt: new Date(invite.expiresAt).toISOString(),
  };
}

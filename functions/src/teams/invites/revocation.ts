import type { Invite, Membership } from '@/domain/teams/types';

import type { Transaction } from '../../core/transaction';
import { writeInviteLogEntry } from '../logEntries';
import { describeAccess } from '../memberAccess';

export async function markInviteRevoked(
  transaction: Transaction,
  actor: Membership,
  invite: Invite,
): Promise<void> {
  transaction.updateDocument('invites', invite.id, { status: 'revoked' });
  writeInviteLogEntry(transaction, actor, invite, {
    action: 'revokeInvite',
    detail: { before: await describeAccess(transaction, invite) },
  });
}

/**
 * Revokes the pending invites with which `member` could regain lost access: those addressed to the
 * member, and those that the member sent as an Owner, possibly to a second address of their own.
 */
export async function revokeMemberInvites(
  transaction: Transaction,
  actor: Membership,
  member: Membership,
): Promise<void> {
  const pendingInvites = await transaction.queryDocuments('invites', (invites) =>
    invites.where('orgId', '==', member.orgId).where('status', '==', 'pending'),
  );
  await Promise.all(
    pendingInvites
      .filter(({ email, invitedBy }) => email === member.email || invitedBy === member.userId)
      .map((invite) => markInviteRevoked(transaction, actor, invite)),
  );
}

import { getInviteState } from '@/domain/teams/invites';
import { INVITE_LIFETIME_MS, MAX_MEMBERS_PER_ORGANISATION } from '@/domain/teams/limits';
import type { Invite, Membership } from '@/domain/teams/types';

import { getCollection } from '../../core/collections';
import type { RequestContext } from '../../core/context';
import { CallableError } from '../../core/errors';
import type { Transaction } from '../../core/transaction';

type InviteFields = Omit<Invite, 'status' | 'invitedBy' | 'invitedByName' | 'expiresAt'>;

async function requireNonMember(transaction: Transaction, invite: Invite): Promise<void> {
  const members = await transaction.queryDocuments('memberships', (memberships) =>
    memberships.where('orgId', '==', invite.orgId).where('email', '==', invite.email),
  );
  if (members.length > 0) {
    throw new CallableError('alreadyMember', `email ${invite.email} belongs to a member`);
  }
}

/** Counts outside the transaction, so the invites of one pasted list do not lock each other. */
async function enforceMemberLimit(
  { firestore, now }: RequestContext,
  orgId: string,
): Promise<void> {
  const [members, invites] = await Promise.all([
    getCollection(firestore, 'memberships').where('orgId', '==', orgId).count().get(),
    getCollection(firestore, 'invites')
      .where('orgId', '==', orgId)
      .where('status', '==', 'pending')
      .where('expiresAt', '>', now)
      .count()
      .get(),
  ]);
  if (members.data().count + invites.data().count >= MAX_MEMBERS_PER_ORGANISATION) {
    throw new CallableError(
      'memberLimitReached',
      `Organisation ${orgId} has ${MAX_MEMBERS_PER_ORGANISATION} members and pending invites`,
    );
  }
}

/** Stores the invite, with a full lifetime, as the only pending one for its address. */
export async function savePendingInvite(
  transaction: Transaction,
  sender: Membership,
  fields: InviteFields,
): Promise<Invite> {
  const { now } = transaction.context;
  const invite: Invite = {
    ...fields,
    status: 'pending',
    invitedBy: sender.userId,
    invitedByName: sender.displayName,
    expiresAt: now + INVITE_LIFETIME_MS,
  };
  await requireNonMember(transaction, invite);

  const storedInvites = await transaction.queryDocuments('invites', (invites) =>
    invites
      .where('orgId', '==', invite.orgId)
      .where('email', '==', invite.email)
      .where('status', '==', 'pending'),
  );
  const unexpiredInvite = storedInvites.find((stored) => getInviteState(stored, now) === 'pending');
  if (unexpiredInvite === undefined) {
    await enforceMemberLimit(transaction.context, invite.orgId);
  } else if (unexpiredInvite.id !== invite.id) {
    throw new CallableError('alreadyInvited', `email ${invite.email} has a pending invite`);
  }

  for (const expiredInvite of storedInvites.filter(({ id }) => id !== invite.id)) {
    transaction.updateDocument('invites', expiredInvite.id, { status: 'revoked' });
  }
  transaction.setDocument('invites', invite);
  return invite;
}

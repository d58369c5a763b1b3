import type { TeamErrorReason } from '@/domain/teams/contract';
import { getInviteState, validateRecipient } from '@/domain/teams/invites';
import type { Invite, InviteState, Membership } from '@/domain/teams/types';
import type { EpochMs } from '@/domain/time';

import { requireDocument, requirePermission } from '../../core/access';
import type { CallContext } from '../../core/context';
import { CallableError } from '../../core/errors';
import type { Transaction } from '../../core/transaction';

const STATE_ERROR_REASONS: Record<Exclude<InviteState, 'pending'>, TeamErrorReason> = {
  expired: 'inviteExpired',
  revoked: 'inviteRevoked',
  accepted: 'inviteAccepted',
  declined: 'inviteDeclined',
};

export function requirePendingState(invite: Invite, now: EpochMs): void {
  const state = getInviteState(invite, now);
  if (state !== 'pending') {
    throw new CallableError(STATE_ERROR_REASONS[state], `Invite ${invite.id} is ${state}`);
  }
}

/** Loads an invite that is addressed to the caller's verified email. */
export async function requireReceivedInvite(
  transaction: Transaction<CallContext>,
  inviteId: string,
): Promise<Invite> {
  const invite = await requireDocument(transaction, 'invites', inviteId);
  const recipientError = validateRecipient(invite, transaction.context.caller);
  if (recipientError !== null) {
    throw new CallableError(
      recipientError,
      `Invite ${inviteId} is not addressed to a verified email of the caller`,
      'permission-denied',
    );
  }
  return invite;
}

/** Loads an invite that was not accepted, of an organisation that the caller owns. */
export async function requireEditableInvite(
  transaction: Transaction<CallContext>,
  inviteId: string,
): Promise<{ actor: Membership; invite: Invite }> {
  const invite = await requireDocument(transaction, 'invites', inviteId);
  const actor = await requirePermission(transaction, invite.orgId, 'manageMembers');
  if (invite.status === 'accepted') {
    throw new CallableError('inviteAccepted', `Invite ${inviteId} is accepted`);
  }
  return { actor, invite };
}

import type { MemberAccess } from '../permissions';
import type { EpochMs } from '../time';
import { isSameEmail } from './emails';
import { MAX_GREENHOUSES_PER_MEMBER } from './limits';
import { includesAccess, normaliseAccess } from './memberships';
import type { Invite, InviteState, PendingInvites } from './types';

export function getInviteState(
  { status, expiresAt }: Pick<Invite, 'status' | 'expiresAt'>,
  now: EpochMs,
): InviteState {
  return status === 'pending' && now >= expiresAt ? 'expired' : status;
}

export function hasPendingInvites(pendingInvites: PendingInvites): boolean {
  return pendingInvites.state === 'emailVerified'
    ? pendingInvites.invites.length > 0
    : pendingInvites.hasInvites;
}

export function validateRecipient(
  invite: Invite,
  account: { email: string; isEmailVerified: boolean },
): 'wrongAccount' | 'emailNotVerified' | null {
  if (!isSameEmail(invite.email, account.email)) return 'wrongAccount';
  return account.isEmailVerified ? null : 'emailNotVerified';
}

/**
 * The access of an existing member who accepts an invite: never less than `current`, and in each
 * greenhouse never more than one of the two grants there. A Membership has one role, so different
 * roles for different greenhouses cannot be merged, and `current` is kept.
 */
export function mergeAccess(current: MemberAccess, invited: MemberAccess): MemberAccess {
  if (includesAccess(current, invited)) return normaliseAccess(current);
  if (includesAccess(invited, current)) return normaliseAccess(invited);

  const union = normaliseAccess({
    role: current.role,
    greenhouseIds: [...current.greenhouseIds, ...invited.greenhouseIds],
  });
  const canMerge =
    current.role === invited.role && union.greenhouseIds.length <= MAX_GREENHOUSES_PER_MEMBER;
  return canMerge ? union : normaliseAccess(current);
}

import {
  canAccessAllGreenhouses,
  canAccessGreenhouse,
  isRoleAtLeast,
  type MemberAccess,
} from '../permissions';
import type { EpochMs } from '../time';
import { getMembershipId, type Membership, type User } from './types';

/** Returns only the two access fields. An Owner sees every greenhouse, so the list is emptied. */
export function normaliseAccess({ role, greenhouseIds }: MemberAccess): MemberAccess {
  return { role, greenhouseIds: role === 'owner' ? [] : [...new Set(greenhouseIds)] };
}

/** Whether `access` permits everything that `otherAccess` permits. */
export function includesAccess(access: MemberAccess, otherAccess: MemberAccess): boolean {
  if (!isRoleAtLeast(access.role, otherAccess.role)) return false;
  if (canAccessAllGreenhouses(otherAccess)) return canAccessAllGreenhouses(access);
  return otherAccess.greenhouseIds.every((id) => canAccessGreenhouse(access, id));
}

export function isSameAccess(first: MemberAccess, second: MemberAccess): boolean {
  return includesAccess(first, second) && includesAccess(second, first);
}

/** `memberships` must hold at least the Owners of the member's organisation. */
export function isLastOwner(member: Membership, memberships: Membership[]): boolean {
  const hasOtherOwner = memberships.some(({ id, role }) => role === 'owner' && id !== member.id);
  return member.role === 'owner' && !hasOtherOwner;
}

export function createMembership(
  orgId: string,
  user: User,
  access: MemberAccess,
  now: EpochMs,
): Membership {
  return {
    ...normaliseAccess(access),
    id: getMembershipId(orgId, user.id),
    orgId,
    userId: user.id,
    displayName: user.displayName,
    email: user.email,
    createdAt: now,
  };
}

import type { OrganisationDocument } from '../documents';
import type { MemberAccess, Role } from '../permissions';
import type { EpochMs } from '../time';

export const LOCALES = ['th', 'en'] as const;
export type Locale = (typeof LOCALES)[number];

export interface PushToken {
  platform: 'android' | 'ios';
  token: string;
}

/** The only fields that a client can write. */
export interface UserPreferences {
  locale: Locale;
  notificationsEnabled: boolean;
}

export interface User extends UserPreferences {
  id: string;
  email: string;
  /** Changed by the callable `updateDisplayName`, which also updates each Membership's copy. */
  displayName: string;
  pushTokens: PushToken[];
}

/** The initial values of a User document. They are ignored if the document exists. */
export type InitialProfile = Partial<Pick<User, 'displayName' | 'locale'>>;

export interface Organisation {
  id: string;
  name: string;
  createdAt: EpochMs;
}

/** Holds a copy of the name and email because only its own user can read a User document. */
export interface Membership extends OrganisationDocument, MemberAccess {
  userId: string;
  displayName: string;
  email: string;
  createdAt: EpochMs;
}

type InviteStatus = 'pending' | 'accepted' | 'declined' | 'revoked';

/** `expired` is derived from `expiresAt` and never stored. */
export type InviteState = InviteStatus | 'expired';

export interface Invite extends OrganisationDocument, MemberAccess {
  email: string;
  status: InviteStatus;
  /** The user ID of the Owner who created the invite or last renewed it. */
  invitedBy: string;
  invitedByName: string;
  createdAt: EpochMs;
  expiresAt: EpochMs;
}

export interface AccessDescription {
  role: Role;
  /** Null means every greenhouse. Deleted greenhouses are omitted. */
  greenhouseNames: string[] | null;
}

/** What the recipient of an invite sees once their email address is verified. */
export interface InviteSummary extends AccessDescription {
  inviteId: string;
  orgId: string;
  organisationName: string;
  invitedByName: string;
  /** ISO 8601. */
  expiresAt: string;
}

/**
 * Anyone can sign up with any address, so an unverified account learns only that an invite for its
 * address exists, and another account learns only that the invite is not its own.
 */
export type InviteLookup =
  | { state: 'notFound' | 'wrongAccount' | 'emailNotVerified' }
  | { state: InviteState; invite: InviteSummary };

export type PendingInvites =
  | { state: 'emailNotVerified'; hasInvites: boolean }
  | { state: 'emailVerified'; invites: InviteSummary[] };

export function getMembershipId(orgId: string, userId: string): string {
  return `${orgId}_${userId}`;
}

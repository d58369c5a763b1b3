import type { OrganisationDocument } from '../documents';
import type { MemberAccess } from '../permissions';
import type { EpochMs } from '../time';

export const LOCALES = ['th', 'en'] as const;
export type Locale = (typeof LOCALES)[number];

export interface PushToken {
  platform: 'android' | 'ios';
  token: string;
}

/** The only fields that a client can write. */
export interface UserPreferences {
  displayName: string;
  locale: Locale;
  notificationsEnabled: boolean;
}

export interface User extends UserPreferences {
  id: string;
  email: string;
  pushTokens: PushToken[];
}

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

export interface Invite extends OrganisationDocument, MemberAccess {
  email: string;
  status: 'pending' | 'accepted' | 'declined' | 'revoked';
  createdAt: EpochMs;
  expiresAt: EpochMs;
}

export function getMembershipId(orgId: string, userId: string): string {
  return `${orgId}_${userId}`;
}

import type { Callable, IdempotentInput } from '../callableTypes';
import type { MemberAccess } from '../permissions';
import type { EpochMs } from '../time';
import type { AccessDescription, InitialProfile, InviteLookup, PendingInvites } from './types';

export interface TeamCallables {
  /** Also creates the caller's User document if it is missing. */
  createOrganisation: Callable<
    IdempotentInput & InitialProfile & { name: string },
    { orgId: string }
  >;
  renameOrganisation: Callable<{ orgId: string; name: string }>;
  deleteOrganisation: Callable<{ orgId: string }>;

  /** An empty `greenhouseIds` gives access to every greenhouse. */
  updateMember: Callable<MemberAccess & { orgId: string; userId: string }>;
  removeMember: Callable<{ orgId: string; userId: string }>;
  leaveOrganisation: Callable<{ orgId: string }>;

  createInvite: Callable<
    IdempotentInput & MemberAccess & { orgId: string; email: string },
    { inviteId: string }
  >;
  revokeInvite: Callable<{ inviteId: string }>;
  /** Makes an invite that was not accepted pending for a new lifetime. Its link stays the same. */
  renewInvite: Callable<{ inviteId: string }>;
  getInvite: Callable<{ inviteId: string }, InviteLookup>;
  listPendingInvites: Callable<Record<string, never>, PendingInvites>;
  /** Also creates the caller's User document if it is missing. */
  acceptInvite: Callable<InitialProfile & { inviteId: string }, { orgId: string }>;
  declineInvite: Callable<{ inviteId: string }>;

  /** Creates the caller's User document, with `locale`, if it is missing. */
  updateDisplayName: Callable<InitialProfile & { displayName: string }>;
  deleteAccount: Callable<Record<string, never>>;

  /** `codeChallenge` is the unpadded base64url SHA-256 of the verifier (RFC 7636, method S256). */
  createSignInCode: Callable<{ codeChallenge: string }, { code: string }>;
  /** The only callable that accepts a signed-out caller. */
  exchangeSignInCode: Callable<{ code: string; codeVerifier: string }, { customToken: string }>;
}

export type TeamErrorReason =
  | 'lastOwner'
  | 'organisationLimitReached'
  | 'memberLimitReached'
  | 'unknownGreenhouse'
  | 'alreadyMember'
  | 'alreadyInvited'
  | 'inviteExpired'
  | 'inviteRevoked'
  | 'inviteAccepted'
  | 'inviteDeclined'
  | 'wrongAccount'
  | 'emailNotVerified'
  | 'recentSignInRequired'
  | 'signInCodeInvalid';

/** `targetName` is the organisation's name, the member's display name or the invite's email. */
export interface TeamLogDetails {
  createOrganisation: Record<string, never>;
  renameOrganisation: { before: string; after: string };
  updateMember: { before: AccessDescription; after: AccessDescription };
  removeMember: { before: AccessDescription };
  leaveOrganisation: { before: AccessDescription };
  deleteAccount: { before: AccessDescription };
  updateDisplayName: { before: string; after: string };
  createInvite: { after: AccessDescription };
  revokeInvite: { before: AccessDescription };
  /** The invite's `expiresAt`. */
  renewInvite: { before: EpochMs; after: EpochMs };
  /** `before` is null for a new member. */
  acceptInvite: { before: AccessDescription | null; after: AccessDescription };
  declineInvite: { before: AccessDescription };
}

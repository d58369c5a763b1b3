import type { Callable, IdempotentInput } from '../callableTypes';
import type { MemberAccess } from '../permissions';
import type { Locale } from './types';

export interface TeamCallables {
  /** Also creates the caller's User document, from `displayName` and `locale`, if it is missing. */
  createOrganisation: Callable<
    IdempotentInput & { name: string; displayName?: string; locale?: Locale },
    { orgId: string }
  >;
  createInvite: Callable<
    IdempotentInput & MemberAccess & { orgId: string; email: string },
    { inviteId: string }
  >;
  acceptInvite: Callable<{ inviteId: string }, { orgId: string }>;
}

export type TeamErrorReason = 'lastOwner';

export interface TeamLogDetails {
  createOrganisation: Record<string, never>;
}

import { sortByCreationTime } from '@/domain/sortByCreationTime';
import type { Membership, Organisation, User } from '@/domain/teams/types';
import type { Account } from '@/firebase/backend';
import { combineQueryStates, type QueryState } from '@/hooks/queries/queryState';
import type { Session } from '@/hooks/useSession';

interface SessionSources {
  account: Account;
  users: QueryState<User[]>;
  memberships: QueryState<Membership[]>;
  activeMembership: Membership | null;
  activeOrganisations: QueryState<Organisation[]>;
  /** Null while the organisation of a new membership loads. */
  allOrganisations: Organisation[] | null;
}

/** Falls back to the earliest membership when the user has none in `preferredOrgId`. */
export function findActiveMembership(
  memberships: Membership[],
  preferredOrgId: string | null,
): Membership | null {
  const [earliest] = sortByCreationTime(memberships);
  return memberships.find(({ orgId }) => orgId === preferredOrgId) ?? earliest ?? null;
}

export function deriveSession(sources: SessionSources): Session {
  const { account, users, memberships, activeOrganisations, activeMembership } = sources;
  // A removed member's organisation listener is refused just before the membership disappears.
  if (activeOrganisations.status === 'error' && activeOrganisations.reason === 'permissionDenied') {
    return { status: 'loading', account };
  }

  const state = combineQueryStates({ users, memberships, activeOrganisations });
  if (state.status !== 'ready') return { ...state, account };

  const [user = null] = state.data.users;
  const [organisation = null] = state.data.activeOrganisations;
  if (activeMembership === null) return { status: 'noOrganisation', account, user };
  // The documents that one transaction creates reach their listeners one after another.
  if (user === null || organisation === null) return { status: 'loading', account };

  return {
    status: 'member',
    account,
    user,
    membership: activeMembership,
    organisation,
    organisations: sources.allOrganisations ?? [organisation],
  };
}

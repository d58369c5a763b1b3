import type { Greenhouse } from '@/domain/greenhouses/types';
import { ROLES } from '@/domain/permissions';
import type { Invite, Membership } from '@/domain/teams/types';
import { buildMembershipsQuery, buildUnacceptedInvitesQuery } from '@/firebase/members';
import { combineQueryStates, type QueryState } from '@/hooks/queries/queryState';
import { useGreenhouses } from '@/hooks/useGreenhouseData';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useMembership } from '@/hooks/useSession';

export interface Team {
  members: Membership[];
  /** Pending, expired and declined. */
  invites: Invite[];
  greenhouses: Greenhouse[];
}

/** `numeric` puts `student2` before `student10`. */
const collator = new Intl.Collator(undefined, { numeric: true });

function sortByRoleAndName(members: Membership[]): Membership[] {
  return [...members].sort(
    (first, second) =>
      ROLES.indexOf(first.role) - ROLES.indexOf(second.role) ||
      collator.compare(first.displayName, second.displayName),
  );
}

function sortByEmail(invites: Invite[]): Invite[] {
  return [...invites].sort((first, second) => collator.compare(first.email, second.email));
}

export function useTeam(): QueryState<Team> {
  const { orgId } = useMembership();
  return combineQueryStates({
    members: useLiveQuery(buildMembershipsQuery(orgId), sortByRoleAndName),
    invites: useLiveQuery(buildUnacceptedInvitesQuery(orgId), sortByEmail),
    greenhouses: useGreenhouses(),
  });
}

import { isLastOwner } from '@/domain/teams/memberships';
import type { Organisation } from '@/domain/teams/types';
import { buildMembershipsQuery } from '@/firebase/members';
import { buildOwnMembershipsQuery } from '@/firebase/session';
import { getQueryData } from '@/hooks/queries/queryState';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useSession } from '@/hooks/useSession';

/**
 * Those of `organisations` in which the user is the last Owner, or null while loading. After a
 * failed read the list is empty, because the server makes the same check.
 */
export function useSoleOwnedOrganisations(organisations: Organisation[]): Organisation[] | null {
  const { account } = useSession();
  const ownMemberships = useLiveQuery(account ? [buildOwnMembershipsQuery(account.userId)] : []);
  const ownerMemberships = (getQueryData(ownMemberships) ?? []).filter(
    ({ role, orgId }) => role === 'owner' && organisations.some(({ id }) => id === orgId),
  );
  const members = useLiveQuery(ownerMemberships.map(({ orgId }) => buildMembershipsQuery(orgId)));
  if (members.status === 'loading') return null;
  if (members.status === 'error') return [];

  return organisations.filter(({ id }) => {
    const membership = ownerMemberships.find(({ orgId }) => orgId === id);
    const organisationMembers = members.data.filter(({ orgId }) => orgId === id);
    return membership !== undefined && isLastOwner(membership, organisationMembers);
  });
}

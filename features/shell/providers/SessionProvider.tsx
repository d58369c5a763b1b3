import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';

import type { Organisation } from '@/domain/teams/types';
import { listOfflineSourceKeys } from '@/firebase/offlineSources';
import { buildOrganisationPath, buildOwnMembershipsQuery, buildUserPath } from '@/firebase/session';
import { getQueryData } from '@/hooks/queries/queryState';
import { useLiveQuery, useQueryStore } from '@/hooks/useLiveQuery';
import { SessionContext, type Session } from '@/hooks/useSession';
import { useStoredValue } from '@/hooks/useStoredValue';

import { deriveSession, findActiveMembership } from './deriveSession';
import type { AccountState } from './useAccount';
import { useMembershipEndToast } from './useMembershipEndToast';

function parseOrgId(storedValue: unknown): string | null {
  return typeof storedValue === 'string' ? storedValue : null;
}

function sortByName(organisations: Organisation[]): Organisation[] {
  return [...organisations].sort((first, second) => first.name.localeCompare(second.name));
}

export function SessionProvider({
  account,
  isAccountConfirmed,
  children,
}: PropsWithChildren<AccountState>): ReactElement {
  const store = useQueryStore();
  const {
    isRestored,
    value: preferredOrgId,
    setValue: switchOrganisation,
  } = useStoredValue('activeOrgId', parseOrgId);

  const userId = account?.userId ?? null;
  const users = useLiveQuery(userId === null ? [] : [buildUserPath(userId)]);
  const memberships = useLiveQuery(userId === null ? [] : [buildOwnMembershipsQuery(userId)]);
  const loadedMemberships = getQueryData(memberships);
  const activeMembership = findActiveMembership(loadedMemberships ?? [], preferredOrgId);
  const activeOrganisations = useLiveQuery(
    activeMembership === null ? [] : [buildOrganisationPath(activeMembership.orgId)],
  );
  const organisationPaths = loadedMemberships?.map(({ orgId }) => buildOrganisationPath(orgId));
  const allOrganisations = getQueryData(useLiveQuery(organisationPaths ?? [], sortByName));

  const isSignedOut = userId === null && isAccountConfirmed;
  useEffect(() => {
    if (isSignedOut) store.retainOfflineKeys([]);
    if (userId !== null && loadedMemberships !== null) {
      store.retainOfflineKeys(listOfflineSourceKeys(userId, loadedMemberships));
    }
  }, [store, isSignedOut, userId, loadedMemberships]);

  const session = useMemo((): Session => {
    if (isSignedOut) return { status: 'signedOut', account: null };
    if (account === null || !isRestored) return { status: 'loading', account };
    return deriveSession({
      account,
      users,
      memberships,
      activeMembership,
      activeOrganisations,
      allOrganisations,
    });
  }, [
    isSignedOut,
    isRestored,
    account,
    users,
    memberships,
    activeMembership,
    activeOrganisations,
    allOrganisations,
  ]);
  useMembershipEndToast(session, loadedMemberships);

  const contextValue = useMemo(
    () => ({ session, isAccountConfirmed, switchOrganisation }),
    [session, isAccountConfirmed, switchOrganisation],
  );

  return <SessionContext value={contextValue}>{children}</SessionContext>;
}

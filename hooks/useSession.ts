import { createContext } from 'react';

import { hasPermission, type Permission } from '@/domain/permissions';
import type { Membership, Organisation, User } from '@/domain/teams/types';
import type { Account } from '@/firebase/backend';
import type { FailureReason } from '@/firebase/backendError';

import { useRequiredContext } from './useRequiredContext';

export interface MemberSession {
  status: 'member';
  account: Account;
  user: User;
  /** The membership in the active organisation. */
  membership: Membership;
  organisation: Organisation;
  /** Every organisation of the user, sorted by name. */
  organisations: Organisation[];
}

export type Session =
  | { status: 'loading'; account: Account | null }
  | { status: 'signedOut'; account: null }
  | { status: 'error'; account: Account; reason: FailureReason }
  | { status: 'noOrganisation'; account: Account; user: User | null }
  | MemberSession;

interface SessionContextValue {
  session: Session;
  isAccountConfirmed: boolean;
  switchOrganisation: (orgId: string) => void;
}

export const SessionContext = createContext<SessionContextValue | null>(null);

/** Provided by the drawer's layout, which unmounts its screens when the membership ends. */
export const MemberSessionContext = createContext<MemberSession | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext').session;
}

/** False while the session comes from the offline copy and Firebase has not yet reported it. */
export function useIsAccountConfirmed(): boolean {
  return useRequiredContext(SessionContext, 'SessionContext').isAccountConfirmed;
}

/** The choice takes effect once the membership exists, so it can be made right after joining. */
export function useSwitchOrganisation(): (orgId: string) => void {
  return useRequiredContext(SessionContext, 'SessionContext').switchOrganisation;
}

export function useMemberSession(): MemberSession {
  return useRequiredContext(MemberSessionContext, 'MemberSessionContext');
}

export function useMembership(): Membership {
  return useMemberSession().membership;
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useMembership().role, permission);
}

/** Null until the server has created the User document. */
export function useUser(): User | null {
  const session = useSession();
  return 'user' in session ? session.user : null;
}

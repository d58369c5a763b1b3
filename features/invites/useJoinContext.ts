import { createContext } from 'react';

import type { Account } from '@/firebase/backend';
import { useRequiredContext } from '@/hooks/useRequiredContext';

interface JoinContextValue {
  account: Account;
  /** Opens the Dashboard of `orgId` as soon as the user's membership in it has loaded. */
  openOrganisation: (orgId: string) => void;
}

export const JoinContext = createContext<JoinContextValue | null>(null);

export function useJoinContext(): JoinContextValue {
  return useRequiredContext(JoinContext, 'JoinContext');
}

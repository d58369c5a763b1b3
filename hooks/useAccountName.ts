import type { Account } from '@/firebase/backend';

import { useUser } from './useSession';

/** The User document has the current name, and the account only the one given at sign-up. */
export function useAccountName(account: Account): string {
  return useUser()?.displayName ?? (account.displayName || account.email);
}

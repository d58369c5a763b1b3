import { useEffect, useState } from 'react';

import type { Account } from '@/firebase/backend';
import { useServices } from '@/hooks/useServices';
import { useStoredValue } from '@/hooks/useStoredValue';

export interface AccountState {
  /** False while `account` is the stored copy, whose session may have ended. */
  isAccountConfirmed: boolean;
  account: Account | null;
}

function parseAccount(storedValue: unknown): Account | null {
  const account = storedValue as Partial<Account> | null;
  return typeof account?.userId === 'string' ? (account as Account) : null;
}

/**
 * Firebase reports a stored session only after a network request, which on WiFi with no internet
 * takes up to a minute to fail. A stored copy of the account is used until then.
 */
export function useAccount(): AccountState {
  const { backend } = useServices();
  const { value: account, setValue: setAccount } = useStoredValue('account', parseAccount);
  const [hasAuthReported, setHasAuthReported] = useState(false);

  useEffect(
    () =>
      backend.auth.subscribeToAccount((reportedAccount) => {
        setAccount(reportedAccount);
        setHasAuthReported(true);
      }),
    [backend, setAccount],
  );

  return { isAccountConfirmed: hasAuthReported, account };
}

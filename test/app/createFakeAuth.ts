import type { Account, AuthClient } from '@/firebase/backend';
import { BackendError } from '@/firebase/backendError';

export function buildAccount(overrides: Partial<Account> = {}): Account {
  const userId = overrides.userId ?? 'owner';
  return {
    userId,
    email: `${userId}@example.com`,
    displayName: `Test ${userId}`,
    isEmailVerified: true,
    ...overrides,
  };
}

/**
 * Every operation is a `jest.fn` that succeeds. The user ID of an email address is its local part,
 * and that of a custom token is the token.
 */
export function createFakeAuth() {
  const listeners = new Set<(account: Account | null) => void>();
  let currentAccount: Account | null = null;

  function setAccount(account: Account | null) {
    currentAccount = account;
    listeners.forEach((listener) => listener(account));
  }

  function signInAs(email: string, overrides: Partial<Account> = {}) {
    const account = buildAccount({ userId: email.replace(/@.*/, ''), email, ...overrides });
    setAccount(account);
    return account;
  }

  const client = {
    subscribeToAccount: jest.fn((listener: (account: Account | null) => void) => {
      listeners.add(listener);
      listener(currentAccount);
      return () => void listeners.delete(listener);
    }),
    signIn: jest.fn(async (email: string, _password: string) => signInAs(email)),
    signInWithCustomToken: jest.fn(async (token: string) =>
      setAccount(buildAccount({ userId: token })),
    ),
    signUp: jest.fn(async (email: string, _password: string, displayName: string) => {
      signInAs(email, { displayName, isEmailVerified: false });
    }),
    signOut: jest.fn(async () => setAccount(null)),
    sendPasswordResetEmail: jest.fn(async (_email: string, _locale: string) => {}),
    sendVerificationEmail: jest.fn(async (_locale: string) => {}),
    reloadAccount: jest.fn(async () => {
      if (currentAccount === null) throw new BackendError('unauthenticated');
      return currentAccount;
    }),
    reauthenticate: jest.fn(async (_password: string) => {}),
  } satisfies AuthClient;

  return { ...client, setAccount };
}

import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp, type FirebaseApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';

import type { Account, AuthClient } from '../backend';
import { createAuthClient } from './authClient';

const PASSWORD = 'correct-password';

let app: FirebaseApp;
let authClient: AuthClient;
let email: string;

beforeEach(() => {
  app = initializeApp({ apiKey: 'test-key', projectId: 'demo-auth' }, randomUUID());
  const auth = initializeAuth(app);
  connectAuthEmulator(auth, `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`, {
    disableWarnings: true,
  });
  authClient = createAuthClient(auth);
  email = `${randomUUID()}@example.com`;
});

afterEach(() => deleteApp(app));

it('reports the display name of a new account to subscribers', async () => {
  const namedAccount = new Promise<Account>((resolve) => {
    authClient.subscribeToAccount((account) => account?.displayName && resolve(account));
  });
  await authClient.signUp(email, PASSWORD, 'Test owner');
  expect(await namedAccount).toMatchObject({ email, displayName: 'Test owner' });
});

it('refuses a second account with the same email', async () => {
  await authClient.signUp(email, PASSWORD, 'Test owner');
  await expect(authClient.signUp(email, PASSWORD, 'Test owner')).rejects.toMatchObject({
    reason: 'emailInUse',
  });
});

it('refuses a weak password', async () => {
  await expect(authClient.signUp(email, '123', 'Test owner')).rejects.toMatchObject({
    reason: 'weakPassword',
  });
});

it('refuses an unknown email as wrongCredentials', async () => {
  await expect(authClient.signIn(email, PASSWORD)).rejects.toMatchObject({
    reason: 'wrongCredentials',
  });
});

it('refuses reauthentication with a wrong password', async () => {
  await authClient.signUp(email, PASSWORD, 'Test owner');
  await expect(authClient.reauthenticate('wrong-password')).rejects.toMatchObject({
    reason: 'wrongCredentials',
  });
});

it('refuses to reload the account while signed out', async () => {
  await expect(authClient.reloadAccount()).rejects.toMatchObject({ reason: 'unauthenticated' });
});

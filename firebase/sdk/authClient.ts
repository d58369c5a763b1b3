import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onIdTokenChanged,
  reauthenticateWithCredential,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updateProfile,
  type Auth,
  type User,
} from 'firebase/auth';

import type { Account, AuthClient } from '../backend';
import { BackendError } from '../backendError';
import { wrapSdkCall } from './sdkErrors';

function getAccount(user: User): Account {
  return {
    userId: user.uid,
    email: user.email ?? '',
    displayName: user.displayName ?? '',
    isEmailVerified: user.emailVerified,
  };
}

export function createAuthClient(auth: Auth): AuthClient {
  async function requireUser(): Promise<User> {
    await auth.authStateReady();
    if (auth.currentUser === null) throw new BackendError('unauthenticated');
    return auth.currentUser;
  }

  return {
    // Unlike onAuthStateChanged, this also fires after reloadAccount.
    subscribeToAccount: (listener) =>
      onIdTokenChanged(auth, (user) => listener(user === null ? null : getAccount(user))),

    signIn: wrapSdkCall(async (email, password) => {
      const { user } = await signInWithEmailAndPassword(auth, email, password);
      return getAccount(user);
    }),

    signInWithCustomToken: wrapSdkCall(async (customToken) => {
      await signInWithCustomToken(auth, customToken);
    }),

    signUp: wrapSdkCall(async (email, password, displayName) => {
      const { user } = await createUserWithEmailAndPassword(auth, email, password);
      await updateProfile(user, { displayName });
      // A profile change notifies no listener; a token refresh does.
      await user.getIdToken(true);
    }),

    signOut: wrapSdkCall(() => signOut(auth)),

    sendPasswordResetEmail: wrapSdkCall((email, locale) => {
      auth.languageCode = locale;
      return sendPasswordResetEmail(auth, email);
    }),

    sendVerificationEmail: wrapSdkCall(async (locale) => {
      auth.languageCode = locale;
      await sendEmailVerification(await requireUser());
    }),

    reloadAccount: wrapSdkCall(async () => {
      const user = await requireUser();
      await user.reload();
      await user.getIdToken(true);
      return getAccount(user);
    }),

    reauthenticate: wrapSdkCall(async (password) => {
      const user = await requireUser();
      const credential = EmailAuthProvider.credential(getAccount(user).email, password);
      await reauthenticateWithCredential(user, credential);
    }),
  };
}

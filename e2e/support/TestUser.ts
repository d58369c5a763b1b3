import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  getAuth,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  type User,
} from 'firebase/auth';

import { postCallable } from '@/dev/emulators/callableClient';
import { EMULATOR_API_KEY, getAuthUrl, LOOPBACK_ADDRESS } from '@/dev/emulators/environments';
import { listSentPushes } from '@/dev/fakes/firestorePushSender';
import type { CallableInput, CallableName, CallableOutput } from '@/domain/callables';

import { adminServices } from './adminServices';
import { ENVIRONMENT } from './settings';

const PASSWORD = 'test-password';

const clientAuth = getAuth(
  initializeApp({ apiKey: EMULATOR_API_KEY, projectId: ENVIRONMENT.projectId }),
);
connectAuthEmulator(clientAuth, getAuthUrl(ENVIRONMENT), { disableWarnings: true });

export function createUniqueEmail() {
  return `user-${randomUUID().slice(0, 13)}@example.com`;
}

/** An account that calls the public callables as the app would. */
export class TestUser {
  readonly password = PASSWORD;
  readonly userId: string;

  constructor(
    readonly email: string,
    readonly displayName: string,
    private readonly authUser: User,
  ) {
    this.userId = authUser.uid;
  }

  async callFunction<Name extends CallableName>(callableName: Name, input: CallableInput<Name>) {
    const idToken = await this.authUser.getIdToken();
    return postCallable<CallableOutput<Name>>(ENVIRONMENT, callableName, input, idToken);
  }

  /** Writes through Firestore's REST API, to which the security rules apply. */
  async writeField(documentPath: string, fieldName: string, stringValue: string) {
    const { config, projectId } = ENVIRONMENT;
    const databaseUrl = `http://${LOOPBACK_ADDRESS}:${config.emulators.firestore.port}/v1/projects/${projectId}/databases/(default)`;
    return fetch(`${databaseUrl}/documents/${documentPath}?updateMask.fieldPaths=${fieldName}`, {
      method: 'PATCH',
      headers: { Authorization: `Bearer ${await this.authUser.getIdToken()}` },
      body: JSON.stringify({ fields: { [fieldName]: { stringValue } } }),
    });
  }

  /** The token is the user ID, by which `listPushes` finds this user's messages. */
  registerPushToken() {
    return this.callFunction('registerPushToken', { platform: 'android', token: this.userId });
  }

  listPushes() {
    return listSentPushes(adminServices.firestore, this.userId);
  }

  /** The local storage entry from which Firebase Auth restores a session. */
  getSessionEntry() {
    const name = `firebase:authUser:${EMULATOR_API_KEY}:[DEFAULT]`;
    return { name, value: JSON.stringify(this.authUser) };
  }
}

/** Signs in with `customToken` and returns the address of that account. */
export async function getCustomTokenEmail(customToken: string) {
  const { user } = await signInWithCustomToken(clientAuth, customToken);
  return user.email;
}

/** Creates an account that belongs to no organisation. */
export async function createTestUser({
  email = createUniqueEmail(),
  displayName = 'Test User',
  emailVerified = true,
} = {}) {
  await adminServices.auth.createUser({ email, displayName, emailVerified, password: PASSWORD });
  const { user } = await signInWithEmailAndPassword(clientAuth, email, PASSWORD);
  return new TestUser(email, displayName, user);
}

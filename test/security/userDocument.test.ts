import { deleteField } from 'firebase/firestore';

import { buildUser } from '@/test/builders/organisation';

import { getOutcome } from './callers';
import { createClientEnvironment, type ClientEnvironment } from './clientEnvironment';

const pushTokens = [{ platform: 'android' as const, token: 'viewer-token' }];

let environment: ClientEnvironment;
beforeAll(async () => {
  environment = await createClientEnvironment();
  await environment.context.setDocument('users', buildUser({ id: 'viewer', pushTokens }));
  await environment.context.firestore.doc('users/student').delete();
});
afterAll(() => environment.closeClients());

describe("an update of the caller's own User document", () => {
  it.each([
    [{ locale: 'th' }, 'allowed'],
    [{ notificationsEnabled: false }, 'allowed'],
    [{ locale: 'fr' }, 'permission-denied'],
    [{ notificationsEnabled: 'yes' }, 'permission-denied'],
    [{ locale: 'en', role: 'owner' }, 'permission-denied'],
    [{ id: 'owner' }, 'permission-denied'],
    [{ email: 'owner@example.org' }, 'permission-denied'],
    [{ displayName: 'New name' }, 'permission-denied'],
    [{ pushTokens: [] }, 'permission-denied'],
  ])('with %j is %s', async (changes, expected) => {
    const request = environment.getClient('viewer').doc('users/viewer').update(changes);

    expect(await getOutcome(request)).toBe(expected);
  });

  it('cannot delete a preference field', async () => {
    const reference = environment.getClient('viewer').doc('users/viewer');

    expect(await getOutcome(reference.update({ locale: deleteField() }))).toBe('permission-denied');
  });
});

describe('push tokens', () => {
  it('are readable by their user', async () => {
    const snapshot = await environment.getClient('viewer').doc('users/viewer').get();

    expect(snapshot.get('pushTokens')).toEqual(pushTokens);
  });

  it("are not readable by the Owner of the user's organisation", async () => {
    const request = environment.getClient('owner').doc('users/viewer').get();

    expect(await getOutcome(request)).toBe('permission-denied');
  });
});

describe('a User document that does not exist yet', () => {
  it("is reported as missing to its user's listener", async () => {
    const reference = environment.getClient('student').doc('users/student');

    const exists = await new Promise((resolve, reject) => {
      reference.onSnapshot((snapshot) => resolve(snapshot.exists), reject);
    });

    expect(exists).toBe(false);
  });

  it('cannot be created by its user', async () => {
    const reference = environment.getClient('student').doc('users/student');

    expect(await getOutcome(reference.set(buildUser({ id: 'student' })))).toBe('permission-denied');
  });
});

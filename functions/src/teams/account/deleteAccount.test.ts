import { MINUTE_MS } from '@/domain/time';
import { NOW, ORG_ID, OTHER_ORG_ID } from '@/test/builders/organisation';
import { getMembership } from '@/test/server/teams';
import { createTestContext } from '@/test/server/testContext';

import { getAuthUser } from './getAuthUser';

jest.mock('firebase-functions/logger');

async function createAccountContext() {
  const context = await createTestContext();
  const viewer = await context.addMember('viewer');
  await context.auth.createUser({ uid: viewer.userId, email: viewer.email });
  return { context, viewer };
}

describe('deleteAccount', () => {
  it('deletes the Authentication account 5 minutes after a password entry', async () => {
    const { context, viewer } = await createAccountContext();
    context.advanceTime(5 * MINUTE_MS);

    await context.callFunction('deleteAccount', {}, viewer);

    expect(await getAuthUser(context.auth, 'viewer')).toBeNull();
  });

  it('deletes the User document', async () => {
    const { context, viewer } = await createAccountContext();

    await context.callFunction('deleteAccount', {}, viewer);

    expect(await context.listDocuments('users')).toMatchObject([{ id: 'owner' }]);
  });

  it("deletes the caller's Membership in every organisation", async () => {
    const { context, viewer } = await createAccountContext();
    await context.addMember('viewer', { orgId: OTHER_ORG_ID });

    await context.callFunction('deleteAccount', {}, viewer);

    expect(await context.listDocuments('memberships')).toMatchObject([{ userId: 'owner' }]);
  });

  it("logs the user's name once when the call is repeated", async () => {
    const { context, viewer } = await createAccountContext();
    await context.callFunction('deleteAccount', {}, viewer);

    await context.callFunction('deleteAccount', {}, viewer);

    expect(await context.listDocuments('logEntries')).toMatchObject([
      { action: 'deleteAccount', orgId: ORG_ID, userName: 'Test viewer' },
    ]);
  });

  it("stops the account's unexpired ID token from creating an organisation", async () => {
    const { context, viewer } = await createAccountContext();
    await context.callFunction('deleteAccount', {}, viewer);

    const result = context.callFunction('createOrganisation', { name: 'Farm' }, viewer);

    await expect(result).rejects.toHaveProperty('details.reason', 'unauthenticated');
  });

  it('completes on a retry after Authentication failed', async () => {
    const { context, viewer } = await createAccountContext();
    jest.spyOn(context.auth, 'deleteUser').mockRejectedValueOnce(new Error('Unavailable'));
    await expect(context.callFunction('deleteAccount', {}, viewer)).rejects.toHaveProperty(
      'details.reason',
      'serverUnavailable',
    );

    await context.callFunction('deleteAccount', {}, viewer);

    expect(await getAuthUser(context.auth, 'viewer')).toBeNull();
  });

  it.each([
    ['a password entry over 5 minutes old', NOW - 5 * MINUTE_MS - 1],
    ['a session without a password entry', null],
  ])('refuses %s', async (_description, authenticatedAt) => {
    const { context, viewer } = await createAccountContext();

    const result = context.callFunction('deleteAccount', {}, { ...viewer, authenticatedAt });

    await expect(result).rejects.toHaveProperty('details.reason', 'recentSignInRequired');
  });

  it('deletes nothing while the caller is the last Owner of one organisation', async () => {
    const { context, viewer } = await createAccountContext();
    await context.addMember('owner', { orgId: OTHER_ORG_ID, user: { id: 'viewer' } });

    await expect(context.callFunction('deleteAccount', {}, viewer)).rejects.toThrow('last Owner');

    expect(await getMembership(context, 'viewer')).toBeDefined();
    expect(await getAuthUser(context.auth, 'viewer')).not.toBeNull();
  });
});

import { buildMembership, NOW } from '@/test/builders/organisation';
import { createNewAccountContext, getMembership } from '@/test/server/teams';
import { createTestContext } from '@/test/server/testContext';

describe('createOrganisation', () => {
  it('stores the organisation with a normalised name', async () => {
    const context = await createNewAccountContext();

    const { orgId } = await context.callFunction('createOrganisation', { name: ' สวน  เมลอน ' });

    expect(await context.listDocuments('organisations')).toEqual([
      { id: orgId, name: 'สวน เมลอน', createdAt: NOW },
    ]);
  });

  it('makes a caller with an unverified email its Owner', async () => {
    const context = await createNewAccountContext();
    const caller = { ...context.owner, isEmailVerified: false };

    const { orgId } = await context.callFunction('createOrganisation', { name: 'Farm' }, caller);

    expect(await getMembership(context, 'owner', orgId)).toMatchObject({ role: 'owner' });
  });

  it('creates a missing User document', async () => {
    const context = await createNewAccountContext();

    await context.callFunction('createOrganisation', {
      name: 'Farm',
      displayName: 'ครู',
      locale: 'th',
    });

    expect(await context.getDocument('users', 'owner')).toEqual({
      id: 'owner',
      email: 'owner@example.com',
      displayName: 'ครู',
      locale: 'th',
      notificationsEnabled: true,
      pushTokens: [],
    });
  });

  it('derives a missing displayName from the email', async () => {
    const context = await createNewAccountContext();

    await context.callFunction('createOrganisation', { name: 'Farm' });

    expect(await context.getDocument('users', 'owner')).toMatchObject({ displayName: 'owner' });
  });

  it('keeps an existing User document', async () => {
    const context = await createTestContext();
    const expected = await context.getDocument('users', 'owner');

    await context.callFunction('createOrganisation', {
      name: 'Farm',
      displayName: 'ครู',
      locale: 'th',
    });

    expect(await context.getDocument('users', 'owner')).toEqual(expected);
  });

  it('creates one organisation when requestId is repeated', async () => {
    const context = await createNewAccountContext();
    const input = { name: 'Farm', requestId: 'request' };
    await context.callFunction('createOrganisation', input);

    await context.callFunction('createOrganisation', input);

    expect(await context.listDocuments('organisations')).toHaveLength(1);
  });

  it('logs the creation', async () => {
    const context = await createNewAccountContext();

    const { orgId } = await context.callFunction('createOrganisation', { name: 'Farm' });

    expect(await context.listDocuments('logEntries')).toMatchObject([
      { action: 'createOrganisation', orgId, userId: 'owner', targetName: 'Farm' },
    ]);
  });

  it('refuses a member of 50 organisations', async () => {
    const context = await createNewAccountContext();
    await Promise.all(
      Array.from({ length: 50 }, (_, index) =>
        context.setDocument('memberships', buildMembership({ id: `${index}_owner` })),
      ),
    );

    const result = context.callFunction('createOrganisation', { name: 'Farm' });

    await expect(result).rejects.toHaveProperty('details.reason', 'organisationLimitReached');
  });
});

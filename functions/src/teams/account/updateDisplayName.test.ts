import { OTHER_ORG_ID } from '@/test/builders/organisation';
import { createNewAccountContext } from '@/test/server/teams';
import { createTestContext } from '@/test/server/testContext';

const input = { displayName: 'ครูเกษตร' };

describe('updateDisplayName', () => {
  it('updates the User document', async () => {
    const context = await createTestContext();

    await context.callFunction('updateDisplayName', input);

    expect(await context.getDocument('users', 'owner')).toMatchObject(input);
  });

  it("updates the caller's Membership in every organisation", async () => {
    const context = await createTestContext();
    await context.addMember('owner', { orgId: OTHER_ORG_ID });

    await context.callFunction('updateDisplayName', input);

    expect(await context.listDocuments('memberships')).toMatchObject([input, input]);
  });

  it('creates a missing User document', async () => {
    const context = await createNewAccountContext();

    await context.callFunction('updateDisplayName', { ...input, locale: 'th' });

    expect(await context.getDocument('users', 'owner')).toMatchObject({ ...input, locale: 'th' });
  });

  it('logs the old and new names once when the call is repeated', async () => {
    const context = await createTestContext();
    await context.callFunction('updateDisplayName', input);

    await context.callFunction('updateDisplayName', input);

    expect(await context.listDocuments('logEntries')).toMatchObject([
      { action: 'updateDisplayName', detail: { before: 'Test owner', after: 'ครูเกษตร' } },
    ]);
  });
});

import { GREENHOUSE_ID, ORG_ID } from '@/test/builders/organisation';
import { INVITE_ID } from '@/test/builders/teams';
import { createInviteContext } from '@/test/server/teams';
import { createTestContext } from '@/test/server/testContext';

describe('removeMember', () => {
  it('deletes the Membership', async () => {
    const context = await createTestContext();
    await context.addMember('viewer');

    await context.callFunction('removeMember', { orgId: ORG_ID, userId: 'viewer' });

    expect(await context.listDocuments('memberships')).toMatchObject([{ userId: 'owner' }]);
  });

  it("logs the member's name and former access", async () => {
    const context = await createTestContext();
    await context.addMember('viewer', { greenhouseIds: [GREENHOUSE_ID] });

    await context.callFunction('removeMember', { orgId: ORG_ID, userId: 'viewer' });

    expect(await context.listDocuments('logEntries')).toMatchObject([
      {
        action: 'removeMember',
        userName: 'Test owner',
        targetName: 'Test viewer',
        detail: { before: { role: 'viewer', greenhouseNames: ['Melon House'] } },
      },
    ]);
  });

  it.each([
    [{ email: 'partner@example.com' }, 'revoked'],
    [{ invitedBy: 'partner' }, 'revoked'],
    [{ invitedBy: 'owner' }, 'pending'],
  ])('leaves an invite with %j %s when partner is removed', async (overrides, status) => {
    const { context } = await createInviteContext(overrides);
    await context.addMember('owner', { user: { id: 'partner' } });

    await context.callFunction('removeMember', { orgId: ORG_ID, userId: 'partner' });

    expect(await context.getDocument('invites', INVITE_ID)).toMatchObject({ status });
  });
});

describe('leaveOrganisation', () => {
  it("deletes the caller's Membership", async () => {
    const context = await createTestContext();
    await context.addMember('owner', { user: { id: 'partner' } });

    await context.callFunction('leaveOrganisation', { orgId: ORG_ID });

    expect(await context.listDocuments('memberships')).toMatchObject([{ userId: 'partner' }]);
  });

  it('logs who left', async () => {
    const context = await createTestContext();
    const viewer = await context.addMember('viewer');

    await context.callFunction('leaveOrganisation', { orgId: ORG_ID }, viewer);

    expect(await context.listDocuments('logEntries')).toMatchObject([
      { action: 'leaveOrganisation', userName: 'Test viewer' },
    ]);
  });
});

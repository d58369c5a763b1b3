import {
  buildGreenhouse,
  GREENHOUSE_ID,
  ORG_ID,
  OTHER_GREENHOUSE_ID,
  OTHER_ORG_ID,
} from '@/test/builders/organisation';
import { INVITE_ID } from '@/test/builders/teams';
import { createInviteContext, getMembership } from '@/test/server/teams';
import { createTestContext } from '@/test/server/testContext';

const input = {
  orgId: ORG_ID,
  userId: 'viewer',
  role: 'manager' as const,
  greenhouseIds: [GREENHOUSE_ID],
};

async function createViewerContext(greenhouseIds: string[] = []) {
  const context = await createTestContext();
  await context.addMember('viewer', { greenhouseIds });
  return context;
}

describe('updateMember', () => {
  it('stores the role and greenhouseIds', async () => {
    const context = await createViewerContext();

    await context.callFunction('updateMember', input);

    expect(await getMembership(context, 'viewer')).toMatchObject(input);
  });

  it('logs the old and new access with names', async () => {
    const context = await createViewerContext();

    await context.callFunction('updateMember', input);

    expect(await context.listDocuments('logEntries')).toMatchObject([
      {
        action: 'updateMember',
        userName: 'Test owner',
        targetName: 'Test viewer',
        detail: {
          before: { role: 'viewer', greenhouseNames: null },
          after: { role: 'manager', greenhouseNames: ['Melon House'] },
        },
      },
    ]);
  });

  it('logs nothing when the access is unchanged', async () => {
    const context = await createViewerContext([GREENHOUSE_ID]);

    await context.callFunction('updateMember', { ...input, role: 'viewer' });

    expect(await context.listDocuments('logEntries')).toEqual([]);
  });

  it('gives a new Owner every greenhouse', async () => {
    const context = await createViewerContext([GREENHOUSE_ID]);

    await context.callFunction('updateMember', { ...input, role: 'owner' });

    expect(await getMembership(context, 'viewer')).toMatchObject({ greenhouseIds: [] });
  });

  it.each([
    ["another organisation's greenhouse", OTHER_GREENHOUSE_ID],
    ['a greenhouse that does not exist', 'missing'],
  ])('refuses %s', async (_description, greenhouseId) => {
    const context = await createViewerContext();
    const greenhouse = buildGreenhouse({ id: OTHER_GREENHOUSE_ID, orgId: OTHER_ORG_ID });
    await context.setDocument('greenhouses', greenhouse);

    const result = context.callFunction('updateMember', {
      ...input,
      greenhouseIds: [greenhouseId],
    });

    await expect(result).rejects.toHaveProperty('details.reason', 'unknownGreenhouse');
  });

  it("keeps the ID of the member's only, deleted greenhouse through a role change", async () => {
    const context = await createViewerContext(['deleted']);

    await context.callFunction('updateMember', { ...input, greenhouseIds: ['deleted'] });

    expect(await getMembership(context, 'viewer')).toMatchObject({
      role: 'manager',
      greenhouseIds: ['deleted'],
    });
  });

  it('refuses a user who is not a member', async () => {
    const context = await createTestContext();

    const result = context.callFunction('updateMember', input);

    await expect(result).rejects.toHaveProperty('details.reason', 'notFound');
  });

  it('revokes a pending invite addressed to a demoted member', async () => {
    const { context } = await createInviteContext({ role: 'manager' });
    await context.addMember('manager', { user: { id: 'student' } });

    await context.callFunction('updateMember', { ...input, userId: 'student', role: 'viewer' });

    expect(await context.getDocument('invites', INVITE_ID)).toMatchObject({ status: 'revoked' });
  });

  it('revokes a pending invite that a demoted Owner sent', async () => {
    const { context } = await createInviteContext({ role: 'owner', invitedBy: 'partner' });
    await context.addMember('owner', { user: { id: 'partner' } });

    await context.callFunction('updateMember', { ...input, userId: 'partner' });

    expect(await context.getDocument('invites', INVITE_ID)).toMatchObject({ status: 'revoked' });
  });
});

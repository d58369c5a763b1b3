import { GREENHOUSE_ID, NOW, ORG_ID, OTHER_ORG_ID } from '@/test/builders/organisation';
import { buildInvite, INVITE_ID } from '@/test/builders/teams';
import { createInviteContext } from '@/test/server/teams';
import { createTestContext } from '@/test/server/testContext';

const input = {
  orgId: ORG_ID,
  email: ' Student@Example.com ',
  role: 'viewer' as const,
  greenhouseIds: [GREENHOUSE_ID],
};

describe('createInvite', () => {
  it('stores a pending invite for 7 days, with a normalised email', async () => {
    const context = await createTestContext();

    const { inviteId } = await context.callFunction('createInvite', input);

    expect(await context.getDocument('invites', inviteId)).toEqual({
      ...input,
      id: inviteId,
      email: 'student@example.com',
      status: 'pending',
      invitedBy: 'owner',
      invitedByName: 'Test owner',
      createdAt: NOW,
      expiresAt: Date.parse('2027-01-18T05:00:00Z'),
    });
  });

  it('logs the email and the access', async () => {
    const context = await createTestContext();

    await context.callFunction('createInvite', input);

    expect(await context.listDocuments('logEntries')).toMatchObject([
      {
        action: 'createInvite',
        targetName: 'student@example.com',
        detail: { after: { role: 'viewer', greenhouseNames: ['Melon House'] } },
      },
    ]);
  });

  it('returns the first inviteId when requestId is repeated', async () => {
    const context = await createTestContext();
    const repeatedInput = { ...input, requestId: 'request' };
    const expected = await context.callFunction('createInvite', repeatedInput);

    const result = await context.callFunction('createInvite', repeatedInput);

    expect(result).toEqual(expected);
  });

  it.each([
    [{ email: 'OWNER@example.com' }, 'alreadyMember'],
    [{ email: 'STUDENT@example.com' }, 'alreadyInvited'],
    [{ email: 'student@example' }, 'invalidInput'],
    [{ email: 'guest@example.com', greenhouseIds: ['missing'] }, 'unknownGreenhouse'],
  ])('refuses %j with %s', async (overrides, reason) => {
    const { context } = await createInviteContext();

    const result = context.callFunction('createInvite', { ...input, ...overrides });

    await expect(result).rejects.toHaveProperty('details.reason', reason);
  });

  it('refuses more than 30 greenhouseIds', async () => {
    const context = await createTestContext();
    const greenhouseIds = Array.from({ length: 31 }, (_, index) => `greenhouse-${index}`);

    const result = context.callFunction('createInvite', { ...input, greenhouseIds });

    await expect(result).rejects.toHaveProperty('details.reason', 'invalidInput');
  });

  it.each([
    { status: 'revoked' },
    { status: 'declined' },
    { status: 'accepted' },
    { orgId: OTHER_ORG_ID },
  ] as const)('invites a non-member whose other invite has %j', async (overrides) => {
    const { context } = await createInviteContext(overrides);

    await context.callFunction('createInvite', input);

    expect(await context.listDocuments('invites')).toHaveLength(2);
  });

  it('supersedes an expired invite for the same email', async () => {
    const { context } = await createInviteContext({ expiresAt: NOW });

    await context.callFunction('createInvite', input);

    expect(await context.getDocument('invites', INVITE_ID)).toMatchObject({ status: 'revoked' });
  });

  it('stores one invite when the same email is invited concurrently', async () => {
    const context = await createTestContext();

    await Promise.allSettled([
      context.callFunction('createInvite', input),
      context.callFunction('createInvite', input),
    ]);

    expect(await context.listDocuments('invites')).toHaveLength(1);
  });

  it('refuses an organisation with 1,000 members and pending invites', async () => {
    const context = await createTestContext();
    const invites = Array.from({ length: 999 }, (_, index) =>
      buildInvite({ id: `invite-${index}`, email: `${index}@example.com` }),
    );
    await context.setDocuments('invites', invites);

    const result = context.callFunction('createInvite', input);

    await expect(result).rejects.toHaveProperty('details.reason', 'memberLimitReached');
  });
});

import { GREENHOUSE_ID, NOW, ORG_ID } from '@/test/builders/organisation';
import { INVITE_ID } from '@/test/builders/teams';
import { createInviteContext, getMembership } from '@/test/server/teams';

const input = { inviteId: INVITE_ID };

describe('acceptInvite', () => {
  it("creates a Membership with the invite's access", async () => {
    const access = { role: 'operator' as const, greenhouseIds: [GREENHOUSE_ID] };
    const { context, student } = await createInviteContext(access);

    await context.callFunction('acceptInvite', { ...input, displayName: 'นักเรียน' }, student);

    expect(await getMembership(context, 'student')).toEqual({
      ...access,
      id: 'test-organisation_student',
      orgId: ORG_ID,
      userId: 'student',
      displayName: 'นักเรียน',
      email: 'student@example.com',
      createdAt: NOW,
    });
  });

  it('marks the invite accepted', async () => {
    const { context, student } = await createInviteContext();

    await context.callFunction('acceptInvite', input, student);

    expect(await context.getDocument('invites', INVITE_ID)).toMatchObject({ status: 'accepted' });
  });

  it('creates a missing User document', async () => {
    const { context, student } = await createInviteContext();

    await context.callFunction('acceptInvite', { ...input, locale: 'th' }, student);

    expect(await context.getDocument('users', 'student')).toMatchObject({ locale: 'th' });
  });

  it("ignores case and outer spaces in the caller's email", async () => {
    const { context, student } = await createInviteContext();
    const caller = { ...student, email: ' Student@EXAMPLE.com ' };

    const result = await context.callFunction('acceptInvite', input, caller);

    expect(result).toEqual({ orgId: ORG_ID });
  });

  it('logs one entry when the call is repeated', async () => {
    const { context, student } = await createInviteContext();
    await context.callFunction('acceptInvite', input, student);

    await context.callFunction('acceptInvite', input, student);

    expect(await context.listDocuments('logEntries')).toMatchObject([
      {
        action: 'acceptInvite',
        userId: 'student',
        detail: { before: null, after: { role: 'viewer', greenhouseNames: null } },
      },
    ]);
  });

  it.each([
    [{ email: 'guest@example.com' }, 'wrongAccount'],
    [{ email: 'guest@example.com', status: 'revoked' }, 'wrongAccount'],
    [{ expiresAt: NOW }, 'inviteExpired'],
    [{ status: 'revoked' }, 'inviteRevoked'],
    [{ status: 'declined' }, 'inviteDeclined'],
    [{ status: 'accepted' }, 'inviteAccepted'],
    [{ id: 'other-invite' }, 'notFound'],
  ] as const)('refuses a non-member an invite with %j as %s', async (overrides, reason) => {
    const { context, student } = await createInviteContext(overrides);

    const result = context.callFunction('acceptInvite', input, student);

    await expect(result).rejects.toHaveProperty('details.reason', reason);
  });

  it('does not lower the role or narrow the access of an existing member', async () => {
    const { context, student } = await createInviteContext({ greenhouseIds: [GREENHOUSE_ID] });
    await context.addMember('manager', { user: { id: 'student' } });

    await context.callFunction('acceptInvite', input, student);

    expect(await getMembership(context, 'student')).toMatchObject({
      role: 'manager',
      greenhouseIds: [],
    });
  });

  it('raises the role of an existing member', async () => {
    const { context, student } = await createInviteContext({ role: 'manager' });
    await context.addMember('viewer', { user: { id: 'student' } });

    await context.callFunction('acceptInvite', input, student);

    expect(await getMembership(context, 'student')).toMatchObject({ role: 'manager' });
  });
});

import { INVITE_ID } from '@/test/builders/teams';
import { createInviteContext, getMembership } from '@/test/server/teams';

const input = { inviteId: INVITE_ID };

describe('declineInvite', () => {
  it('marks the invite declined', async () => {
    const { context, student } = await createInviteContext();

    await context.callFunction('declineInvite', input, student);

    expect(await context.getDocument('invites', INVITE_ID)).toMatchObject({ status: 'declined' });
  });

  it('creates no Membership', async () => {
    const { context, student } = await createInviteContext();

    await context.callFunction('declineInvite', input, student);

    expect(await getMembership(context, 'student')).toBeUndefined();
  });

  it('logs one entry when the call is repeated', async () => {
    const { context, student } = await createInviteContext();
    await context.callFunction('declineInvite', input, student);

    await context.callFunction('declineInvite', input, student);

    expect(await context.listDocuments('logEntries')).toMatchObject([
      { action: 'declineInvite', userName: 'student', targetName: 'student@example.com' },
    ]);
  });

  it('refuses an unverified email', async () => {
    const { context, student } = await createInviteContext();
    const caller = { ...student, isEmailVerified: false };

    const result = context.callFunction('declineInvite', input, caller);

    await expect(result).rejects.toHaveProperty('details.reason', 'emailNotVerified');
  });

  it('refuses an accepted invite', async () => {
    const { context, student } = await createInviteContext({ status: 'accepted' });

    const result = context.callFunction('declineInvite', input, student);

    await expect(result).rejects.toHaveProperty('details.reason', 'inviteAccepted');
  });
});

import { INVITE_ID } from '@/test/builders/teams';
import { createInviteContext } from '@/test/server/teams';

const input = { inviteId: INVITE_ID };

describe('revokeInvite', () => {
  it('marks the invite revoked', async () => {
    const { context } = await createInviteContext();

    await context.callFunction('revokeInvite', input);

    expect(await context.getDocument('invites', INVITE_ID)).toMatchObject({ status: 'revoked' });
  });

  it('logs one entry when the call is repeated', async () => {
    const { context } = await createInviteContext();
    await context.callFunction('revokeInvite', input);

    await context.callFunction('revokeInvite', input);

    expect(await context.listDocuments('logEntries')).toMatchObject([
      { action: 'revokeInvite', targetName: 'student@example.com' },
    ]);
  });

  it('refuses an accepted invite', async () => {
    const { context } = await createInviteContext({ status: 'accepted' });

    const result = context.callFunction('revokeInvite', input);

    await expect(result).rejects.toHaveProperty('details.reason', 'inviteAccepted');
  });
});

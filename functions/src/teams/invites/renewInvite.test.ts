import { DAY_MS } from '@/domain/time';
import { NOW } from '@/test/builders/organisation';
import { buildInvite, INVITE_ID } from '@/test/builders/teams';
import { createInviteContext } from '@/test/server/teams';

const input = { inviteId: INVITE_ID };

describe('renewInvite', () => {
  it.each([
    { expiresAt: NOW + DAY_MS },
    { expiresAt: NOW - DAY_MS },
    { status: 'revoked' },
    { status: 'declined' },
  ] as const)('makes an invite with %j pending for 7 days', async (overrides) => {
    const { context } = await createInviteContext(overrides);

    await context.callFunction('renewInvite', input);

    expect(await context.getDocument('invites', INVITE_ID)).toMatchObject({
      status: 'pending',
      expiresAt: NOW + 7 * DAY_MS,
    });
  });

  it('makes the caller its sender', async () => {
    const { context } = await createInviteContext({ invitedBy: 'former-owner' });

    await context.callFunction('renewInvite', input);

    expect(await context.getDocument('invites', INVITE_ID)).toMatchObject({ invitedBy: 'owner' });
  });

  it('logs the old and new expiry times', async () => {
    const { context } = await createInviteContext({ expiresAt: NOW });

    await context.callFunction('renewInvite', input);

    expect(await context.listDocuments('logEntries')).toMatchObject([
      { action: 'renewInvite', detail: { before: NOW, after: NOW + 7 * DAY_MS } },
    ]);
  });

  it('refuses an accepted invite', async () => {
    const { context } = await createInviteContext({ status: 'accepted' });

    const result = context.callFunction('renewInvite', input);

    await expect(result).rejects.toHaveProperty('details.reason', 'inviteAccepted');
  });

  it('refuses an invite whose email has a newer pending one', async () => {
    const { context } = await createInviteContext({ status: 'revoked' });
    await context.setDocument('invites', buildInvite({ id: 'newer-invite' }));

    const result = context.callFunction('renewInvite', input);

    await expect(result).rejects.toHaveProperty('details.reason', 'alreadyInvited');
  });
});

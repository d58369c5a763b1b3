import { GREENHOUSE_ID, NOW } from '@/test/builders/organisation';
import { buildInviteSummary, INVITE_ID } from '@/test/builders/teams';
import { createInviteContext } from '@/test/server/teams';

const input = { inviteId: INVITE_ID };

describe('getInvite', () => {
  it('describes the invite to its verified recipient', async () => {
    const greenhouseIds = [GREENHOUSE_ID, 'deleted'];
    const { context, student } = await createInviteContext({ greenhouseIds });

    const result = await context.callFunction('getInvite', input, student);

    expect(result).toEqual({
      state: 'pending',
      invite: buildInviteSummary({ greenhouseNames: ['Melon House'] }),
    });
  });

  it.each([
    [{ expiresAt: NOW }, 'expired'],
    [{ status: 'revoked' }, 'revoked'],
    [{ status: 'accepted' }, 'accepted'],
    [{ status: 'declined' }, 'declined'],
    [{ id: 'other-invite' }, 'notFound'],
  ] as const)('reports an invite with %j as %s', async (overrides, expected) => {
    const { context, student } = await createInviteContext(overrides);

    const { state } = await context.callFunction('getInvite', input, student);

    expect(state).toBe(expected);
  });

  it('reveals nothing else to the wrong account', async () => {
    const { context } = await createInviteContext({ status: 'revoked' });

    const result = await context.callFunction('getInvite', input, context.buildCaller('guest'));

    expect(result).toEqual({ state: 'wrongAccount' });
  });

  it('reveals nothing else to an unverified account', async () => {
    const { context, student } = await createInviteContext();
    const caller = { ...student, isEmailVerified: false };

    const result = await context.callFunction('getInvite', input, caller);

    expect(result).toEqual({ state: 'emailNotVerified' });
  });
});

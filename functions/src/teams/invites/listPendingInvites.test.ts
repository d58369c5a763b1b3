import { NOW } from '@/test/builders/organisation';
import { buildInviteSummary } from '@/test/builders/teams';
import { createInviteContext } from '@/test/server/teams';

describe('listPendingInvites', () => {
  it('lists the invites of a verified email, ignoring its case', async () => {
    const { context, student } = await createInviteContext();
    const caller = { ...student, email: 'Student@Example.com' };

    const result = await context.callFunction('listPendingInvites', {}, caller);

    expect(result).toEqual({ state: 'emailVerified', invites: [buildInviteSummary()] });
  });

  it.each([{ email: 'guest@example.com' }, { expiresAt: NOW }, { status: 'revoked' }] as const)(
    'omits an invite with %j',
    async (overrides) => {
      const { context, student } = await createInviteContext(overrides);

      const result = await context.callFunction('listPendingInvites', {}, student);

      expect(result).toEqual({ state: 'emailVerified', invites: [] });
    },
  );

  it.each([
    ['student', true],
    ['guest', false],
  ])('tells the unverified %s only that hasInvites is %s', async (userId, hasInvites) => {
    const { context } = await createInviteContext();
    const caller = { ...context.buildCaller(userId), isEmailVerified: false };

    const result = await context.callFunction('listPendingInvites', {}, caller);

    expect(result).toEqual({ state: 'emailNotVerified', hasInvites });
  });
});

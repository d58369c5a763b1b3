import { GREENHOUSE_ID } from '@/test/builders/organisation';
import { createTestContext, type TestContext } from '@/test/server/testContext';

import { requireGreenhouseAccess } from './access';
import type { Caller } from './context';
import { runTransaction } from './transaction';

function requireEditRules(context: TestContext, caller: Caller, greenhouseId = GREENHOUSE_ID) {
  return runTransaction({ ...context.getRequestContext(), caller }, (transaction) =>
    requireGreenhouseAccess(transaction, greenhouseId, 'editRules'),
  );
}

describe('requireGreenhouseAccess', () => {
  it('returns the membership and the greenhouse', async () => {
    const context = await createTestContext();
    const caller = await context.addMember('manager', { greenhouseIds: [GREENHOUSE_ID] });

    expect(await requireEditRules(context, caller)).toMatchObject({
      membership: { role: 'manager' },
      greenhouse: { id: GREENHOUSE_ID },
    });
  });

  it.each([
    ['a lower role', 'operator' as const, {}],
    ['a member of another greenhouse', 'manager' as const, { greenhouseIds: ['other'] }],
    ['a member of another organisation', 'manager' as const, { orgId: 'other' }],
  ])('denies %s', async (_, role, options) => {
    const context = await createTestContext();
    const caller = await context.addMember(role, options);

    await expect(requireEditRules(context, caller)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  it('reports an unknown greenhouse as not found', async () => {
    const context = await createTestContext();

    await expect(requireEditRules(context, context.owner, 'unknown')).rejects.toMatchObject({
      code: 'not-found',
    });
  });
});

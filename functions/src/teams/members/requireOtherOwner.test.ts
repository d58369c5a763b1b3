import { ORG_ID, OTHER_ORG_ID } from '@/test/builders/organisation';
import { createTestContext, type TestContext } from '@/test/server/testContext';

import type { Caller } from '../../core/context';

function demoteMember(context: TestContext, caller: Caller, userId = caller.userId) {
  const input = { orgId: ORG_ID, userId, role: 'manager' as const, greenhouseIds: [] };
  return context.callFunction('updateMember', input, caller);
}

function removeMember(context: TestContext, caller: Caller, userId = caller.userId) {
  return context.callFunction('removeMember', { orgId: ORG_ID, userId }, caller);
}

function leaveOrganisation(context: TestContext, caller: Caller) {
  return context.callFunction('leaveOrganisation', { orgId: ORG_ID }, caller);
}

function deleteAccount(context: TestContext, caller: Caller) {
  return context.callFunction('deleteAccount', {}, caller);
}

async function countOwners(context: TestContext) {
  const memberships = await context.listDocuments('memberships');
  return memberships.filter(({ role }) => role === 'owner').length;
}

describe('the last-Owner guard', () => {
  it.each(Object.entries({ demoteMember, removeMember, leaveOrganisation, deleteAccount }))(
    'refuses %s for the last Owner',
    async (_name, sendRequest) => {
      const context = await createTestContext();
      await context.addMember('manager');
      await context.addMember('owner', { orgId: OTHER_ORG_ID, user: { id: 'other-owner' } });

      const result = sendRequest(context, context.owner);

      await expect(result).rejects.toHaveProperty('details.reason', 'lastOwner');
    },
  );

  it('keeps one Owner when two concurrently demote and remove each other', async () => {
    const context = await createTestContext();
    const partner = await context.addMember('owner', { user: { id: 'partner' } });

    await Promise.allSettled([
      demoteMember(context, context.owner, 'partner'),
      removeMember(context, partner, 'owner'),
    ]);

    expect(await countOwners(context)).toBe(1);
  });

  it('keeps one Owner when two concurrently give up their own role', async () => {
    const context = await createTestContext();
    const partner = await context.addMember('owner', { user: { id: 'partner' } });

    await Promise.allSettled([
      demoteMember(context, context.owner),
      leaveOrganisation(context, partner),
    ]);

    expect(await countOwners(context)).toBe(1);
  });
});

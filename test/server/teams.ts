import { getMembershipId, type Invite } from '@/domain/teams/types';
import { ORG_ID } from '@/test/builders/organisation';
import { buildInvite } from '@/test/builders/teams';

import { createTestContext, type TestContext } from './testContext';

/** Adds the invite `INVITE_ID` for `student`, who has no User document yet. */
export async function createInviteContext(overrides: Partial<Invite> = {}) {
  const context = await createTestContext();
  await context.setDocument('invites', buildInvite(overrides));
  return { context, student: context.buildCaller('student') };
}

export function getMembership(context: TestContext, userId: string, orgId = ORG_ID) {
  return context.getDocument('memberships', getMembershipId(orgId, userId));
}

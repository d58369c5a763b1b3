import { getMembershipId, type Invite } from '@/domain/teams/types';
import { ORG_ID } from '@/test/builders/organisation';
import { buildInvite, CODE_CHALLENGE } from '@/test/builders/teams';

import { createTestContext, TestContext } from './testContext';

/** The user `owner` has signed up, and has no User document yet. */
export async function createNewAccountContext() {
  const context = new TestContext();
  await context.auth.createUser({ uid: context.owner.userId, email: context.owner.email });
  return context;
}

/** Adds the invite `INVITE_ID` for `student`, who has no User document yet. */
export async function createInviteContext(overrides: Partial<Invite> = {}) {
  const context = await createTestContext();
  await context.auth.createUser({ uid: 'student' });
  await context.setDocument('invites', buildInvite(overrides));
  return { context, student: context.buildCaller('student') };
}

export function getMembership(context: TestContext, userId: string, orgId = ORG_ID) {
  return context.getDocument('memberships', getMembershipId(orgId, userId));
}

/** Issues a code for `CODE_CHALLENGE` to the user `owner`. `exchangeCode` calls signed out. */
export async function createSignInCodeContext() {
  const context = await createNewAccountContext();
  const { code } = await context.callFunction('createSignInCode', {
    codeChallenge: CODE_CHALLENGE,
  });
  const exchangeCode = (codeVerifier: string) =>
    context.callFunction('exchangeSignInCode', { code, codeVerifier }, null);
  return { context, code, exchangeCode };
}

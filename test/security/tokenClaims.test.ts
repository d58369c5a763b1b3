import type { CallableFunction, CallableRequest } from 'firebase-functions/https';

import type { CallableName } from '@/domain/callables';
import { DAY_MS, SECOND_MS } from '@/domain/time';
import { createFunctions } from '@/functions/src/createFunctions';
import { createInviteContext } from '@/test/server/teams';

import { CALLABLE_TABLE } from './callableTable';
import { getOutcome } from './callers';

/** The deployed function reads the real clock, so these times are relative to it. */
async function callDeployedFunction(callableName: CallableName, claims: object | null) {
  const { context, student } = await createInviteContext({ expiresAt: Date.now() + DAY_MS });
  const token = {
    email: student.email,
    email_verified: true,
    auth_time: Date.now() / SECOND_MS,
    firebase: { sign_in_provider: 'password' },
    ...claims,
  };
  const request = {
    data: CALLABLE_TABLE[callableName].input,
    auth: claims === null ? undefined : { uid: student.userId, token },
  };
  const functions = createFunctions(() => context.getRequestContext());
  const callable = functions[callableName] as CallableFunction<unknown, unknown>;
  return callable.run(request as CallableRequest<unknown>);
}

it.each<[CallableName, object | null, string]>([
  ['acceptInvite', {}, 'allowed'],
  ['acceptInvite', null, 'unauthenticated'],
  ['acceptInvite', { email: undefined }, 'unauthenticated'],
  ['acceptInvite', { email_verified: undefined }, 'permission-denied'],
  ['deleteAccount', {}, 'allowed'],
  ['deleteAccount', { auth_time: 0 }, 'failed-precondition'],
  ['deleteAccount', { firebase: { sign_in_provider: 'custom' } }, 'failed-precondition'],
])('%s with the ID token claims %p is %s', async (callableName, claims, expected) => {
  expect(await getOutcome(callDeployedFunction(callableName, claims))).toBe(expected);
});

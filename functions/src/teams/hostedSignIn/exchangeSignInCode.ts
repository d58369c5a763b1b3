import Joi from 'joi';

import { CODE_VERIFIER_PATTERN } from '@/domain/teams/hostedSignIn';

import { definePublicCallable } from '../../core/defineCallable';
import { CallableError } from '../../core/errors';
import { runTransaction } from '../../core/transaction';
import { getAuthUser } from '../account/getAuthUser';
import { getCodeChallenge, getSignInCodeId } from './hashes';

/** One error for every cause, so that a caller without the verifier learns nothing about a code. */
function createInvalidCodeError(): CallableError {
  return new CallableError(
    'signInCodeInvalid',
    'code is unknown, used or expired, or does not match codeVerifier',
    'permission-denied',
  );
}

export const exchangeSignInCode = definePublicCallable<'exchangeSignInCode'>(
  {
    code: Joi.string().max(128),
    codeVerifier: Joi.string().pattern(CODE_VERIFIER_PATTERN, 'PKCE code verifier'),
  },
  async ({ code, codeVerifier }, context) => {
    const userId = await runTransaction(context, async (transaction) => {
      const signInCode = await transaction.getDocument('signInCodes', getSignInCodeId(code));
      const isValid =
        signInCode !== null &&
        context.now < signInCode.expiresAt &&
        signInCode.codeChallenge === getCodeChallenge(codeVerifier);
      if (!isValid) throw createInvalidCodeError();

      transaction.deleteDocument('signInCodes', signInCode.id);
      return signInCode.userId;
    });

    // Signing in with a custom token would recreate a deleted account.
    const authUser = await getAuthUser(context.auth, userId);
    if (authUser === null || authUser.disabled) throw createInvalidCodeError();
    return { customToken: await context.auth.createCustomToken(userId) };
  },
);

import { randomBytes } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';
import Joi from 'joi';

import { CODE_CHALLENGE_PATTERN } from '@/domain/teams/hostedSignIn';
import { SIGN_IN_CODE_LIFETIME_MS } from '@/domain/teams/limits';

import { getCollection } from '../../core/collections';
import { defineCallable } from '../../core/defineCallable';
import { requireRecentSignIn } from '../account/requireRecentSignIn';
import { getSignInCodeId } from './hashes';

const CODE_BYTE_COUNT = 32;

export const createSignInCode = defineCallable<'createSignInCode'>(
  { codeChallenge: Joi.string().pattern(CODE_CHALLENGE_PATTERN, 'base64url SHA-256') },
  async ({ codeChallenge }, context) => {
    // Firebase lets a new session change the password, so an old session must not create one.
    requireRecentSignIn(context);

    const code = randomBytes(CODE_BYTE_COUNT).toString('base64url');
    const id = getSignInCodeId(code);
    const expiresAt = context.now + SIGN_IN_CODE_LIFETIME_MS;
    await getCollection(context.firestore, 'signInCodes')
      .doc(id)
      .create({
        id,
        userId: context.caller.userId,
        codeChallenge,
        expiresAt,
        deleteAt: Timestamp.fromMillis(expiresAt),
      });
    return { code };
  },
);

import Joi from 'joi';

import type { PushToken, User } from '@/domain/teams/types';

import type { Transaction } from '../core/transaction';

const MAX_PUSH_TOKEN_LENGTH = 512;

export const pushTokenSchemas = {
  platform: Joi.valid('android', 'ios'),
  // An APNs token becomes part of a URL path, so no other characters are accepted.
  token: Joi.string()
    .max(MAX_PUSH_TOKEN_LENGTH)
    .pattern(/^[\w:-]+$/, 'push token'),
};

export function omitPushToken(pushTokens: PushToken[], omitted: PushToken): PushToken[] {
  return pushTokens.filter(({ token }) => token !== omitted.token);
}

export function removePushToken(transaction: Transaction, user: User, pushToken: PushToken): void {
  transaction.updateDocument('users', user.id, {
    pushTokens: omitPushToken(user.pushTokens, pushToken),
  });
}

export function listUsersWithPushToken(
  transaction: Transaction,
  pushToken: PushToken,
): Promise<User[]> {
  return transaction.queryDocuments('users', (users) =>
    users.where('pushTokens', 'array-contains', pushToken),
  );
}

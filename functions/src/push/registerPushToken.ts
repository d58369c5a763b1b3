import { requireDocument } from '../core/access';
import { defineCallable } from '../core/defineCallable';
import { runTransaction } from '../core/transaction';
import {
  listUsersWithPushToken,
  omitPushToken,
  pushTokenSchemas,
  removePushToken,
} from './pushTokens';

/** Beyond this count, the least recently registered token is dropped. */
const MAX_PUSH_TOKENS_PER_USER = 10;

export const registerPushToken = defineCallable<'registerPushToken'>(
  pushTokenSchemas,
  (pushToken, context) =>
    runTransaction(context, async (transaction) => {
      const user = await requireDocument(transaction, 'users', context.caller.userId);

      // The phone's previous user still has its token if they signed out without a connection.
      for (const previousUser of await listUsersWithPushToken(transaction, pushToken)) {
        if (previousUser.id !== user.id) removePushToken(transaction, previousUser, pushToken);
      }

      const pushTokens = [...omitPushToken(user.pushTokens, pushToken), pushToken];
      transaction.updateDocument('users', user.id, {
        pushTokens: pushTokens.slice(-MAX_PUSH_TOKENS_PER_USER),
      });
      return null;
    }),
);

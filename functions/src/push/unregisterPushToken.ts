import { defineCallable } from '../core/defineCallable';
import { runTransaction } from '../core/transaction';
import { pushTokenSchemas, removePushToken } from './pushTokens';

export const unregisterPushToken = defineCallable<'unregisterPushToken'>(
  pushTokenSchemas,
  (pushToken, context) =>
    runTransaction(context, async (transaction) => {
      const user = await transaction.getDocument('users', context.caller.userId);
      if (user !== null) removePushToken(transaction, user, pushToken);
      return null;
    }),
);

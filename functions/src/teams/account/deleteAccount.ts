import { defineCallable } from '../../core/defineCallable';
import { runTransaction } from '../../core/transaction';
import { listCallerMemberships } from '../members/callerMemberships';
import { deleteMembership } from '../members/deleteMembership';
import { getAuthUser } from './getAuthUser';
import { requireRecentSignIn } from './requireRecentSignIn';

export const deleteAccount = defineCallable<'deleteAccount'>({}, async (_input, context) => {
  requireRecentSignIn(context);
  const { userId } = context.caller;

  await runTransaction(context, async (transaction) => {
    for (const member of await listCallerMemberships(transaction)) {
      await deleteMembership(transaction, member, member, 'deleteAccount');
    }
    transaction.deleteDocument('users', userId);
  });

  // The account goes last, so that after a failure its user can still sign in and try again.
  const authUser = await getAuthUser(context.auth, userId);
  if (authUser !== null) await context.auth.deleteUser(userId);
  return null;
});

import { normaliseEmail } from '@/domain/teams/emails';
import type { InitialProfile, User } from '@/domain/teams/types';
import { createUser } from '@/domain/teams/users';

import type { CallContext } from '../../core/context';
import { CallableError } from '../../core/errors';
import type { Transaction } from '../../core/transaction';
import { getAuthUser } from './getAuthUser';

/** An ID token stays valid for up to an hour after its account is deleted. */
async function requireAccount({ auth, caller }: CallContext): Promise<void> {
  if ((await getAuthUser(auth, caller.userId)) === null) {
    throw new CallableError('unauthenticated', `The account of user ${caller.userId} is deleted`);
  }
}

export async function getOrCreateUser(
  transaction: Transaction<CallContext>,
  profile: InitialProfile,
): Promise<User> {
  const { userId, email } = transaction.context.caller;
  const storedUser = await transaction.getDocument('users', userId);
  if (storedUser === null) await requireAccount(transaction.context);

  // The address in Firebase Authentication can change after the document is created.
  const user =
    storedUser === null
      ? createUser(userId, email, profile)
      : { ...storedUser, email: normaliseEmail(email) };
  transaction.setDocument('users', user);
  return user;
}

import { normaliseEmail } from '@/domain/teams/emails';
import type { InitialProfile, User } from '@/domain/teams/types';
import { createUser } from '@/domain/teams/users';

import type { CallContext } from '../../core/context';
import type { Transaction } from '../../core/transaction';

export async function getOrCreateUser(
  transaction: Transaction<CallContext>,
  profile: InitialProfile,
): Promise<User> {
  const { userId, email } = transaction.context.caller;
  const storedUser = await transaction.getDocument('users', userId);
  // The address in Firebase Authentication can change after the document is created.
  const user =
    storedUser === null
      ? createUser(userId, email, profile)
      : { ...storedUser, email: normaliseEmail(email) };
  transaction.setDocument('users', user);
  return user;
}

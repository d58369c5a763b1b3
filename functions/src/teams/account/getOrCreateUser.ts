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
  if (storedUser !== null) return storedUser;

  const user = createUser(userId, email, profile);
  transaction.setDocument('users', user);
  return user;
}

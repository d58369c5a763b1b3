import { RECENT_SIGN_IN_MAX_AGE_MS } from '@/domain/teams/limits';

import type { CallContext } from '../../core/context';
import { CallableError } from '../../core/errors';

export function requireRecentSignIn({ caller, now }: CallContext): void {
  const { userId, authenticatedAt } = caller;
  if (authenticatedAt === null || now - authenticatedAt > RECENT_SIGN_IN_MAX_AGE_MS) {
    throw new CallableError(
      'recentSignInRequired',
      `User ${userId} has not entered a password in the last ${RECENT_SIGN_IN_MAX_AGE_MS} ms`,
    );
  }
}

import { MAX_ORGANISATIONS_PER_USER } from '@/domain/teams/limits';
import type { Membership } from '@/domain/teams/types';

import type { CallContext } from '../../core/context';
import { CallableError } from '../../core/errors';
import type { Transaction } from '../../core/transaction';

export function listCallerMemberships(
  transaction: Transaction<CallContext>,
): Promise<Membership[]> {
  return transaction.queryDocuments('memberships', (memberships) =>
    memberships.where('userId', '==', transaction.context.caller.userId),
  );
}

export async function enforceOrganisationLimit(
  transaction: Transaction<CallContext>,
): Promise<void> {
  const memberships = await listCallerMemberships(transaction);
  if (memberships.length >= MAX_ORGANISATIONS_PER_USER) {
    throw new CallableError(
      'organisationLimitReached',
      `A user can be a member of at most ${MAX_ORGANISATIONS_PER_USER} organisations`,
    );
  }
}

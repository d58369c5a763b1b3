import { isLastOwner } from '@/domain/teams/memberships';
import type { Membership } from '@/domain/teams/types';

import { CallableError } from '../../core/errors';
import type { Transaction } from '../../core/transaction';

/** Reads the Owners inside the transaction, so two of them cannot give up the role concurrently. */
export async function requireOtherOwner(
  transaction: Transaction,
  owner: Membership,
): Promise<void> {
  const owners = await transaction.queryDocuments('memberships', (memberships) =>
    memberships.where('orgId', '==', owner.orgId).where('role', '==', 'owner'),
  );
  if (isLastOwner(owner, owners)) {
    throw new CallableError(
      'lastOwner',
      `User ${owner.userId} is the last Owner of organisation ${owner.orgId}`,
    );
  }
}

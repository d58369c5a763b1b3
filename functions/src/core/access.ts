import type { Greenhouse } from '@/domain/greenhouses/types';
import { canAccessGreenhouse, hasPermission, type Permission } from '@/domain/permissions';
import { getMembershipId, type Membership } from '@/domain/teams/types';

import type { ServerCollectionName, ServerDocuments } from './collections';
import type { CallContext } from './context';
import { CallableError } from './errors';
import type { Transaction } from './transaction';

export interface GreenhouseAccess {
  membership: Membership;
  greenhouse: Greenhouse;
}

export async function requireDocument<Name extends ServerCollectionName>(
  transaction: Transaction,
  collectionName: Name,
  id: string,
): Promise<ServerDocuments[Name]> {
  const document = await transaction.getDocument(collectionName, id);
  if (document === null) {
    throw new CallableError('notFound', `${collectionName}/${id} does not exist`);
  }
  return document;
}

/** Reads the Membership inside the transaction, so a concurrent removal or demotion takes effect. */
export async function requirePermission(
  transaction: Transaction<CallContext>,
  orgId: string,
  permission: Permission,
): Promise<Membership> {
  const { userId } = transaction.context.caller;
  const membership = await transaction.getDocument('memberships', getMembershipId(orgId, userId));
  if (membership === null || !hasPermission(membership.role, permission)) {
    throw new CallableError(
      'permissionDenied',
      `User ${userId} lacks the permission ${permission}`,
    );
  }
  return membership;
}

export async function requireGreenhouseAccess(
  transaction: Transaction<CallContext>,
  greenhouseId: string,
  permission: Permission,
): Promise<GreenhouseAccess> {
  const greenhouse = await requireDocument(transaction, 'greenhouses', greenhouseId);
  const membership = await requirePermission(transaction, greenhouse.orgId, permission);
  if (!canAccessGreenhouse(membership, greenhouseId)) {
    throw new CallableError(
      'permissionDenied',
      `User ${membership.userId} has no access to greenhouse ${greenhouseId}`,
    );
  }
  return { membership, greenhouse };
}

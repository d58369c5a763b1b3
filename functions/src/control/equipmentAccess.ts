import type { Equipment } from '@/domain/control/equipment/types';
import type { Permission } from '@/domain/permissions';

import { requireDocument, requireGreenhouseAccess, type GreenhouseAccess } from '../core/access';
import type { ServerDocuments } from '../core/collections';
import type { CallContext } from '../core/context';
import { CallableError } from '../core/errors';
import type { LogTarget } from '../core/logEntries';
import type { Transaction } from '../core/transaction';

export async function requireEquipmentAccess(
  transaction: Transaction<CallContext>,
  equipmentId: string,
  permission: Permission,
): Promise<GreenhouseAccess & { equipment: Equipment }> {
  const equipment = await requireDocument(transaction, 'equipment', equipmentId);
  const access = await requireGreenhouseAccess(transaction, equipment.greenhouseId, permission);
  return { ...access, equipment };
}

/** A document of another greenhouse, or a removed device, counts as not found. */
export async function requireGreenhouseDocument<Name extends 'devices' | 'equipment' | 'rules'>(
  transaction: Transaction,
  greenhouseId: string,
  collectionName: Name,
  id: string,
): Promise<ServerDocuments[Name]> {
  const document = await transaction.getDocument(collectionName, id);
  const isRemoved = document !== null && 'removedAt' in document && document.removedAt !== null;
  if (document === null || document.greenhouseId !== greenhouseId || isRemoved) {
    throw new CallableError(
      'notFound',
      `${collectionName}/${id} does not exist in greenhouse ${greenhouseId}`,
    );
  }
  return document;
}

export function getEquipmentLogTarget(equipment: Equipment): LogTarget {
  return { targetType: 'equipment', targetId: equipment.id, targetName: equipment.name };
}

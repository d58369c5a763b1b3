import type { Transaction } from '../core/transaction';
import { listEquipment } from './queries';

/** Each stored `dueAt` was computed in the previous time zone, so all equipment becomes due. */
export async function applyTimezoneChangeToControl(
  transaction: Transaction,
  greenhouseId: string,
): Promise<void> {
  for (const { id } of await listEquipment(transaction, 'greenhouseId', greenhouseId)) {
    transaction.updateDocument('equipment', id, { dueAt: transaction.context.now });
  }
}

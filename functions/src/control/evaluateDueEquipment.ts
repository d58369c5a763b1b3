import { getCollection } from '../core/collections';
import type { RequestContext } from '../core/context';
import { processQueryResults } from '../core/queryPages';
import { runTransaction, type Transaction } from '../core/transaction';
import { evaluateWithoutReading } from './evaluateWithoutReading';

async function evaluateIfDue(transaction: Transaction, equipmentId: string): Promise<void> {
  // A reading, a result or an overlapping run may have evaluated the equipment since the query.
  const equipment = await transaction.getDocument('equipment', equipmentId);
  if (equipment === null || (equipment.dueAt ?? Infinity) > transaction.context.now) return;
  await evaluateWithoutReading(transaction, equipment);
}

/** Expires commands, ends timed runs and active hours, and starts and stops scheduled runs. */
export function evaluateDueEquipment(context: RequestContext): Promise<void> {
  const dueEquipment = getCollection(context.firestore, 'equipment')
    .where('dueAt', '<=', context.now)
    .orderBy('dueAt');
  return processQueryResults('evaluateDueEquipment', dueEquipment, ({ id }) =>
    runTransaction(context, (transaction) => evaluateIfDue(transaction, id)),
  );
}

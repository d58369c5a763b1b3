import type { RequestContext } from '../core/context';
import { runTransaction, type Transaction } from '../core/transaction';

const queueTails = new Map<string, Promise<unknown>>();

/**
 * Runs one device's transactions in this process one at a time. Firestore keeps concurrent ones
 * correct, but it aborts them and backs off, which takes longer than a controller's 5 s timeout.
 */
export async function runDeviceTransaction<Result>(
  context: RequestContext,
  deviceId: string,
  handler: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const result = Promise.allSettled([queueTails.get(deviceId)]).then(() =>
    runTransaction(context, handler),
  );
  queueTails.set(deviceId, result);
  try {
    return await result;
  } finally {
    if (queueTails.get(deviceId) === result) queueTails.delete(deviceId);
  }
}

import type { RequestContext } from '../core/context';
import { rejectOnAbort } from '../core/rejectOnAbort';
import { runTransaction, type Transaction } from '../core/transaction';

/** Per device ID, resolves when the last queued transaction has committed or failed. */
const queueTails = new Map<string, Promise<void>>();

/** Returns the function that releases the lock. A second call of it has no effect. */
async function acquireDeviceLock(deviceId: string): Promise<() => void> {
  const previousTail = queueTails.get(deviceId);
  let resolveTail: () => void;
  const tail = new Promise<void>((resolve) => {
    resolveTail = resolve;
  });
  queueTails.set(deviceId, tail);
  await previousTail;
  return () => {
    if (queueTails.get(deviceId) === tail) queueTails.delete(deviceId);
    resolveTail();
  };
}

/**
 * Runs one device's transactions in this process one at a time. Firestore keeps concurrent ones
 * correct, but it aborts them and backs off, which takes longer than a controller's 5 s timeout.
 */
export async function runDeviceTransaction<Result>(
  context: RequestContext,
  deviceId: string,
  handler: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const releaseLock = await acquireDeviceLock(deviceId);
  try {
    const result = runTransaction(context, (transaction) => {
      // A slow push, which is sent after the commit, must not delay the device's next request.
      transaction.runAfterCommit(async () => releaseLock());
      return handler(transaction);
    });
    // A stalled transaction must not hold the lock after its request has timed out.
    return await rejectOnAbort(result, context.signal);
  } finally {
    releaseLock();
  }
}

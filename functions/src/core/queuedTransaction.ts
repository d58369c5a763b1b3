import type { RequestContext } from './context';
import { rejectOnAbort } from './rejectOnAbort';
import { runTransaction, type Transaction } from './transaction';

/** Per queue key, resolves when the last queued transaction has committed or failed. */
const queueTails = new Map<string, Promise<void>>();

/** Returns the function that releases the lock. A second call of it has no effect. */
async function acquireLock(queueKey: string): Promise<() => void> {
  const previousTail = queueTails.get(queueKey);
  let resolveTail: () => void;
  const tail = new Promise<void>((resolve) => {
    resolveTail = resolve;
  });
  queueTails.set(queueKey, tail);
  await previousTail;
  return () => {
    if (queueTails.get(queueKey) === tail) queueTails.delete(queueKey);
    resolveTail();
  };
}

/**
 * Runs this process's transactions of one `queueKey` in turn. Firestore keeps concurrent ones
 * correct, but it aborts them and backs off, which takes longer than a controller's 5 s timeout.
 */
export async function runQueuedTransaction<Result>(
  context: RequestContext,
  queueKey: string,
  handler: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const releaseLock = await acquireLock(queueKey);
  try {
    const result = runTransaction(context, (transaction) => {
      // A slow push, which is sent after the commit, must not delay the next transaction.
      transaction.runAfterCommit(async () => releaseLock());
      return handler(transaction);
    });
    // A stalled transaction must not hold the lock after its request has timed out.
    return await rejectOnAbort(result, context.signal);
  } finally {
    releaseLock();
  }
}

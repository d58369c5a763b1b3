import { createHash } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import type { CallableName } from '@/domain/callables';
import { DAY_MS } from '@/domain/time';

import type { CallContext } from './context';
import { runTransaction, type Transaction } from './transaction';

export interface RequestResult {
  id: string;
  result: unknown;
  /** Firestore's TTL policy deletes the document after this time. */
  deleteAt: Timestamp;
}

/** Runs `handler` once per caller, callable and `requestId`; a repeat returns the stored result. */
export function runIdempotentTransaction<Result>(
  context: CallContext,
  callableName: CallableName,
  requestId: string | undefined,
  handler: (transaction: Transaction<CallContext>) => Promise<Result>,
): Promise<Result> {
  if (requestId === undefined) return runTransaction(context, handler);

  const id = createHash('sha256')
    .update(`${context.caller.userId}/${callableName}/${requestId}`)
    .digest('hex');
  return runTransaction(context, async (transaction) => {
    const storedResult = await transaction.getDocument('requestResults', id);
    if (storedResult !== null) return storedResult.result as Result;

    const result = await handler(transaction);
    transaction.setDocument('requestResults', {
      id,
      result,
      deleteAt: Timestamp.fromMillis(context.now + DAY_MS),
    });
    return result;
  });
}

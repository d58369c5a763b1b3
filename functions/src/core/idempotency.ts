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

function getRequestResultId(
  context: CallContext,
  callableName: CallableName,
  requestId: string,
): string {
  return createHash('sha256')
    .update(`${context.caller.userId}/${callableName}/${requestId}`)
    .digest('hex');
}

/** Makes the caller's request with `requestId` return `result` without running its handler. */
export function storeRequestResult(
  transaction: Transaction<CallContext>,
  callableName: CallableName,
  requestId: string,
  result: unknown,
): void {
  const { context } = transaction;
  transaction.setDocument('requestResults', {
    id: getRequestResultId(context, callableName, requestId),
    result,
    deleteAt: Timestamp.fromMillis(context.now + DAY_MS),
  });
}

/** Runs `handler` once per caller, callable and `requestId`; a repeat returns the stored result. */
export function runIdempotentTransaction<Result>(
  context: CallContext,
  callableName: CallableName,
  requestId: string | undefined,
  handler: (transaction: Transaction<CallContext>) => Promise<Result>,
): Promise<Result> {
  if (requestId === undefined) return runTransaction(context, handler);

  const id = getRequestResultId(context, callableName, requestId);
  return runTransaction(context, async (transaction) => {
    const storedResult = await transaction.getDocument('requestResults', id);
    if (storedResult !== null) return storedResult.result as Result;

    const result = await handler(transaction);
    storeRequestResult(transaction, callableName, requestId, result);
    return result;
  });
}

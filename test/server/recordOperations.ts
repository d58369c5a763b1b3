import { DocumentReference, Query, WriteBatch } from 'firebase-admin/firestore';

import { Transaction } from '@/functions/src/core/transaction';

/** Counts as Firestore bills: a query costs one read per document, and at least one. */
async function countReads(readSpies: jest.SpyInstance[]) {
  const results = await Promise.all(
    readSpies.flatMap((spy) => spy.mock.results.map(({ value }) => value)),
  );
  return results.reduce((sum, result) => sum + (result?.length || result?.size || 1), 0);
}

function listFirstArguments(spies: jest.SpyInstance[]) {
  return spies.flatMap((spy) => spy.mock.calls.map(([firstArgument]) => firstArgument));
}

/** Returns the Firestore operations that `runRequest` makes. */
export async function recordOperations(runRequest: () => Promise<unknown>) {
  const transactionReadSpies = [
    jest.spyOn(Transaction.prototype, 'getDocument'),
    jest.spyOn(Transaction.prototype, 'queryDocuments'),
  ];
  const readSpies = [
    ...transactionReadSpies,
    jest.spyOn(DocumentReference.prototype, 'get'),
    jest.spyOn(Query.prototype, 'get'),
  ];
  const writeSpies = (['set', 'update', 'delete'] as const).map((methodName) =>
    jest.spyOn(WriteBatch.prototype, methodName),
  );
  const commitSpy = jest.spyOn(Transaction.prototype, 'flushWrites');

  try {
    await runRequest();
    const writtenPaths: string[] = listFirstArguments(writeSpies).map(({ path }) => path);
    return {
      readCount: await countReads(readSpies),
      writeCount: writtenPaths.length,
      transactionCount: commitSpy.mock.calls.length,
      collectionsReadInTransactions: listFirstArguments(transactionReadSpies),
      writtenPaths,
    };
  } finally {
    for (const spy of [...readSpies, ...writeSpies, commitSpy]) spy.mockRestore();
  }
}

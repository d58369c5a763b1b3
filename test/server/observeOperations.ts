import { posix } from 'node:path';
import type { Readable } from 'node:stream';

import type { Firestore } from 'firebase-admin/firestore';

/** One billed read or write. A write includes a delete. */
export type Operation =
  | { kind: 'read'; collectionName: string; isInTransaction: boolean }
  | { kind: 'write'; path: string };

interface QueryRequest {
  structuredQuery?: { from: [{ collectionId: string }] };
}

interface FirestoreRequest extends QueryRequest {
  structuredAggregationQuery?: QueryRequest;
  documents?: string[];
  writes?: ({ update: { name: string } } | { delete: string })[];
  transaction?: Uint8Array;
  newTransaction?: object;
}

/** The fields of gRPC's `CallProperties` that determine what Firestore bills. */
interface FirestoreCall {
  methodDefinition: { path: string };
  argument: FirestoreRequest;
  call: Readable;
}

function getDocumentPath(resourceName: string) {
  return resourceName.replace(/^.*?\/documents\//, '');
}

function getQueriedCollectionName({ structuredQuery }: QueryRequest = {}) {
  return structuredQuery?.from[0].collectionId ?? '';
}

/** A query is billed one read per document, and one read if it returns none. */
function observeQueryReads(responses: Readable, reportRead: () => void) {
  let documentCount = 0;
  reportRead();
  responses.on('data', ({ document }: { document: object | null }) => {
    if (!document) return;
    documentCount += 1;
    if (documentCount > 1) reportRead();
  });
}

function observeCall(
  { methodDefinition, argument: request, call }: FirestoreCall,
  listener: (operation: Operation) => void,
) {
  const isInTransaction = Boolean(request.transaction ?? request.newTransaction);
  const reportRead = (collectionName: string) =>
    listener({ kind: 'read', collectionName, isInTransaction });

  const methodName = posix.basename(methodDefinition.path);
  switch (methodName) {
    case 'BatchGetDocuments':
      // A document that does not exist is billed too.
      for (const name of request.documents ?? []) reportRead(posix.dirname(getDocumentPath(name)));
      return;
    case 'RunQuery':
      observeQueryReads(call, () => reportRead(getQueriedCollectionName(request)));
      return;
    case 'RunAggregationQuery':
      // One read covers 1,000 index entries, and no counted operation aggregates more.
      reportRead(getQueriedCollectionName(request.structuredAggregationQuery));
      return;
    case 'Commit':
    case 'BatchWrite':
      for (const write of request.writes ?? []) {
        const name = 'update' in write ? write.update.name : write.delete;
        listener({ kind: 'write', path: getDocumentPath(name) });
      }
      return;
    // Only tests list collections, and a rollback is free.
    case 'ListCollectionIds':
    case 'Rollback':
      return;
    default:
      throw new Error(`Firestore method ${methodName} has no billing rule`);
  }
}

/**
 * `firestore` must not have been used yet. Its operations are taken from its gRPC calls, so they
 * include retries and every API of the SDK.
 */
export function observeOperations(firestore: Firestore, listener: (operation: Operation) => void) {
  firestore.settings({
    'grpc.callInvocationTransformer': (call: FirestoreCall) => {
      observeCall(call, listener);
      return call;
    },
  });
}

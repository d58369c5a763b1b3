import type {
  CollectionReference,
  DocumentSnapshot,
  Transaction as FirestoreTransaction,
  Query,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { getCollection, type ServerCollectionName, type ServerDocuments } from './collections';
import type { RequestContext } from './context';

/**
 * A Firestore transaction whose writes are buffered until the handler returns. Firestore requires
 * every read before the first write; buffering lets independent modules share one transaction.
 * A read returns the stored data and never a buffered write.
 */
export class Transaction<Context extends RequestContext = RequestContext> {
  private readonly snapshotsByPath = new Map<string, DocumentSnapshot>();
  private readonly bufferedWrites: (() => void)[] = [];
  private readonly postCommitTasks: (() => Promise<void>)[] = [];

  constructor(
    readonly context: Context,
    private readonly firestoreTransaction: FirestoreTransaction,
  ) {}

  createDocumentId(collectionName: ServerCollectionName): string {
    return this.context.firestore.collection(collectionName).doc().id;
  }

  /** Reads the documents in one round trip, so that `getDocument` needs none for them. */
  async prefetchDocuments(
    idsByCollection: Partial<Record<ServerCollectionName, string | string[]>>,
  ): Promise<void> {
    const references = Object.entries(idsByCollection).flatMap(([collectionName, ids]) =>
      [ids].flat().map((id) => this.context.firestore.collection(collectionName).doc(id)),
    );
    const unreadReferences = references.filter(({ path }) => !this.snapshotsByPath.has(path));
    if (unreadReferences.length === 0) return;
    for (const snapshot of await this.firestoreTransaction.getAll(...unreadReferences)) {
      this.snapshotsByPath.set(snapshot.ref.path, snapshot);
    }
  }

  async getDocument<Name extends ServerCollectionName>(
    collectionName: Name,
    id: string,
  ): Promise<ServerDocuments[Name] | null> {
    const reference = getCollection(this.context.firestore, collectionName).doc(id);
    const snapshot =
      this.snapshotsByPath.get(reference.path) ?? (await this.firestoreTransaction.get(reference));
    return snapshot.exists ? (snapshot.data() as ServerDocuments[Name]) : null;
  }

  /** Reads in one round trip, and omits each ID that has no document. */
  async getExistingDocuments<Name extends ServerCollectionName>(
    collectionName: Name,
    ids: string[],
  ): Promise<ServerDocuments[Name][]> {
    await this.prefetchDocuments({ [collectionName]: ids });
    const documents = await Promise.all(ids.map((id) => this.getDocument(collectionName, id)));
    return documents.filter((document) => document !== null);
  }

  async queryDocuments<Name extends ServerCollectionName>(
    collectionName: Name,
    buildQuery: (
      collection: CollectionReference<ServerDocuments[Name]>,
    ) => Query<ServerDocuments[Name]>,
  ): Promise<ServerDocuments[Name][]> {
    const query = buildQuery(getCollection(this.context.firestore, collectionName));
    const snapshot = await this.firestoreTransaction.get(query);
    return snapshot.docs.map((document) => document.data());
  }

  setDocument<Name extends ServerCollectionName>(
    collectionName: Name,
    document: ServerDocuments[Name],
  ): void {
    const reference = this.context.firestore.collection(collectionName).doc(document.id);
    this.bufferedWrites.push(() => this.firestoreTransaction.set(reference, document));
  }

  /** Replaces each top-level field that `changes` holds. */
  updateDocument<Name extends ServerCollectionName>(
    collectionName: Name,
    id: string,
    changes: Partial<ServerDocuments[Name]>,
  ): void {
    const reference = this.context.firestore.collection(collectionName).doc(id);
    this.bufferedWrites.push(() => this.firestoreTransaction.update(reference, changes as object));
  }

  deleteDocument(collectionName: ServerCollectionName, id: string): void {
    const reference = this.context.firestore.collection(collectionName).doc(id);
    this.bufferedWrites.push(() => this.firestoreTransaction.delete(reference));
  }

  /** A failed task is logged and does not fail the request, so a scheduled job must repeat it. */
  runAfterCommit(task: () => Promise<void>): void {
    this.postCommitTasks.push(task);
  }

  flushWrites(): void {
    for (const applyWrite of this.bufferedWrites) applyWrite();
  }

  async runPostCommitTasks(): Promise<void> {
    const results = await Promise.allSettled(this.postCommitTasks.map((runTask) => runTask()));
    for (const result of results) {
      if (result.status === 'rejected') logger.error('Post-commit task failed', result.reason);
    }
  }
}

/**
 * Firestore calls `handler` again after contention, so it must have no other side effects. The SDK
 * retries for minutes during an outage; no commit starts once the request has timed out, because a
 * late "on" could supersede the user's next "off".
 */
export async function runTransaction<Context extends RequestContext, Result>(
  context: Context,
  handler: (transaction: Transaction<Context>) => Promise<Result>,
): Promise<Result> {
  const committed = await context.firestore.runTransaction(async (firestoreTransaction) => {
    context.signal?.throwIfAborted();
    const transaction = new Transaction(context, firestoreTransaction);
    const result = await handler(transaction);
    context.signal?.throwIfAborted();
    transaction.flushWrites();
    return { transaction, result };
  });
  await committed.transaction.runPostCommitTasks();
  return committed.result;
}

import type { PendingDeletion } from '@/domain/greenhouses/types';

import { getCollection, readQueryResults } from '../core/collections';
import type { RequestContext } from '../core/context';
import { processItems } from '../core/processItems';
import { GREENHOUSE_COLLECTION_NAMES, ORGANISATION_COLLECTION_NAMES } from './deletionScopes';

/** Documents per collection. */
export const DELETION_BATCH_SIZE = 200;

/** Bounds the duration of a call or a job run. Later runs delete the rest. */
export const MAX_BATCHES_PER_CALL = 3;

/** Returns the number of documents that it deleted. */
async function deleteNextBatch(
  { firestore }: RequestContext,
  { orgId, greenhouseId }: PendingDeletion,
): Promise<number> {
  const queries =
    greenhouseId === null
      ? ORGANISATION_COLLECTION_NAMES.map((name) =>
          firestore.collection(name).where('orgId', '==', orgId),
        )
      : GREENHOUSE_COLLECTION_NAMES.map((name) =>
          firestore.collection(name).where('greenhouseId', '==', greenhouseId),
        );
  const snapshots = await Promise.all(
    queries.map((query) => query.select().limit(DELETION_BATCH_SIZE).get()),
  );
  const documents = snapshots.flatMap((snapshot) => snapshot.docs);

  // Deleted documents count towards the 10 MiB limit of an atomic batch, but not of a BulkWriter.
  const writer = firestore.bulkWriter();
  await Promise.all([...documents.map((document) => writer.delete(document.ref)), writer.close()]);
  return documents.length;
}

/** Completes only when a batch is empty, which also covers documents that a job wrote meanwhile. */
export async function runDeletionBatches(
  context: RequestContext,
  deletion: PendingDeletion,
): Promise<void> {
  for (let batchIndex = 0; batchIndex < MAX_BATCHES_PER_CALL; batchIndex++) {
    if ((await deleteNextBatch(context, deletion)) === 0) {
      await getCollection(context.firestore, 'pendingDeletions').doc(deletion.id).delete();
      return;
    }
  }
}

export async function resumePendingDeletions(context: RequestContext): Promise<void> {
  const deletions = await readQueryResults(getCollection(context.firestore, 'pendingDeletions'));
  await processItems('resumePendingDeletions', deletions, (deletion) =>
    runDeletionBatches(context, deletion),
  );
}

import { EventEmitter, on } from 'node:events';

import type { CollectionDocuments, CollectionName } from '@/domain/collections';
import type { DatabaseClient, DocumentsSnapshot } from '@/firebase/backend';
import type { DocumentSource } from '@/firebase/documentQuery';

/** Returns a function that waits for the next snapshot that satisfies its condition. */
export function subscribeToSnapshots<Name extends CollectionName>(
  database: DatabaseClient,
  source: DocumentSource<Name>,
) {
  type Snapshot = DocumentsSnapshot<CollectionDocuments[Name]>;
  const emitter = new EventEmitter();
  const snapshots = on(emitter, 'snapshot');
  database.subscribeToDocuments(
    source,
    (snapshot) => emitter.emit('snapshot', snapshot),
    (error) => emitter.emit('error', error),
  );
  return async (isExpected: (snapshot: Snapshot) => boolean) => {
    for (;;) {
      const [snapshot]: [Snapshot] = (await snapshots.next()).value;
      if (isExpected(snapshot)) return snapshot.documents;
    }
  };
}

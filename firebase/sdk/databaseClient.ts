import {
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  updateDoc,
  type DocumentSnapshot,
  type Firestore,
  type QuerySnapshot,
} from 'firebase/firestore';

import type { CollectionDocuments, CollectionName } from '@/domain/collections';

import type { DatabaseClient, DocumentsSnapshot } from '../backend';
import type { DocumentSource } from '../documentQuery';
import { buildFirestoreQuery } from './firestoreQuery';
import { convertSdkError, wrapSdkCall } from './sdkErrors';

/** Without this option a listener is not told when it loses or regains the server. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function readDocumentSnapshot<Document>(snapshot: DocumentSnapshot): DocumentsSnapshot<Document> {
  return {
    documents: snapshot.exists() ? [snapshot.data() as Document] : [],
    isFromCache: snapshot.metadata.fromCache,
  };
}

/** The reader decodes only the documents that changed since the listener's previous snapshot. */
function createQuerySnapshotReader<Document>(): (
  snapshot: QuerySnapshot,
) => DocumentsSnapshot<Document> {
  const documents: Document[] = [];
  return (snapshot) => {
    for (const change of snapshot.docChanges()) {
      if (change.type !== 'added') documents.splice(change.oldIndex, 1);
      if (change.type !== 'removed') {
        documents.splice(change.newIndex, 0, change.doc.data() as Document);
      }
    }
    return { documents: [...documents], isFromCache: snapshot.metadata.fromCache };
  };
}

export function createDatabaseClient(firestore: Firestore): DatabaseClient {
  async function fetchDocuments<Name extends CollectionName>(
    source: DocumentSource<Name>,
  ): Promise<CollectionDocuments[Name][]> {
    if ('documentId' in source) {
      const reference = doc(firestore, source.collectionName, source.documentId);
      const snapshot = await getDocFromServer(reference);
      return readDocumentSnapshot<CollectionDocuments[Name]>(snapshot).documents;
    }
    const { docs } = await getDocsFromServer(buildFirestoreQuery(firestore, source));
    return docs.map((snapshot) => snapshot.data() as CollectionDocuments[Name]);
  }

  return {
    subscribeToDocuments(source, onDocuments, onError) {
      const handleError = (error: unknown): void => onError(convertSdkError(error));
      if ('documentId' in source) {
        return onSnapshot(
          doc(firestore, source.collectionName, source.documentId),
          LISTEN_OPTIONS,
          (snapshot) => onDocuments(readDocumentSnapshot(snapshot)),
          handleError,
        );
      }
      const readQuerySnapshot =
        createQuerySnapshotReader<CollectionDocuments[typeof source.collectionName]>();
      return onSnapshot(
        buildFirestoreQuery(firestore, source),
        LISTEN_OPTIONS,
        (snapshot) => onDocuments(readQuerySnapshot(snapshot)),
        handleError,
      );
    },

    fetchDocuments: wrapSdkCall(fetchDocuments),

    updateUserPreferences: wrapSdkCall((userId, preferences) =>
      updateDoc(doc(firestore, 'users', userId), preferences),
    ),

    reconnect: wrapSdkCall(async () => {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    }),
  };
}

import type { Firestore } from 'firebase-admin/firestore';

/** Keeps a batch of day documents under Firestore's request limit of 10 MiB. */
const WRITE_BATCH_SIZE = 200;

export async function writeDocuments(
  firestore: Firestore,
  documentsByCollection: Record<string, readonly { id: string }[]>,
): Promise<void> {
  for (const [collectionName, documents] of Object.entries(documentsByCollection)) {
    for (let index = 0; index < documents.length; index += WRITE_BATCH_SIZE) {
      const batch = firestore.batch();
      for (const document of documents.slice(index, index + WRITE_BATCH_SIZE)) {
        batch.set(firestore.collection(collectionName).doc(document.id), document);
      }
      await batch.commit();
    }
  }
}

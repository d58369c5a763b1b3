import type { ServerCollectionName } from '@/functions/src/core/collections';

import type { TestContext } from './testContext';

/** Stores `count` documents that hold only an ID and `fields`, for tests of limits and deletion. */
export async function storeDocumentCopies(
  context: TestContext,
  collectionName: ServerCollectionName,
  fields: object,
  count: number,
) {
  const batch = context.firestore.batch();
  for (let index = 0; index < count; index++) {
    const reference = context.firestore.collection(collectionName).doc();
    batch.set(reference, { ...fields, id: reference.id });
  }
  await batch.commit();
}

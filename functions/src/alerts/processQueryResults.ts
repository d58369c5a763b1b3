import type { Query } from 'firebase-admin/firestore';

import { processItems } from '../core/processItems';

const PAGE_SIZE = 200;

/** Pages with a cursor, so items that fail and stay in the result cannot block later ones. */
export async function processQueryResults<Item extends { id: string }>(
  jobName: string,
  orderedQuery: Query<Item>,
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  const { docs } = await orderedQuery.limit(PAGE_SIZE).get();
  const items = docs.map((document) => document.data());
  await processItems(jobName, items, processItem);
  if (docs.length === PAGE_SIZE) {
    await processQueryResults(jobName, orderedQuery.startAfter(docs.at(-1)), processItem);
  }
}

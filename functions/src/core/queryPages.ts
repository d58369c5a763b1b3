import type { Query } from 'firebase-admin/firestore';

import { processItems } from './processItems';

const JOB_PAGE_SIZE = 200;

/** Yields the results of `query` in pages of at most `pageSize`, reading each page on demand. */
export async function* readQueryPages<Document>(
  query: Query<Document>,
  pageSize: number,
): AsyncGenerator<Document[]> {
  let page = await query.limit(pageSize).get();
  while (true) {
    yield page.docs.map((snapshot) => snapshot.data());
    if (page.size < pageSize) return;
    page = await query.startAfter(page.docs.at(-1)).limit(pageSize).get();
  }
}

/** Pages with a cursor, so items that fail and stay in the result cannot block later ones. */
export async function processQueryResults<Item extends { id: string }>(
  jobName: string,
  orderedQuery: Query<Item>,
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  for await (const items of readQueryPages(orderedQuery, JOB_PAGE_SIZE)) {
    await processItems(jobName, items, processItem);
  }
}

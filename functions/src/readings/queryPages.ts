import type { Query } from 'firebase-admin/firestore';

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

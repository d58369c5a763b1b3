import type { Query, QuerySnapshot } from 'firebase-admin/firestore';

/** Yields the results of `query` in pages of at most `pageSize`, reading each page on demand. */
export async function* readQueryPages<Document>(
  query: Query<Document>,
  pageSize: number,
): AsyncGenerator<Document[]> {
  let pageQuery: Query<Document> | undefined = query.limit(pageSize);
  while (pageQuery) {
    const { docs }: QuerySnapshot<Document> = await pageQuery.get();
    const lastOfFullPage = docs[pageSize - 1];
    pageQuery = lastOfFullPage && query.startAfter(lastOfFullPage).limit(pageSize);
    yield docs.map((snapshot) => snapshot.data());
  }
}

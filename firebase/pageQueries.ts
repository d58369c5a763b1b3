import type { CollectionName } from '@/domain/collections';

import type { OrderBy } from './documentOrder';
import type { DocumentQuery, QueryCursor } from './documentQuery';

export interface PageOptions<Name extends CollectionName> {
  orderBy: OrderBy<Name>;
  pageSize: number;
}

/**
 * Only the last page has a limit. Earlier pages end at a fixed cursor, so a new document makes its
 * page longer instead of pushing another document into the gap between two pages.
 */
export function buildPageQueries<Name extends CollectionName>(
  query: DocumentQuery<Name>,
  cursors: QueryCursor[],
  { orderBy, pageSize }: PageOptions<Name>,
): DocumentQuery<Name>[] {
  return [
    ...cursors.map((endAt, index) => ({
      ...query,
      orderBy,
      startAfter: cursors[index - 1],
      endAt,
    })),
    // The extra document shows whether another page exists.
    { ...query, orderBy, startAfter: cursors.at(-1), limit: pageSize + 1 },
  ];
}

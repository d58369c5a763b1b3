import type { CollectionDocuments, CollectionName } from '@/domain/collections';

import type { DocumentQuery, QueryCursor } from './documentQuery';

export type OrderBy<Name extends CollectionName> = NonNullable<DocumentQuery<Name>['orderBy']>;

export function getCursor<Name extends CollectionName>(
  document: CollectionDocuments[Name],
  [field]: OrderBy<Name>,
): QueryCursor {
  return [document[field] as string | number, document.id];
}

function compareValues(first: string | number, second: string | number): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Negative when Firestore returns `first` before `second`. */
export function compareCursors(
  first: QueryCursor,
  second: QueryCursor,
  direction: 'asc' | 'desc',
): number {
  const order = compareValues(first[0], second[0]) || compareValues(first[1], second[1]);
  return direction === 'asc' ? order : -order;
}

/** Sorts the merged results of several queries into the order that one query would have. */
export function sortDocuments<Name extends CollectionName>(
  documents: CollectionDocuments[Name][],
  orderBy: OrderBy<Name>,
): CollectionDocuments[Name][] {
  return [...documents].sort((first, second) =>
    compareCursors(getCursor(first, orderBy), getCursor(second, orderBy), orderBy[1]),
  );
}

import type { CollectionDocuments, CollectionName } from '@/domain/collections';
import { compareCursors, getCursor, sortDocuments } from '@/firebase/documentOrder';
import type {
  DocumentQuery,
  DocumentSource,
  FilterOperator,
  FilterValue,
} from '@/firebase/documentQuery';

function matchesFilter(actual: unknown, operator: FilterOperator, expected: FilterValue) {
  if (operator === '==') return actual === expected;
  if (operator === 'in') return (expected as readonly unknown[]).includes(actual);
  // A range filter matches only values of its own type, so null is not below every number.
  if (typeof actual !== typeof expected) return false;
  const [left, right] = [actual as number, expected as number];
  return { '<': left < right, '<=': left <= right, '>': left > right, '>=': left >= right }[
    operator
  ];
}

function applyOrder<Name extends CollectionName>(
  documents: CollectionDocuments[Name][],
  { orderBy, startAfter, endAt }: DocumentQuery<Name>,
) {
  if (orderBy === undefined) {
    return documents.sort((first, second) => (first.id < second.id ? -1 : 1));
  }
  return sortDocuments(documents, orderBy).filter((document) => {
    const cursor = getCursor(document, orderBy);
    return (
      (startAfter === undefined || compareCursors(cursor, startAfter, orderBy[1]) > 0) &&
      (endAt === undefined || compareCursors(cursor, endAt, orderBy[1]) <= 0)
    );
  });
}

/** Returns what Firestore would return for `source` from a collection that holds `documents`. */
export function evaluateSource<Name extends CollectionName>(
  source: DocumentSource<Name>,
  documents: CollectionDocuments[Name][],
): CollectionDocuments[Name][] {
  if ('documentId' in source) return documents.filter(({ id }) => id === source.documentId);
  const matches = documents.filter((document) =>
    source.filters.every(([field, operator, value]) =>
      matchesFilter(document[field], operator, value),
    ),
  );
  return applyOrder(matches, source).slice(0, source.limit);
}

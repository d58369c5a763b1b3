import type { CollectionName } from '@/domain/collections';
import type { DocumentSource } from '@/firebase/documentQuery';
import indexFile from '@/firestore.indexes.json';

import { findMissingIndex, type QueryShape } from './findMissingIndex';

// The emulator runs a query without its index. An error thrown from the query could be caught by
// the code under test, so missing indexes are collected and fail the test afterwards.
const missingIndexes: string[] = [];

export function takeMissingIndexes() {
  return [...new Set(missingIndexes.splice(0))];
}

afterEach(() => {
  const descriptions = takeMissingIndexes();
  if (descriptions.length > 0) {
    throw new Error(`firestore.indexes.json has no index on ${descriptions.join(' or ')}`);
  }
});

export function checkQueryIndex(query: QueryShape) {
  const missingIndex = findMissingIndex(query, indexFile);
  if (missingIndex !== null) missingIndexes.push(missingIndex);
}

export function checkSourceIndex<Name extends CollectionName>(source: DocumentSource<Name>) {
  if ('documentId' in source) return;

  const { collectionName, filters, orderBy } = source;
  checkQueryIndex({
    collectionName,
    filters: filters.map(([field, operator]) => [
      field,
      operator === '==' || operator === 'in' ? 'equality' : 'range',
    ]),
    orderBy: orderBy ? [[orderBy[0], orderBy[1] === 'asc' ? 'ASCENDING' : 'DESCENDING']] : [],
  });
}

import {
  collection,
  documentId,
  endAt,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Firestore,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';

import type { CollectionName } from '@/domain/collections';

import type { DocumentQuery } from '../documentQuery';

export function buildFirestoreQuery<Name extends CollectionName>(
  firestore: Firestore,
  documentQuery: DocumentQuery<Name>,
): Query {
  const constraints: QueryConstraint[] = documentQuery.filters.map((filter) => where(...filter));
  if (documentQuery.orderBy !== undefined) {
    const [field, direction] = documentQuery.orderBy;
    // Every index ends with the document ID in this direction, so the cursor needs no other index.
    constraints.push(orderBy(field, direction), orderBy(documentId(), direction));
  }
  if (documentQuery.startAfter !== undefined) {
    constraints.push(startAfter(...documentQuery.startAfter));
  }
  if (documentQuery.endAt !== undefined) constraints.push(endAt(...documentQuery.endAt));
  if (documentQuery.limit !== undefined) constraints.push(limit(documentQuery.limit));
  return query(collection(firestore, documentQuery.collectionName), ...constraints);
}

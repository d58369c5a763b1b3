import type { CollectionDocuments, CollectionName } from '@/domain/collections';

export type FilterOperator = '==' | '<' | '<=' | '>' | '>=' | 'in';
export type FilterValue = string | number | boolean | null | readonly string[];

export type FieldName<Name extends CollectionName> = keyof CollectionDocuments[Name] & string;

/** A position in an ordered query. The ID separates documents whose `orderBy` values are equal. */
export type QueryCursor = [orderByValue: string | number, documentId: string];

/**
 * A Firestore query as plain data. The same value keys a shared listener and its offline copy, and
 * tests run it against the security rules and the index file.
 */
export interface DocumentQuery<Name extends CollectionName> {
  collectionName: Name;
  filters: [field: FieldName<Name>, operator: FilterOperator, value: FilterValue][];
  orderBy?: [field: FieldName<Name>, direction: 'asc' | 'desc'];
  startAfter?: QueryCursor;
  endAt?: QueryCursor;
  limit?: number;
}

export interface DocumentPath<Name extends CollectionName> {
  collectionName: Name;
  documentId: string;
}

/** A path yields its document, or no document when that does not exist. */
export type DocumentSource<Name extends CollectionName> = DocumentQuery<Name> | DocumentPath<Name>;

export function getSourceKey<Name extends CollectionName>(source: DocumentSource<Name>): string {
  return JSON.stringify(source);
}

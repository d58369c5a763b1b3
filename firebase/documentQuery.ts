import type { CollectionDocuments, CollectionName } from '@/domain/collections';

export type FilterOperator = '==' | '<' | '<=' | '>' | '>=' | 'in';
export type FilterValue = string | number | boolean | null | readonly string[];

type FieldName<Name extends CollectionName> = keyof CollectionDocuments[Name] & string;

/**
 * A Firestore query as plain data. The same value keys a shared listener and its offline copy, and
 * tests run it against the security rules and the index file.
 */
export interface DocumentQuery<Name extends CollectionName> {
  collectionName: Name;
  filters: [field: FieldName<Name>, operator: FilterOperator, value: FilterValue][];
  orderBy?: [field: FieldName<Name>, direction: 'asc' | 'desc'];
  limit?: number;
}

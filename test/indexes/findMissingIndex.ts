type Order = 'ASCENDING' | 'DESCENDING';

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

export interface IndexFile {
  indexes: { collectionGroup: string; fields: IndexField[] }[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    indexes: Omit<IndexField, 'fieldPath'>[];
  }[];
}

/** `in` counts as equality, and `!=` and `not-in` as a range. */
export type FilterKind = 'equality' | 'contains' | 'range';

/** The parts of a query that decide which index serves it. */
export interface QueryShape {
  collectionName: string;
  filters: [fieldPath: string, kind: FilterKind][];
  /** Without the document ID, with which every index ends. */
  orderBy: [fieldPath: string, order: Order][];
}

function formatField({ fieldPath, order, arrayConfig }: IndexField) {
  return `${fieldPath} ${order ?? arrayConfig}`;
}

function listFilteredPaths({ filters }: QueryShape, filterKind: FilterKind) {
  const paths = filters.filter(([, kind]) => kind === filterKind).map(([fieldPath]) => fieldPath);
  return [...new Set(paths)].sort();
}

/** An index starts with these fields, in any order. */
function listPrefixFields(query: QueryShape): IndexField[] {
  return [
    ...listFilteredPaths(query, 'equality').map((fieldPath) => ({ fieldPath, order: 'ASCENDING' })),
    ...listFilteredPaths(query, 'contains').map((fieldPath) => ({
      fieldPath,
      arrayConfig: 'CONTAINS',
    })),
  ];
}

/** A range filter also sorts by its field, after the explicit order and in its last direction. */
function listSortFields(query: QueryShape): IndexField[] {
  const explicitFields = query.orderBy.map(([fieldPath, order]) => ({ fieldPath, order }));
  const order = explicitFields.at(-1)?.order ?? 'ASCENDING';
  const implicitFields = listFilteredPaths(query, 'range')
    .filter((rangePath) => !explicitFields.some(({ fieldPath }) => fieldPath === rangePath))
    .map((fieldPath) => ({ fieldPath, order }));
  return [...explicitFields, ...implicitFields];
}

/** A field inherits from its map field, then from `*`. Without an override it has every index. */
function hasSingleFieldIndex(indexFile: IndexFile, collectionName: string, field: IndexField) {
  const [override] = [field.fieldPath, field.fieldPath.split('.')[0], '*'].flatMap((path) =>
    indexFile.fieldOverrides.filter(
      ({ collectionGroup, fieldPath }) => collectionGroup === collectionName && fieldPath === path,
    ),
  );
  return override?.indexes.some(({ order }) => order === field.order) ?? true;
}

function getIndexKey(fields: IndexField[], prefixLength: number) {
  const texts = fields.map(formatField);
  return [...texts.slice(0, prefixLength).sort(), ...texts.slice(prefixLength)].join(', ');
}

/**
 * Describes the index that `query` needs and `indexFile` lacks, or returns null. It follows
 * https://firebase.google.com/docs/firestore/query-data/index-overview: single-field indexes serve
 * a query on one field and any set of equality filters, and every other query needs a composite
 * index. It does not rely on Firestore merging composite indexes.
 */
export function findMissingIndex(query: QueryShape, indexFile: IndexFile) {
  const { collectionName, filters, orderBy } = query;
  const prefixFields = listPrefixFields(query);
  const fields = [...prefixFields, ...listSortFields(query)];
  const hasOnlyEqualities =
    orderBy.length === 0 && filters.every(([, kind]) => kind === 'equality');

  if (hasOnlyEqualities || fields.length === 1) {
    const unindexedField = fields.find(
      (field) => !hasSingleFieldIndex(indexFile, collectionName, field),
    );
    return unindexedField ? `${collectionName} (${formatField(unindexedField)})` : null;
  }

  const indexKey = getIndexKey(fields, prefixFields.length);
  const hasCompositeIndex = indexFile.indexes
    .filter(({ collectionGroup }) => collectionGroup === collectionName)
    .some((index) => getIndexKey(index.fields, prefixFields.length) === indexKey);
  return hasCompositeIndex ? null : `${collectionName} (${indexKey})`;
}

import { findMissingIndex, type IndexFile, type QueryShape } from './findMissingIndex';

type Clauses = Partial<QueryShape>;

const INDEX_FILE: IndexFile = {
  indexes: [
    {
      collectionGroup: 'items',
      fields: ['a', 'b', 'c'].map((fieldPath) => ({ fieldPath, order: 'ASCENDING' })),
    },
  ],
  fieldOverrides: [
    { collectionGroup: 'exempt', fieldPath: '*', indexes: [] },
    { collectionGroup: 'exempt', fieldPath: 'a', indexes: [{ order: 'ASCENDING' }] },
  ],
};

const EQUALITIES: QueryShape['filters'] = [
  ['b', 'equality'],
  ['a', 'equality'],
];

function findMissingIndexFor(clauses: Clauses) {
  return findMissingIndex(
    { collectionName: 'items', filters: [], orderBy: [], ...clauses },
    INDEX_FILE,
  );
}

it.each<[string, Clauses]>([
  ['no clauses', {}],
  ['only equality filters', { filters: EQUALITIES }],
  [
    'a range and an order on one field',
    { filters: [['d', 'range']], orderBy: [['d', 'DESCENDING']] },
  ],
  ['a composite index', { filters: [...EQUALITIES, ['c', 'range']] }],
  [
    'an indexed field of an exempt collection',
    { collectionName: 'exempt', filters: [['a', 'range']] },
  ],
])('accepts a query with %s', (_, clauses) => {
  expect(findMissingIndexFor(clauses)).toBeNull();
});

it.each<[string, Clauses]>([
  [
    'items (a ASCENDING, c ASCENDING)',
    { filters: [['a', 'equality']], orderBy: [['c', 'ASCENDING']] },
  ],
  [
    'items (a ASCENDING, b ASCENDING, c DESCENDING)',
    { filters: EQUALITIES, orderBy: [['c', 'DESCENDING']] },
  ],
  ['items (a ASCENDING, b ASCENDING, c CONTAINS)', { filters: [...EQUALITIES, ['c', 'contains']] }],
  ['exempt (b ASCENDING)', { collectionName: 'exempt', filters: EQUALITIES }],
  ['exempt (a DESCENDING)', { collectionName: 'exempt', orderBy: [['a', 'DESCENDING']] }],
])('reports %s', (expected, clauses) => {
  expect(findMissingIndexFor(clauses)).toBe(expected);
});

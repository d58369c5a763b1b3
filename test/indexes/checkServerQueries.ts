import { v1 } from 'firebase-admin/firestore';

import { checkQueryIndex } from './checkQueryIndex';
import type { FilterKind, QueryShape } from './findMissingIndex';

interface FieldFilter {
  field: { fieldPath: string };
  op: string;
}

interface Filter {
  compositeFilter?: { op: string; filters: Filter[] };
  fieldFilter?: FieldFilter;
  unaryFilter?: FieldFilter;
}

/** A query as the Admin SDK sends it to Firestore's API. */
interface StructuredQuery {
  from: [{ collectionId: string }];
  where?: Filter;
  orderBy?: { field: { fieldPath: string }; direction: 'ASCENDING' | 'DESCENDING' }[];
}

function getFilterKind(operator: string): FilterKind {
  if (['EQUAL', 'IN', 'IS_NULL'].includes(operator)) return 'equality';
  return operator.startsWith('ARRAY_CONTAINS') ? 'contains' : 'range';
}

function listFilters(filter: Filter): QueryShape['filters'] {
  if (filter.compositeFilter?.op === 'AND') {
    return filter.compositeFilter.filters.flatMap(listFilters);
  }

  const fieldFilter = filter.fieldFilter ?? filter.unaryFilter;
  if (fieldFilter === undefined) throw new Error('The index check does not support an OR filter');
  return [[fieldFilter.field.fieldPath, getFilterKind(fieldFilter.op)]];
}

function checkStructuredQuery({ from, where, orderBy = [] }: StructuredQuery) {
  checkQueryIndex({
    collectionName: from[0].collectionId,
    filters: where ? listFilters(where) : [],
    orderBy: orderBy
      .filter(({ field }) => field.fieldPath !== '__name__')
      .map(({ field, direction }) => [field.fieldPath, direction]),
  });
}

// These are not Jest spies, which a test's `restoreAllMocks` would remove.
for (const methodName of ['runQuery', 'runAggregationQuery'] as const) {
  const sendRequest = v1.FirestoreClient.prototype[methodName];
  v1.FirestoreClient.prototype[methodName] = function (request, options) {
    checkStructuredQuery((request.structuredAggregationQuery ?? request).structuredQuery);
    return sendRequest.call(this, request, options);
  };
}

import type { CollectionDocuments, CollectionName } from '@/domain/collections';
import type { GreenhouseDocument } from '@/domain/documents';
import { canAccessAllGreenhouses } from '@/domain/permissions';
import type { Membership } from '@/domain/teams/types';

import type { DocumentQuery } from './documentQuery';

/** Firestore's limit on the product of the lengths of a query's `in` lists. */
const MAX_DISJUNCTION_COUNT = 30;

export type MemberScope = Pick<Membership, 'orgId' | 'role' | 'greenhouseIds'>;

type GreenhouseCollectionName = {
  [Name in CollectionName]: CollectionDocuments[Name] extends GreenhouseDocument ? Name : never;
}[CollectionName];

function splitIntoChunks<Item>(items: Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/**
 * Limits `query` to the greenhouses that the member may see, as the security rules require. The
 * results of the returned queries do not overlap. The ID of a deleted greenhouse matches nothing.
 */
export function buildMemberQueries<Name extends GreenhouseCollectionName | 'greenhouses'>(
  member: MemberScope,
  query: DocumentQuery<Name>,
): DocumentQuery<Name>[] {
  type Filters = DocumentQuery<Name>['filters'];
  const filters: Filters = [['orgId', '==', member.orgId], ...query.filters];
  if (canAccessAllGreenhouses(member)) return [{ ...query, filters }];

  const greenhouseIdField = query.collectionName === 'greenhouses' ? 'id' : 'greenhouseId';
  const disjunctionCount = filters.reduce(
    (count, [, , value]) => (Array.isArray(value) ? count * value.length : count),
    1,
  );
  const chunkSize = Math.floor(MAX_DISJUNCTION_COUNT / disjunctionCount);
  return splitIntoChunks(member.greenhouseIds, chunkSize).map((greenhouseIds) => ({
    ...query,
    filters: [...filters, [greenhouseIdField, 'in', greenhouseIds]] as Filters,
  }));
}

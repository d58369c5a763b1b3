import type { DocumentPath, DocumentQuery } from './documentQuery';
import { buildMemberQueries, type MemberScope } from './memberQueries';

export function buildGreenhouseQueries(member: MemberScope): DocumentQuery<'greenhouses'>[] {
  return buildMemberQueries(member, { collectionName: 'greenhouses', filters: [] });
}

/** The ID comes from a link, and the SDK throws on one that contains a slash. */
export function buildGreenhousePath(greenhouseId: string): DocumentPath<'greenhouses'> {
  return { collectionName: 'greenhouses', documentId: encodeURIComponent(greenhouseId) };
}

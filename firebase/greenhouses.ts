import type { DocumentPath, DocumentQuery } from './documentQuery';
import { buildMemberQueries, type MemberScope } from './memberQueries';

export function buildGreenhouseQueries(member: MemberScope): DocumentQuery<'greenhouses'>[] {
  return buildMemberQueries(member, { collectionName: 'greenhouses', filters: [] });
}

export function buildGreenhousePath(greenhouseId: string): DocumentPath<'greenhouses'> {
  return { collectionName: 'greenhouses', documentId: greenhouseId };
}

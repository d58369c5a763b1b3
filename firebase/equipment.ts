import type { DocumentQuery } from './documentQuery';
import { buildMemberQueries, type MemberScope } from './memberQueries';

export function buildEquipmentQueries(member: MemberScope): DocumentQuery<'equipment'>[] {
  return buildMemberQueries(member, { collectionName: 'equipment', filters: [] });
}

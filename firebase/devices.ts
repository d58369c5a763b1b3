import type { DocumentQuery } from './documentQuery';
import { buildMemberQueries, type MemberScope } from './memberQueries';

export function buildDeviceQueries(member: MemberScope): DocumentQuery<'devices'>[] {
  return buildMemberQueries(member, { collectionName: 'devices', filters: [] });
}

import type { AlertScope } from '@/domain/alerts/alertGroups';

import type { DocumentQuery } from './documentQuery';
import { buildMemberQueries, type MemberScope } from './memberQueries';
import type { PageOptions } from './pageQueries';

export const RESOLVED_ALERT_PAGE_OPTIONS: PageOptions<'alerts'> = {
  orderBy: ['resolvedAt', 'desc'],
  pageSize: 30,
};

export function buildThresholdQueries(member: MemberScope): DocumentQuery<'thresholds'>[] {
  return buildMemberQueries(member, { collectionName: 'thresholds', filters: [] });
}

export function buildUnresolvedAlertQueries(member: MemberScope): DocumentQuery<'alerts'>[] {
  return buildMemberQueries(member, {
    collectionName: 'alerts',
    filters: [['resolvedAt', '==', null]],
  });
}

export function buildResolvedAlertQueries(
  member: MemberScope,
  { greenhouseId, kind }: AlertScope,
): DocumentQuery<'alerts'>[] {
  const query: DocumentQuery<'alerts'> = {
    collectionName: 'alerts',
    filters: [['status', '==', 'resolved']],
  };
  if (kind !== null) query.filters.push(['kind', '==', kind]);
  if (greenhouseId === null) return buildMemberQueries(member, query);

  query.filters.push(['orgId', '==', member.orgId], ['greenhouseId', '==', greenhouseId]);
  return [query];
}

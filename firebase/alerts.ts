import type { DocumentQuery } from './documentQuery';
import { buildMemberQueries, type MemberScope } from './memberQueries';

export function buildThresholdQueries(member: MemberScope): DocumentQuery<'thresholds'>[] {
  return buildMemberQueries(member, { collectionName: 'thresholds', filters: [] });
}

export function buildUnresolvedAlertQueries(member: MemberScope): DocumentQuery<'alerts'>[] {
  return buildMemberQueries(member, {
    collectionName: 'alerts',
    filters: [['resolvedAt', '==', null]],
  });
}

import type { CollectionName } from '@/domain/collections';
import { planHistory } from '@/domain/history/plan';
import { DAY_MS } from '@/domain/time';
import {
  buildResolvedAlertQueries,
  buildThresholdQueries,
  buildUnresolvedAlertQueries,
  RESOLVED_ALERT_PAGE_OPTIONS,
} from '@/firebase/alerts';
import { buildDeviceQueries } from '@/firebase/devices';
import type { DocumentSource } from '@/firebase/documentQuery';
import { buildEquipmentQueries } from '@/firebase/equipment';
import { buildGreenhousePath, buildGreenhouseQueries } from '@/firebase/greenhouses';
import { buildEquipmentRunsQuery, buildHistoryQueries } from '@/firebase/history';
import { buildMemberQueries, type MemberScope } from '@/firebase/memberQueries';
import { buildMembershipsQuery, buildUnacceptedInvitesQuery } from '@/firebase/members';
import { buildPageQueries } from '@/firebase/pageQueries';
import { buildRuleQuery } from '@/firebase/rules';
import { buildOrganisationPath, buildOwnMembershipsQuery, buildUserPath } from '@/firebase/session';
import {
  AUTOMATIC_ACTOR,
  buildLogQuery,
  LOG_PAGE_OPTIONS,
  MANUAL_SWITCH_TYPE,
} from '@/firebase/usageLog';
import { buildGreenhouse, GREENHOUSE_ID, NOW, ORG_ID } from '@/test/builders/organisation';
import { DEVICE_SCOPE } from '@/test/builders/readings';

export type Source = { [Name in CollectionName]: DocumentSource<Name> }[CollectionName];

/** Keyed by the name of a builder in firebase/. A row returns every combination of its filters. */
type QueryTable = Record<string, (member: MemberScope & { userId: string }) => Source[]>;

function buildRange(dayCount: number) {
  return { startTime: NOW - dayCount * DAY_MS, endTime: NOW };
}

export const MEMBER_QUERY_TABLE: QueryTable = {
  buildUserPath: ({ userId }) => [buildUserPath(userId)],
  buildOwnMembershipsQuery: ({ userId }) => [buildOwnMembershipsQuery(userId)],
  buildOrganisationPath: () => [buildOrganisationPath(ORG_ID)],
  buildGreenhousePath: () => [buildGreenhousePath(GREENHOUSE_ID)],
  buildGreenhouseQueries,
  buildDeviceQueries,
  buildEquipmentQueries,
  buildThresholdQueries,
  buildUnresolvedAlertQueries,
  buildMemberQueries: (member) =>
    buildMemberQueries(member, {
      collectionName: 'alerts',
      filters: [['status', 'in', ['open', 'acknowledged']]],
    }),
  buildResolvedAlertQueries: (member) =>
    [null, GREENHOUSE_ID]
      .flatMap((greenhouseId) => [
        ...buildResolvedAlertQueries(member, { greenhouseId, kind: null }),
        ...buildResolvedAlertQueries(member, { greenhouseId, kind: 'offline' }),
      ])
      .flatMap((query) => buildPageQueries(query, [], RESOLVED_ALERT_PAGE_OPTIONS)),
  buildRuleQuery: () => [buildRuleQuery(buildGreenhouse())],
  buildHistoryQueries: () =>
    [7, 90]
      .map((dayCount) => planHistory(buildRange(dayCount), NOW))
      .flatMap((plan) => Object.values(buildHistoryQueries(DEVICE_SCOPE, plan)))
      .filter((query) => query !== null),
  buildEquipmentRunsQuery: () => [buildEquipmentRunsQuery(buildGreenhouse(), buildRange(90))],
};

export const OWNER_QUERY_TABLE: QueryTable = {
  buildMembershipsQuery: () => [buildMembershipsQuery(ORG_ID)],
  buildUnacceptedInvitesQuery: () => [buildUnacceptedInvitesQuery(ORG_ID)],
  buildLogQuery: () =>
    [null, 'manager', AUTOMATIC_ACTOR]
      .flatMap((actor) => [
        buildLogQuery(ORG_ID, { actor, type: null }),
        buildLogQuery(ORG_ID, { actor, type: 'rule' }),
        buildLogQuery(ORG_ID, { actor, type: MANUAL_SWITCH_TYPE }),
      ])
      .flatMap((query) => buildPageQueries(query, [], LOG_PAGE_OPTIONS)),
  buildPageQueries: () =>
    buildPageQueries(
      buildLogQuery(ORG_ID, { actor: null, type: null }),
      [[NOW, 'log-entry']],
      LOG_PAGE_OPTIONS,
    ),
};

import type { DocumentSpan, HistoryPlan } from '@/domain/history/plan';
import type { DeviceScope } from '@/domain/readings/types';

import type { DocumentQuery } from './documentQuery';

export interface HistoryQueries {
  dayQueries: DocumentQuery<'readings'>[];
  monthQueries: DocumentQuery<'hourlyReadings'>[];
}

function buildScopeFilters(scope: DeviceScope): [keyof DeviceScope, '==', string][] {
  return [
    ['orgId', '==', scope.orgId],
    ['greenhouseId', '==', scope.greenhouseId],
    ['deviceId', '==', scope.deviceId],
  ];
}

function buildDayQuery(scope: DeviceScope, span: DocumentSpan): DocumentQuery<'readings'> {
  const filters: DocumentQuery<'readings'>['filters'] = buildScopeFilters(scope);
  if (span.kind === 'markedDays') filters.push(['needsAggregation', '==', true]);
  filters.push(['dayStart', '>=', span.firstStart], ['dayStart', '<=', span.lastStart]);
  return { collectionName: 'readings', filters };
}

function buildMonthQuery(scope: DeviceScope, span: DocumentSpan): DocumentQuery<'hourlyReadings'> {
  return {
    collectionName: 'hourlyReadings',
    filters: [
      ...buildScopeFilters(scope),
      ['monthStart', '>=', span.firstStart],
      ['monthStart', '<=', span.lastStart],
    ],
  };
}

/** The queries whose results `decodeHistory` needs for one device. They hold every metric. */
export function buildHistoryQueries(scope: DeviceScope, { spans }: HistoryPlan): HistoryQueries {
  return {
    dayQueries: spans
      .filter((span) => span.kind !== 'months')
      .map((span) => buildDayQuery(scope, span)),
    monthQueries: spans
      .filter((span) => span.kind === 'months')
      .map((span) => buildMonthQuery(scope, span)),
  };
}

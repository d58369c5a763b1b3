import type { HistoryPlan } from '@/domain/history/plan';
import { getDayDocumentId } from '@/domain/readings/dayDocument';
import type { DeviceScope } from '@/domain/readings/types';

import type { DocumentQuery } from './documentQuery';

/** A query is null when the plan does not need it. */
export interface HistoryQueries {
  days: DocumentQuery<'readings'>;
  markedDays: DocumentQuery<'readings'> | null;
  months: DocumentQuery<'hourlyReadings'> | null;
}

/** The queries whose results `decodeHistory` needs for one device. They hold every metric. */
export function buildHistoryQueries(
  { orgId, greenhouseId, deviceId }: DeviceScope,
  { dayStarts, markedDaySpan, monthSpan }: HistoryPlan,
): HistoryQueries {
  const scopeFilters: [keyof DeviceScope, '==', string][] = [
    ['orgId', '==', orgId],
    ['greenhouseId', '==', greenhouseId],
    ['deviceId', '==', deviceId],
  ];
  const dayIds = dayStarts.map((dayStart) => getDayDocumentId(deviceId, dayStart));

  return {
    days: { collectionName: 'readings', filters: [...scopeFilters, ['id', 'in', dayIds]] },
    markedDays: markedDaySpan && {
      collectionName: 'readings',
      filters: [
        ...scopeFilters,
        ['needsAggregation', '==', true],
        ['dayStart', '>=', markedDaySpan.firstStart],
        ['dayStart', '<=', markedDaySpan.lastStart],
      ],
    },
    months: monthSpan && {
      collectionName: 'hourlyReadings',
      filters: [
        ...scopeFilters,
        ['monthStart', '>=', monthSpan.firstStart],
        ['monthStart', '<=', monthSpan.lastStart],
      ],
    },
  };
}

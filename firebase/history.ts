import type { Greenhouse } from '@/domain/greenhouses/types';
import type { DocumentSpan, HistoryPlan } from '@/domain/history/plan';
import { getDayDocumentId } from '@/domain/readings/dayDocument';
import { getMonthStart } from '@/domain/readings/monthDocument';
import type { DeviceScope } from '@/domain/readings/types';
import type { TimeRange } from '@/domain/time';

import type { DocumentQuery } from './documentQuery';

type DayQuery = DocumentQuery<'readings'>;

/** A query is null when the plan does not need it. */
interface HistoryQueries {
  days: DayQuery;
  markedDays: DayQuery | null;
  months: DocumentQuery<'hourlyReadings'> | null;
}

function buildSpanFilters<Field extends 'dayStart' | 'monthStart'>(
  field: Field,
  { firstStart, lastStart }: DocumentSpan,
): [Field, '>=' | '<=', number][] {
  return [
    [field, '>=', firstStart],
    [field, '<=', lastStart],
  ];
}

/** The queries whose results `decodeHistory` needs for one device. They hold every metric. */
export function buildHistoryQueries(scope: DeviceScope, plan: HistoryPlan): HistoryQueries {
  const scopeFilters: [keyof DeviceScope, '==', string][] = [
    ['orgId', '==', scope.orgId],
    ['greenhouseId', '==', scope.greenhouseId],
    ['deviceId', '==', scope.deviceId],
  ];
  const buildDayQuery = (filters: DayQuery['filters']): DayQuery => ({
    collectionName: 'readings',
    filters: [...scopeFilters, ...filters],
  });
  if (plan.resolution === 'raw') {
    const days = buildDayQuery(buildSpanFilters('dayStart', plan.daySpan));
    return { days, markedDays: null, months: null };
  }

  const { edgeDayStarts, markedDaySpan, monthSpan } = plan;
  const edgeDayIds = edgeDayStarts.map((dayStart) => getDayDocumentId(scope.deviceId, dayStart));
  return {
    days: buildDayQuery([['id', 'in', edgeDayIds]]),
    markedDays:
      markedDaySpan &&
      buildDayQuery([
        ['needsAggregation', '==', true],
        ...buildSpanFilters('dayStart', markedDaySpan),
      ]),
    months: {
      collectionName: 'hourlyReadings',
      filters: [...scopeFilters, ...buildSpanFilters('monthStart', monthSpan)],
    },
  };
}

/** The runs of all the greenhouse's equipment, in the months that overlap `range`. */
export function buildEquipmentRunsQuery(
  { orgId, id: greenhouseId }: Pick<Greenhouse, 'orgId' | 'id'>,
  range: TimeRange,
): DocumentQuery<'equipmentRuns'> {
  return {
    collectionName: 'equipmentRuns',
    filters: [
      ['orgId', '==', orgId],
      ['greenhouseId', '==', greenhouseId],
      ['monthStart', '>=', getMonthStart(range.startTime)],
      ['monthStart', '<=', getMonthStart(range.endTime - 1)],
    ],
  };
}

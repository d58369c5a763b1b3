import { useMemo } from 'react';

import {
  isAlertInScope,
  listResolvedGroups,
  listUnresolvedGroups,
} from '@/domain/alerts/alertGroups';
import type { AlertGroup } from '@/domain/alerts/groupRepeatedAlerts';
import type { Alert } from '@/domain/alerts/types';
import type { Greenhouse } from '@/domain/greenhouses/types';
import { buildResolvedAlertQueries, RESOLVED_ALERT_PAGE_OPTIONS } from '@/firebase/alerts';
import { getQueryData, type QueryState } from '@/hooks/queries/queryState';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { useMembership } from '@/hooks/useSession';

import type { AlertFilters } from './useAlertFilters';

interface GroupRow {
  type: 'group';
  key: string;
  group: AlertGroup;
  greenhouse: Greenhouse;
}

export type AlertRow = GroupRow | { type: 'acknowledgedHeading'; key: string };

export interface AlertListData {
  greenhouses: Greenhouse[];
  unresolvedAlerts: Alert[];
}

/** Omits the alerts of a deleted greenhouse, which remain until its deletion job reaches them. */
function buildGroupRows(groups: AlertGroup[], greenhouses: Greenhouse[]): GroupRow[] {
  return groups.flatMap((group) => {
    const { id, greenhouseId } = group.latestAlert;
    const greenhouse = greenhouses.find((candidate) => candidate.id === greenhouseId);
    return greenhouse ? [{ type: 'group', key: id, group, greenhouse }] : [];
  });
}

function moveAcknowledgedToEnd(rows: GroupRow[]): AlertRow[] {
  const openRows = rows.filter(({ group }) => group.latestAlert.status === 'open');
  const acknowledgedRows = rows.filter(({ group }) => group.latestAlert.status !== 'open');
  if (acknowledgedRows.length === 0) return openRows;
  return [...openRows, { type: 'acknowledgedHeading', key: 'acknowledged' }, ...acknowledgedRows];
}

/**
 * Unresolved alerts are never paged, so none can be hidden. Their repeat counts come from the first
 * page of resolved alerts, but they show without it, for example offline.
 */
export function useAlertRows(
  { greenhouses, unresolvedAlerts }: AlertListData,
  { status, greenhouseId, kind }: AlertFilters,
): PagedQuery<AlertRow> {
  const { state: resolvedState, ...paging } = usePagedQuery(
    buildResolvedAlertQueries(useMembership(), { greenhouseId, kind }),
    RESOLVED_ALERT_PAGE_OPTIONS,
  );

  const state = useMemo((): QueryState<AlertRow[]> => {
    if (status === 'resolved') {
      if (resolvedState.status !== 'ready') return resolvedState;
      const groups = listResolvedGroups(resolvedState.data);
      return { status: 'ready', data: buildGroupRows(groups, greenhouses) };
    }
    const groups = listUnresolvedGroups(
      unresolvedAlerts.filter((alert) => isAlertInScope(alert, { greenhouseId, kind })),
      getQueryData(resolvedState) ?? [],
    );
    return { status: 'ready', data: moveAcknowledgedToEnd(buildGroupRows(groups, greenhouses)) };
  }, [status, greenhouseId, kind, greenhouses, unresolvedAlerts, resolvedState]);

  return { state, ...paging };
}

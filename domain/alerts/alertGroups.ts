import { groupRepeatedAlerts, type AlertGroup } from './groupRepeatedAlerts';
import type { Alert, AlertKind } from './types';

/** Null matches every value. */
export interface AlertScope {
  greenhouseId: string | null;
  kind: AlertKind | null;
}

export function isAlertInScope(alert: Alert, { greenhouseId, kind }: AlertScope): boolean {
  return (
    (greenhouseId === null || alert.greenhouseId === greenhouseId) &&
    (kind === null || alert.kind === kind)
  );
}

/** One group per unresolved alert, with its earlier repeats from `resolvedAlerts`. Newest first. */
export function listUnresolvedGroups(
  unresolvedAlerts: Alert[],
  resolvedAlerts: Alert[],
): AlertGroup[] {
  // The two lists come from separate listeners, so an alert that resolves is briefly in both.
  const alertsById = new Map(
    [...unresolvedAlerts, ...resolvedAlerts].map((alert) => [alert.id, alert]),
  );
  return groupRepeatedAlerts([...alertsById.values()]).filter(
    ({ latestAlert }) => latestAlert.status !== 'resolved',
  );
}

/** Most recently resolved first, so that a long alert is at the top when it ends. */
export function listResolvedGroups(resolvedAlerts: Alert[]): AlertGroup[] {
  return groupRepeatedAlerts(resolvedAlerts).sort(
    (first, second) => (second.latestAlert.resolvedAt ?? 0) - (first.latestAlert.resolvedAt ?? 0),
  );
}

import { HOUR_MS } from '../time';
import { getAlertKey } from './alertCause';
import type { Alert } from './types';

/** An alert is a repeat if it opens at most this long after the same alert resolved. */
const MAX_REPEAT_GAP_MS = HOUR_MS;

export interface AlertGroup {
  latestAlert: Alert;
  earliestAlert: Alert;
  /** Newest first. Only the first can be unresolved. */
  alerts: Alert[];
}

function isRepeatOf(laterAlert: Alert, { resolvedAt }: Alert): boolean {
  return resolvedAt !== null && laterAlert.openedAt - resolvedAt <= MAX_REPEAT_GAP_MS;
}

/** Returns the groups newest first. */
export function groupRepeatedAlerts(alerts: Alert[]): AlertGroup[] {
  const groups: AlertGroup[] = [];
  const earliestGroupByKey = new Map<string, AlertGroup>();
  for (const alert of [...alerts].sort((first, second) => second.openedAt - first.openedAt)) {
    const key = `${alert.deviceId}_${getAlertKey(alert)}`;
    const group = earliestGroupByKey.get(key);
    if (group && isRepeatOf(group.earliestAlert, alert)) {
      group.alerts.push(alert);
      group.earliestAlert = alert;
    } else {
      const newGroup = { latestAlert: alert, earliestAlert: alert, alerts: [alert] };
      groups.push(newGroup);
      earliestGroupByKey.set(key, newGroup);
    }
  }
  return groups;
}

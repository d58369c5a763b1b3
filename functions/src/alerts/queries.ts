import {
  getThresholdId,
  UNRESOLVED_ALERT_STATUSES,
  type Alert,
  type Threshold,
} from '@/domain/alerts/types';
import { METRIC_KEYS } from '@/domain/metrics';

import { getCollection, readQueryResults } from '../core/collections';
import type { Transaction } from '../core/transaction';

export function listThresholdIds(greenhouseId: string): string[] {
  return METRIC_KEYS.map((metric) => getThresholdId(greenhouseId, metric));
}

export function listThresholds(
  transaction: Transaction,
  greenhouseId: string,
): Promise<Threshold[]> {
  return transaction.getExistingDocuments('thresholds', listThresholdIds(greenhouseId));
}

/**
 * `transaction` must read and write the Device or Equipment document with this `id`, whose lock
 * orders the changes to its alerts. The query takes no lock, so it cannot block other new alerts.
 */
export function listUnresolvedAlerts(
  transaction: Transaction,
  idField: 'deviceId' | 'equipmentId',
  id: string,
): Promise<Alert[]> {
  const query = getCollection(transaction.context.firestore, 'alerts')
    .where(idField, '==', id)
    .where('status', 'in', UNRESOLVED_ALERT_STATUSES);
  return readQueryResults(query);
}

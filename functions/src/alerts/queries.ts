import { UNRESOLVED_ALERT_STATUSES, type Alert, type Threshold } from '@/domain/alerts/types';

import type { Transaction } from '../core/transaction';

export function listThresholds(
  transaction: Transaction,
  greenhouseId: string,
): Promise<Threshold[]> {
  return transaction.queryDocuments('thresholds', (thresholds) =>
    thresholds.where('greenhouseId', '==', greenhouseId),
  );
}

export function listUnresolvedAlerts(
  transaction: Transaction,
  idField: 'deviceId' | 'equipmentId',
  id: string,
): Promise<Alert[]> {
  return transaction.queryDocuments('alerts', (alerts) =>
    alerts.where(idField, '==', id).where('status', 'in', UNRESOLVED_ALERT_STATUSES),
  );
}

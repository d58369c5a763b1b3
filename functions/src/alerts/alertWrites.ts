import { getAlertKey } from '@/domain/alerts/alertCause';
import type { AlertChanges } from '@/domain/alerts/evaluateAlerts';
import type { Alert, AlertCause, DeviceAlertState } from '@/domain/alerts/types';
import type { Device } from '@/domain/devices/types';
import type { Greenhouse } from '@/domain/greenhouses/types';

import type { Transaction } from '../core/transaction';
import { enqueuePush } from '../push/pushOutbox';

/** Writes an open alert with its outbox entry, and returns the alert's ID. */
export function openAlert(
  transaction: Transaction,
  greenhouse: Greenhouse,
  device: Device,
  cause: AlertCause,
): string {
  const alert: Alert = {
    ...cause,
    id: transaction.createDocumentId('alerts'),
    orgId: device.orgId,
    greenhouseId: device.greenhouseId,
    status: 'open',
    deviceId: device.id,
    deviceName: device.name,
    openedAt: transaction.context.now,
    ackBy: null,
    ackByName: null,
    ackAt: null,
    resolvedAt: null,
  };
  transaction.setDocument('alerts', alert);
  enqueuePush(transaction, alert, greenhouse);
  return alert.id;
}

export function resolveAlert(transaction: Transaction, alertId: string): void {
  transaction.updateDocument('alerts', alertId, {
    status: 'resolved',
    resolvedAt: transaction.context.now,
  });
}

/** Returns the fields that the caller must write to the Device document in the same transaction. */
export function writeAlertChanges(
  transaction: Transaction,
  greenhouse: Greenhouse,
  device: Device,
  { causesToOpen, keysToResolve, violations }: AlertChanges,
): DeviceAlertState {
  let unresolvedAlertIds = { ...device.unresolvedAlertIds };
  for (const key of keysToResolve) {
    const { [key]: alertId, ...otherAlertIds } = unresolvedAlertIds;
    if (alertId !== undefined) resolveAlert(transaction, alertId);
    unresolvedAlertIds = otherAlertIds;
  }
  for (const cause of causesToOpen) {
    unresolvedAlertIds[getAlertKey(cause)] = openAlert(transaction, greenhouse, device, cause);
  }
  return { violations, unresolvedAlertIds };
}

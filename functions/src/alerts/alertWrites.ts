import { getAlertKey } from '@/domain/alerts/alertCause';
import type { AlertChanges } from '@/domain/alerts/evaluateAlerts';
import { getPushRateLimitKey } from '@/domain/alerts/pushPolicy';
import type { Alert, AlertCause, DeviceAlertState } from '@/domain/alerts/types';
import type { Device } from '@/domain/devices/types';

import type { Transaction } from '../core/transaction';
import { sendPendingPush } from '../push/sendPendingPush';

/** Writes an open alert with its outbox entry. */
export function createAlert(transaction: Transaction, device: Device, cause: AlertCause): Alert {
  const { now } = transaction.context;
  const { orgId, greenhouseId } = device;
  const id = transaction.createDocumentId('alerts');
  const alert: Alert = {
    ...cause,
    id,
    orgId,
    greenhouseId,
    status: 'open',
    deviceId: device.id,
    deviceName: device.name,
    openedAt: now,
    ackBy: null,
    ackByName: null,
    ackAt: null,
    resolvedAt: null,
  };
  transaction.setDocument('alerts', alert);
  transaction.setDocument('pendingPushes', {
    id,
    orgId,
    greenhouseId,
    dueAt: now,
    failedAttemptCount: 0,
    sentTokenHashes: [],
  });
  return alert;
}

/** Creates an alert and sends its push after the commit, without waiting for the job. */
export function createAndPushAlert(
  transaction: Transaction,
  device: Device,
  cause: AlertCause,
): string {
  const alert = createAlert(transaction, device, cause);
  const alertIdentity = { ...alert, rateLimitKey: getPushRateLimitKey(alert) };
  transaction.runAfterCommit(() => sendPendingPush(transaction.context, alertIdentity));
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
    unresolvedAlertIds[getAlertKey(cause)] = createAndPushAlert(transaction, device, cause);
  }
  return { violations, unresolvedAlertIds };
}

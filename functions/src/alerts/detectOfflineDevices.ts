import { getOfflineCause } from '@/domain/alerts/offlineCause';
import type { Alert } from '@/domain/alerts/types';
import { getDeviceStatus } from '@/domain/devices/deviceStatus';
import type { Device } from '@/domain/devices/types';

import { applyOfflineDeviceToControl } from '../control/deviceEvents';
import { getCollection } from '../core/collections';
import type { RequestContext } from '../core/context';
import { processQueryResults } from '../core/queryPages';
import { runTransaction, type Transaction } from '../core/transaction';
import { enqueuePush } from '../push/pushOutbox';
import { createAlert } from './alertWrites';

/** Leaves the push to a later step of the job, so a slow transport cannot delay stopping a pump. */
function openOfflineAlert(transaction: Transaction, device: Device): Alert {
  const alert = createAlert(transaction, device, getOfflineCause(device));
  enqueuePush(transaction, alert);
  return alert;
}

async function markDeviceOffline(transaction: Transaction, deviceId: string): Promise<void> {
  // A reading or an overlapping run may have changed the device since the query.
  const device = await transaction.getDocument('devices', deviceId);
  if (device?.status !== 'online') return;
  if (getDeviceStatus(device, transaction.context.now) !== 'offline') return;

  const greenhouse = await transaction.getDocument('greenhouses', device.greenhouseId);
  if (greenhouse === null || device.removedAt !== null) {
    transaction.updateDocument('devices', deviceId, { status: 'offline' });
    return;
  }

  const alertId = device.unresolvedAlertIds.offline ?? openOfflineAlert(transaction, device).id;
  const unresolvedAlertIds = { ...device.unresolvedAlertIds, offline: alertId };
  transaction.updateDocument('devices', deviceId, { status: 'offline', unresolvedAlertIds });
  await applyOfflineDeviceToControl(transaction, { ...device, status: 'offline' });
}

export function detectOfflineDevices(context: RequestContext): Promise<void> {
  const overdueDevices = getCollection(context.firestore, 'devices')
    .where('status', '==', 'online')
    .where('offlineAt', '<=', context.now)
    .orderBy('offlineAt');
  return processQueryResults('detectOfflineDevices', overdueDevices, ({ id }) =>
    runTransaction(context, (transaction) => markDeviceOffline(transaction, id)),
  );
}

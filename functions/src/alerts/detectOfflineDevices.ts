import { getOfflineCause } from '@/domain/alerts/offlineCause';
import { getDeviceStatus } from '@/domain/devices/deviceStatus';

import { applyOfflineDeviceToControl } from '../control/deviceEvents';
import { getCollection } from '../core/collections';
import type { RequestContext } from '../core/context';
import { processQueryResults } from '../core/queryPages';
import { runTransaction, type Transaction } from '../core/transaction';
import { openAlert } from './alertWrites';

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

  const alertId =
    device.unresolvedAlertIds.offline ??
    openAlert(transaction, greenhouse, device, getOfflineCause(device));
  const unresolvedAlertIds = { ...device.unresolvedAlertIds, offline: alertId };
  transaction.updateDocument('devices', deviceId, { status: 'offline', unresolvedAlertIds });
  await applyOfflineDeviceToControl(transaction, greenhouse, { ...device, status: 'offline' });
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

import { evaluateThresholds } from '@/domain/alerts/evaluateAlerts';
import type { ThresholdSettings } from '@/domain/alerts/types';
import { hasFreshReading } from '@/domain/devices/deviceStatus';
import type { Greenhouse } from '@/domain/greenhouses/types';

import type { Transaction } from '../core/transaction';
import { buildActiveDevicesQuery } from '../devices/queries';
import { writeAlertChanges } from './alertWrites';

/** Evaluates changed thresholds at once, against each device's latest reading if it is fresh. */
export async function applyThresholdsToDevices(
  transaction: Transaction,
  greenhouse: Greenhouse,
  thresholds: ThresholdSettings[],
): Promise<void> {
  const { now } = transaction.context;
  const devices = await transaction.queryDocuments('devices', (collection) =>
    buildActiveDevicesQuery(collection, greenhouse.id),
  );
  for (const device of devices) {
    const reading = hasFreshReading(device, now) ? device.latestReading : null;
    const changes = evaluateThresholds({ greenhouse, thresholds, device }, reading);
    const alertState = writeAlertChanges(transaction, greenhouse, device, changes);
    transaction.updateDocument('devices', device.id, alertState);
  }
}

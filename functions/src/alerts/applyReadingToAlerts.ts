import { evaluateAlerts } from '@/domain/alerts/evaluateAlerts';
import { hasWrongClock } from '@/domain/alerts/offlineCause';
import type { Device } from '@/domain/devices/types';

import type { Transaction } from '../core/transaction';
import type { FreshReadingEvent } from '../deviceApi/types';
import { writeAlertChanges } from './alertWrites';
import { listThresholds } from './queries';

/** Returns the fields that ingest merges into its one write of the Device document. */
export async function applyReadingToAlerts(
  transaction: Transaction,
  { greenhouse, device, reading }: FreshReadingEvent,
): Promise<Partial<Device>> {
  const thresholds = await listThresholds(transaction, greenhouse.id);
  const changes = evaluateAlerts({ greenhouse, thresholds, device }, reading);
  return writeAlertChanges(transaction, greenhouse, device, changes);
}

/** A device that returns from an outage with a wrong clock stays offline; its alert says why. */
export function applyStaleReadingToAlerts(
  transaction: Transaction,
  previousDevice: Device,
  device: Device,
): void {
  const alertId = device.unresolvedAlertIds.offline;
  if (alertId !== undefined && hasWrongClock(device) && !hasWrongClock(previousDevice)) {
    transaction.updateDocument('alerts', alertId, { isClockWrong: true });
  }
}

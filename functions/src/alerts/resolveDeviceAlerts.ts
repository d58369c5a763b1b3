import type { Device } from '@/domain/devices/types';

import type { Transaction } from '../core/transaction';
import { resolveAlert } from './alertWrites';
import { listUnresolvedAlerts } from './queries';

/** Resolves every alert of a device that is being removed, its equipment faults included. */
export async function resolveDeviceAlerts(transaction: Transaction, device: Device): Promise<void> {
  const alerts = await listUnresolvedAlerts(transaction, 'deviceId', device.id);
  for (const alert of alerts) resolveAlert(transaction, alert.id);
}

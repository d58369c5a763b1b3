import type { Device } from '@/domain/devices/types';
import type { Permission } from '@/domain/permissions';

import { requireDocument, requireGreenhouseAccess, type GreenhouseAccess } from '../core/access';
import type { CallContext } from '../core/context';
import { CallableError } from '../core/errors';
import type { LogTarget } from '../core/logEntries';
import type { Transaction } from '../core/transaction';

interface DeviceAccess extends GreenhouseAccess {
  device: Device;
}

/** A removed device counts as not found. */
export async function requireDeviceAccess(
  transaction: Transaction<CallContext>,
  deviceId: string,
  permission: Permission,
): Promise<DeviceAccess> {
  const device = await requireDocument(transaction, 'devices', deviceId);
  const access = await requireGreenhouseAccess(transaction, device.greenhouseId, permission);
  if (device.removedAt !== null) {
    throw new CallableError('notFound', `devices/${deviceId} has been removed`);
  }
  return { ...access, device };
}

export function getDeviceLogTarget(device: Device): LogTarget {
  return { targetType: 'device', targetId: device.id, targetName: device.name };
}

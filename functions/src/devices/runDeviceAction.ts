import type { Device } from '@/domain/devices/types';

import type { CallContext } from '../core/context';
import { writeLogEntry } from '../core/logEntries';
import { runTransaction, type Transaction } from '../core/transaction';
import { getDeviceLogTarget, requireDeviceAccess } from './deviceAccess';

/** Checks the permission `manageDevices`, runs `handler` and logs `action` in one transaction. */
export function runDeviceAction<Result>(
  context: CallContext,
  action: 'removeDevice' | 'renewPairingCode' | 'rotateDeviceSecret',
  deviceId: string,
  handler: (transaction: Transaction, device: Device) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context, async (transaction) => {
    const { device, ...access } = await requireDeviceAccess(transaction, deviceId, 'manageDevices');
    const result = await handler(transaction, device);
    writeLogEntry(transaction, access, { ...getDeviceLogTarget(device), action, detail: {} });
    return result;
  });
}

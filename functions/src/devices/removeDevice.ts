import { resolveDeviceAlerts } from '../alerts/resolveDeviceAlerts';
import { applyRemovedDeviceToControl } from '../control/deviceEvents';
import { defineCallable } from '../core/defineCallable';
import { writeLogEntry } from '../core/logEntries';
import { idSchema } from '../core/schemas';
import { runTransaction } from '../core/transaction';
import { getDeviceLogTarget, requireDeviceAccess } from './deviceAccess';

/** Keeps the Device document and its readings, so that history and exports keep the device's name. */
export const removeDevice = defineCallable<'removeDevice'>(
  { deviceId: idSchema },
  ({ deviceId }, context) =>
    runTransaction(context, async (transaction) => {
      const { device, ...access } = await requireDeviceAccess(
        transaction,
        deviceId,
        'manageDevices',
      );
      await applyRemovedDeviceToControl(transaction, device);
      await resolveDeviceAlerts(transaction, device);

      transaction.deleteDocument('deviceCredentials', deviceId);
      // Offline detection looks only at online devices, so it opens no alert for this one.
      transaction.updateDocument('devices', deviceId, {
        removedAt: context.now,
        status: 'offline',
        pairingExpiresAt: null,
      });
      writeLogEntry(transaction, access, {
        ...getDeviceLogTarget(device),
        action: 'removeDevice',
        detail: {},
      });
      return null;
    }),
);

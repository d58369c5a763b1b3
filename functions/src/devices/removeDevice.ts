import { resolveDeviceAlerts } from '../alerts/resolveDeviceAlerts';
import { applyRemovedDeviceToControl } from '../control/deviceEvents';
import { defineCallable } from '../core/defineCallable';
import { idSchema } from '../core/schemas';
import { runDeviceAction } from './runDeviceAction';

/** Keeps the Device document and its readings, so that history and exports keep the device's name. */
export const removeDevice = defineCallable<'removeDevice'>(
  { deviceId: idSchema },
  ({ deviceId }, context) =>
    runDeviceAction(context, 'removeDevice', deviceId, async (transaction, device) => {
      await applyRemovedDeviceToControl(transaction, device);
      await resolveDeviceAlerts(transaction, device);

      transaction.deleteDocument('deviceCredentials', deviceId);
      // Offline detection looks only at online devices, so it opens no alert for this one.
      transaction.updateDocument('devices', deviceId, {
        removedAt: context.now,
        status: 'offline',
        pairingExpiresAt: null,
      });
      return null;
    }),
);

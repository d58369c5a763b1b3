import { defineCallable } from '../core/defineCallable';
import { writeLogEntry } from '../core/logEntries';
import { idSchema } from '../core/schemas';
import { runTransaction } from '../core/transaction';
import { createStoredPairingCode, generateDeviceCode } from './credentials';
import { getDeviceLogTarget, requireDeviceAccess } from './deviceAccess';

/**
 * The current secret works until a controller uses a new one, so an abandoned attempt to pair again
 * never disconnects the controller of running equipment.
 */
export const renewPairingCode = defineCallable<'renewPairingCode'>(
  { deviceId: idSchema },
  ({ deviceId }, context) =>
    runTransaction(context, async (transaction) => {
      const { device, ...access } = await requireDeviceAccess(
        transaction,
        deviceId,
        'manageDevices',
      );
      const pairingCode = generateDeviceCode();
      const storedCode = await createStoredPairingCode(pairingCode, context.now);

      transaction.updateDocument('deviceCredentials', deviceId, { pairingCode: storedCode });
      transaction.updateDocument('devices', deviceId, { pairingExpiresAt: storedCode.expiresAt });
      writeLogEntry(transaction, access, {
        ...getDeviceLogTarget(device),
        action: 'renewPairingCode',
        detail: {},
      });
      return { pairingCode, issuedAt: new Date(context.now).toISOString() };
    }),
);

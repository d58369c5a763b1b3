import { defineCallable } from '../core/defineCallable';
import { writeLogEntry } from '../core/logEntries';
import { idSchema } from '../core/schemas';
import { runTransaction } from '../core/transaction';
import { generateSecret, hashSecret } from './credentials';
import { getDeviceLogTarget, requireDeviceAccess } from './deviceAccess';

/** Revokes every earlier secret and pairing code at once, because one of them may have leaked. */
export const rotateDeviceSecret = defineCallable<'rotateDeviceSecret'>(
  { deviceId: idSchema },
  ({ deviceId }, context) =>
    runTransaction(context, async (transaction) => {
      const { device, ...access } = await requireDeviceAccess(
        transaction,
        deviceId,
        'manageDevices',
      );
      const deviceSecret = generateSecret();

      transaction.updateDocument('deviceCredentials', deviceId, {
        secretHash: await hashSecret(deviceSecret),
        pairingCode: null,
        pendingSecretHashes: [],
      });
      transaction.updateDocument('devices', deviceId, { pairingExpiresAt: null });
      writeLogEntry(transaction, access, {
        ...getDeviceLogTarget(device),
        action: 'rotateDeviceSecret',
        detail: {},
      });
      return { deviceSecret };
    }),
);

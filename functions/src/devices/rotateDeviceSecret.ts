import { defineCallable } from '../core/defineCallable';
import { idSchema } from '../core/schemas';
import { generateSecret, hashSecret } from './credentials';
import { runDeviceAction } from './runDeviceAction';

/** Revokes every earlier secret and pairing code at once, because one of them may have leaked. */
export const rotateDeviceSecret = defineCallable<'rotateDeviceSecret'>(
  { deviceId: idSchema },
  ({ deviceId }, context) =>
    runDeviceAction(context, 'rotateDeviceSecret', deviceId, async (transaction) => {
      const deviceSecret = generateSecret();

      transaction.updateDocument('deviceCredentials', deviceId, {
        secretHash: await hashSecret(deviceSecret),
        pairingCode: null,
        pendingSecretHashes: [],
      });
      transaction.updateDocument('devices', deviceId, { pairingExpiresAt: null });
      return { deviceSecret };
    }),
);

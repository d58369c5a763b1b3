import { defineCallable } from '../core/defineCallable';
import { idSchema } from '../core/schemas';
import { createStoredPairingCode, generateDeviceCode } from './credentials';
import { runDeviceAction } from './runDeviceAction';

/**
 * The current secret works until a controller uses a new one, so an abandoned attempt to pair again
 * never disconnects the controller of running equipment.
 */
export const renewPairingCode = defineCallable<'renewPairingCode'>(
  { deviceId: idSchema },
  ({ deviceId }, context) =>
    runDeviceAction(context, 'renewPairingCode', deviceId, async (transaction) => {
      const pairingCode = generateDeviceCode();
      const storedCode = await createStoredPairingCode(pairingCode, context.now);

      transaction.updateDocument('deviceCredentials', deviceId, { pairingCode: storedCode });
      transaction.updateDocument('devices', deviceId, { pairingExpiresAt: storedCode.expiresAt });
      return { pairingCode, issuedAt: new Date(context.now).toISOString() };
    }),
);

import { MAX_DEVICES_PER_GREENHOUSE, MAX_DEVICES_PER_ORGANISATION } from '@/domain/devices/limits';
import { createPendingDevice } from '@/domain/devices/pendingDevice';

import { requireGreenhouseAccess } from '../core/access';
import { getCollection } from '../core/collections';
import type { RequestContext } from '../core/context';
import { defineCallable } from '../core/defineCallable';
import { CallableError } from '../core/errors';
import { runIdempotentTransaction } from '../core/idempotency';
import { writeLogEntry } from '../core/logEntries';
import { idSchema, nameSchema, requestIdSchema } from '../core/schemas';
import type { Transaction } from '../core/transaction';
import {
  createStoredPairingCode,
  deriveDeviceCode,
  generateDeviceCode,
  generateSecret,
} from './credentials';
import { getDeviceLogTarget } from './deviceAccess';

/** Counts outside the transaction, because a lock on every device is too costly for a quota. */
async function enforceDeviceLimit(
  { firestore }: RequestContext,
  field: 'greenhouseId' | 'orgId',
  id: string,
  maxCount: number,
): Promise<void> {
  const snapshot = await getCollection(firestore, 'deviceCredentials')
    .where(field, '==', id)
    .count()
    .get();
  if (snapshot.data().count >= maxCount) {
    throw new CallableError('deviceLimitReached', `${field} ${id} already has ${maxCount} devices`);
  }
}

async function generateUnusedDeviceId(transaction: Transaction): Promise<string> {
  const deviceId = generateDeviceCode();
  const existingDevice = await transaction.getDocument('devices', deviceId);
  return existingDevice === null ? deviceId : generateUnusedDeviceId(transaction);
}

/**
 * A repeat must return the same pairing code, which must not be stored. The stored result therefore
 * holds a seed that yields the code only with `requestId`, of which the server keeps only a hash.
 */
export const createDevice = defineCallable<'createDevice'>(
  { greenhouseId: idSchema, name: nameSchema, requestId: requestIdSchema },
  async ({ greenhouseId, name, requestId }, context) => {
    const result = await runIdempotentTransaction(
      context,
      'createDevice',
      requestId,
      async (transaction) => {
        const access = await requireGreenhouseAccess(transaction, greenhouseId, 'manageDevices');
        const { orgId } = access.greenhouse;
        await enforceDeviceLimit(context, 'greenhouseId', greenhouseId, MAX_DEVICES_PER_GREENHOUSE);
        await enforceDeviceLimit(context, 'orgId', orgId, MAX_DEVICES_PER_ORGANISATION);

        const identity = { id: await generateUnusedDeviceId(transaction), orgId, greenhouseId };
        const device = createPendingDevice({ ...identity, name }, context.now);
        const codeSeed = generateSecret();
        transaction.setDocument('devices', device);
        transaction.setDocument('deviceCredentials', {
          ...identity,
          secretHash: null,
          pairingCode: await createStoredPairingCode(
            deriveDeviceCode(codeSeed, requestId),
            context.now,
          ),
          pendingSecretHashes: [],
        });
        writeLogEntry(transaction, access, {
          ...getDeviceLogTarget(device),
          action: 'createDevice',
          detail: {},
        });
        return { deviceId: device.id, codeSeed };
      },
    );
    return { deviceId: result.deviceId, pairingCode: deriveDeviceCode(result.codeSeed, requestId) };
  },
);

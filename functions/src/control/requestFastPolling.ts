import { FAST_POLLING_DURATION_MS } from '@/domain/control/commands/commandDelivery';
import { SECOND_MS } from '@/domain/time';

import { requireGreenhouseAccess } from '../core/access';
import { getCollection } from '../core/collections';
import type { RequestContext } from '../core/context';
import { defineCallable } from '../core/defineCallable';
import { idSchema } from '../core/schemas';
import { runTransaction } from '../core/transaction';
import { buildActiveDevicesQuery } from '../devices/queries';

/** Limits the write rate of a Device document when a whole class opens the greenhouse at once. */
const MIN_EXTENSION_MS = 5 * SECOND_MS;

/** Runs outside a transaction, which would lock every device against its own ingest. */
export async function startFastPolling(
  { firestore, now }: RequestContext,
  greenhouseId: string,
): Promise<void> {
  const fastPollingUntil = now + FAST_POLLING_DURATION_MS;
  const devices = getCollection(firestore, 'devices');
  const { docs } = await buildActiveDevicesQuery(devices, greenhouseId).get();
  const outdatedDocuments = docs.filter((document) => {
    const device = document.data();
    const extensionMs = fastPollingUntil - (device.fastPollingUntil ?? 0);
    return device.equipmentIds.length > 0 && extensionMs >= MIN_EXTENSION_MS;
  });
  await Promise.all(outdatedDocuments.map(({ ref }) => ref.update({ fastPollingUntil })));
}

export const requestFastPolling = defineCallable<'requestFastPolling'>(
  { greenhouseId: idSchema },
  async ({ greenhouseId }, context) => {
    await runTransaction(context, (transaction) =>
      requireGreenhouseAccess(transaction, greenhouseId, 'switchEquipment'),
    );
    await startFastPolling(context, greenhouseId);
    return null;
  },
);

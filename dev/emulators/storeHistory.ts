import type { Firestore } from 'firebase-admin/firestore';

import { createDayDocuments } from '@/domain/readings/dayDocument';
import { createMonthDocuments } from '@/domain/readings/monthDocument';
import type { DeviceScope, Reading } from '@/domain/readings/types';
import { getCollection } from '@/functions/src/core/collections';

/**
 * Stores `readings` and their hourly aggregates directly, which is far quicker than the device API.
 * It replaces the device's documents for the days and months that `readings` covers.
 */
export async function storeHistory(
  firestore: Firestore,
  scope: DeviceScope,
  readings: Reading[],
  timezone: string,
): Promise<void> {
  const dayDocuments = createDayDocuments(scope, readings);
  const batch = firestore.batch();
  for (const document of dayDocuments) {
    const reference = getCollection(firestore, 'readings').doc(document.id);
    batch.set(reference, { ...document, needsAggregation: false });
  }
  for (const document of createMonthDocuments(dayDocuments, timezone)) {
    batch.set(getCollection(firestore, 'hourlyReadings').doc(document.id), document);
  }
  await batch.commit();
}

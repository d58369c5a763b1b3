import type { Firestore } from 'firebase-admin/firestore';

import { createDayDocuments } from '@/domain/readings/dayDocument';
import { createMonthDocuments } from '@/domain/readings/monthDocument';
import type { DeviceScope, Reading } from '@/domain/readings/types';

import { writeDocuments } from './writeDocuments';

/**
 * Stores `readings` and their hourly aggregates directly, which is far quicker than the device API.
 * It replaces the device's documents for the days and months that `readings` covers.
 */
export function storeHistory(
  firestore: Firestore,
  scope: DeviceScope,
  readings: readonly Reading[],
  timezone: string,
): Promise<void> {
  const days = createDayDocuments(scope, readings);
  return writeDocuments(firestore, {
    readings: days.map((day) => ({ ...day, needsAggregation: false })),
    hourlyReadings: createMonthDocuments(days, timezone),
  });
}

import { decodeDayDocument } from '@/domain/readings/dayDocument';
import { decodeMonthDocument } from '@/domain/readings/monthDocument';
import type { DeviceScope, Reading } from '@/domain/readings/types';
import { buildDayDocuments } from '@/test/builders/readings';

import type { TestContext } from './testContext';

/** Replaces the day documents of the days of `readings`, marked for aggregation. */
export async function storeReadings(
  context: TestContext,
  readings: Reading[],
  scope: Partial<DeviceScope> = {},
) {
  await Promise.all(
    buildDayDocuments(readings, scope).map((day) => context.setDocument('readings', day)),
  );
}

/** Every stored reading, by device and then by time. */
export async function listReadings(context: TestContext) {
  return (await context.listDocuments('readings')).flatMap(decodeDayDocument);
}

export async function listHourlyAggregates(context: TestContext) {
  return (await context.listDocuments('hourlyReadings')).flatMap(decodeMonthDocument);
}

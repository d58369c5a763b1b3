import { SENSOR_METRIC_KEYS } from '@/domain/metrics';
import type { ExportReadingsInput } from '@/domain/readings/contract';
import { decodeDayDocument } from '@/domain/readings/dayDocument';
import { decodeMonthDocument } from '@/domain/readings/monthDocument';
import type { DeviceScope, Reading } from '@/domain/readings/types';
import { GREENHOUSE_ID } from '@/test/builders/organisation';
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

/** The six sensor metrics of the UTC days around `NOW`. */
export function buildExportInput(
  overrides: Partial<ExportReadingsInput> = {},
): ExportReadingsInput {
  return {
    greenhouseId: GREENHOUSE_ID,
    startTime: '2027-01-10T00:00:00Z',
    endTime: '2027-01-13T00:00:00Z',
    metrics: [...SENSOR_METRIC_KEYS],
    ...overrides,
  };
}

/** Requests every page of an export as the Owner. */
export async function exportAllPages(
  context: TestContext,
  overrides: Partial<ExportReadingsInput> = {},
) {
  const pages = [];
  let cursor: string | null = null;
  do {
    const input = buildExportInput({ ...overrides, cursor });
    const page = await context.callFunction('exportReadings', input);
    pages.push(page);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return { pages, csv: pages.map((page) => page.csv).join('') };
}

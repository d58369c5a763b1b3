import { READING_INTERVAL_MS } from '@/domain/devices/deviceStatus';
import { createDayDocuments } from '@/domain/readings/dayDocument';
import type { DayDocument, DeviceScope, MonthDocument, Reading } from '@/domain/readings/types';
import { createMonthDocuments } from '@/domain/readings/monthDocument';

import { buildReading, DEVICE_ID } from './devices';
import { GREENHOUSE_ID, ORG_ID } from './organisation';

export const DEVICE_SCOPE: DeviceScope = {
  orgId: ORG_ID,
  greenhouseId: GREENHOUSE_ID,
  deviceId: DEVICE_ID,
};

/** `count` readings from `startTime`, one every `intervalMs`. */
export function buildReadings(
  options: { startTime: number; count: number; intervalMs?: number },
  getOverrides: (index: number) => Partial<Reading> = () => ({}),
) {
  const { startTime, count, intervalMs = READING_INTERVAL_MS } = options;
  return Array.from({ length: count }, (_, index) =>
    buildReading({ ts: startTime + index * intervalMs, ...getOverrides(index) }),
  );
}

export function buildDayDocuments(readings: Reading[], scope: Partial<DeviceScope> = {}) {
  return createDayDocuments({ ...DEVICE_SCOPE, ...scope }, readings);
}

export function buildDayDocument(overrides: Partial<DayDocument> = {}): DayDocument {
  return { ...buildDayDocuments([buildReading()])[0], ...overrides };
}

export function buildMonthDocument(overrides: Partial<MonthDocument> = {}): MonthDocument {
  return { ...createMonthDocuments([buildDayDocument()], 'Asia/Bangkok')[0], ...overrides };
}

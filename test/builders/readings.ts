import { READING_INTERVAL_MS } from '@/domain/devices/deviceStatus';
import { decodeHistory } from '@/domain/history/historyData';
import { planHistory } from '@/domain/history/plan';
import { createDayDocuments } from '@/domain/readings/dayDocument';
import { createMonthDocuments, mergeDaysIntoMonth } from '@/domain/readings/monthDocument';
import { getOldestRetainedDayStart } from '@/domain/readings/retention';
import type { DayDocument, DeviceScope, MonthDocument, Reading } from '@/domain/readings/types';
import type { TimeRange } from '@/domain/time';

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

/** `readings` belong to one UTC day. */
export function buildDayDocumentWithReadings(readings: Reading[]): DayDocument {
  const [document] = buildDayDocuments(readings);
  if (document === undefined) throw new Error('readings is empty');
  return document;
}

export function buildDayDocument(overrides: Partial<DayDocument> = {}): DayDocument {
  return { ...buildDayDocumentWithReadings([buildReading()]), ...overrides };
}

export function buildMonthDocument(overrides: Partial<MonthDocument> = {}): MonthDocument {
  return { ...mergeDaysIntoMonth(null, [buildDayDocument()], 'Asia/Bangkok'), ...overrides };
}

/** Stores and aggregates `readings` in memory, and decodes the documents that the plan selects. */
export function buildHistoryData(
  readings: Reading[],
  range: TimeRange,
  { timezone = 'Asia/Bangkok', now = range.endTime } = {},
) {
  const plan = planHistory(range, now);
  const allDays = buildDayDocuments(readings);
  if (plan.resolution === 'raw') {
    return decodeHistory(plan, { days: allDays, months: [] }, timezone);
  }

  const { edgeDayStarts, monthSpan } = plan;
  const days = allDays.filter(
    ({ dayStart }) =>
      edgeDayStarts.includes(dayStart) && dayStart >= getOldestRetainedDayStart(now),
  );
  const months = createMonthDocuments(allDays, timezone).filter(
    ({ monthStart }) => monthStart >= monthSpan.firstStart && monthStart <= monthSpan.lastStart,
  );
  return decodeHistory(plan, { days, months }, timezone);
}

import { groupBy } from '../groupBy';
import {
  getMetricValue,
  roundToStoredPrecision,
  SENSOR_METRIC_KEYS,
  type MetricKey,
} from '../metrics';
import { DAY_MS, type EpochMs } from '../time';
import { assertFormatVersion, FORMAT_VERSION } from './formatVersion';
import type { DayDocument, DeviceScope, Reading } from './types';

/** Keeps a day document under Firestore's limit of 1 MiB. */
export const MAX_READINGS_PER_DAY = 10_000;

type StoredValue = number | null;

/** `DayDocument.rows` is a JSON array of these, sorted by `offsetMs` from `dayStart`. */
type DayRow = [
  offsetMs: number,
  airTempC: StoredValue,
  airHumidityPct: StoredValue,
  soilMoisturePct: StoredValue,
  soilPh: StoredValue,
  soilEcMsCm: StoredValue,
  lightLux: StoredValue,
];

type MergeOutcome = 'inserted' | 'replaced' | 'unchanged' | 'overDailyLimit';

interface MergeResult {
  /** The document to write, or null when no row changed. */
  changedDocument: DayDocument | null;
  /** The outcome of each reading, at the reading's index. */
  outcomes: MergeOutcome[];
}

export function getDayStart(time: EpochMs): EpochMs {
  return Math.floor(time / DAY_MS) * DAY_MS;
}

/** `{deviceId}_{yyyy-MM-dd}` of the UTC day that contains `time`. */
export function getDayDocumentId(deviceId: string, time: EpochMs): string {
  return `${deviceId}_${new Date(time).toISOString().slice(0, 10)}`;
}

function encodeValue(value: StoredValue): StoredValue {
  return value === null ? null : roundToStoredPrecision(value);
}

function encodeRow(reading: Reading, dayStart: EpochMs): DayRow {
  if (!Number.isInteger(reading.ts) || getDayStart(reading.ts) !== dayStart) {
    throw new RangeError(`ts ${reading.ts} is not an integer in the day of dayStart ${dayStart}`);
  }
  return [
    reading.ts - dayStart,
    encodeValue(reading.airTempC),
    encodeValue(reading.airHumidityPct),
    encodeValue(reading.soilMoisturePct),
    encodeValue(reading.soilPh),
    encodeValue(reading.soilEcMsCm),
    encodeValue(reading.lightLux),
  ];
}

function parseRows(document: DayDocument): DayRow[] {
  assertFormatVersion(document);
  return JSON.parse(document.rows) as DayRow[];
}

/** Returns the readings in time order. */
export function decodeDayDocument(document: DayDocument): Reading[] {
  return parseRows(document).map((row) => ({
    ts: document.dayStart + row[0],
    airTempC: row[1],
    airHumidityPct: row[2],
    soilMoisturePct: row[3],
    soilPh: row[4],
    soilEcMsCm: row[5],
    lightLux: row[6],
  }));
}

/** Returns each reading's values of `metrics`, comma-separated and with null as empty text. */
export function decodeDayAsText(
  document: DayDocument,
  metrics: readonly MetricKey[],
): { ts: EpochMs; valueCells: string }[] {
  if (metrics.join() !== SENSOR_METRIC_KEYS.join()) {
    return decodeDayDocument(document).map((reading) => ({
      ts: reading.ts,
      valueCells: metrics.map((metric) => getMetricValue(reading, metric) ?? '').join(','),
    }));
  }

  // A stored row already holds this text, so no number needs to be parsed and formatted again.
  assertFormatVersion(document);
  const rowTexts = document.rows
    .slice('[['.length, -']]'.length)
    .replaceAll('null', '')
    .split('],[');
  return rowTexts.map((rowText) => {
    const commaIndex = rowText.indexOf(',');
    const offsetMs = Number(rowText.slice(0, commaIndex));
    return { ts: document.dayStart + offsetMs, valueCells: rowText.slice(commaIndex + 1) };
  });
}

function mergeRow(rowsByOffset: Map<number, DayRow>, row: DayRow): MergeOutcome {
  const storedRow = rowsByOffset.get(row[0]);
  if (storedRow?.every((value, index) => value === row[index])) return 'unchanged';
  if (!storedRow && rowsByOffset.size >= MAX_READINGS_PER_DAY) return 'overDailyLimit';
  rowsByOffset.set(row[0], row);
  return storedRow ? 'replaced' : 'inserted';
}

/** Merges `readings` of one UTC day, in any order. Of two readings with one `ts`, the later is kept. */
export function mergeReadings(
  { orgId, greenhouseId, deviceId, dayStart }: DeviceScope & { dayStart: EpochMs },
  storedDocument: DayDocument | null,
  readings: readonly Reading[],
): MergeResult {
  const storedRows = storedDocument ? parseRows(storedDocument) : [];
  const rowsByOffset = new Map(storedRows.map((row) => [row[0], row]));
  const outcomes = readings.map((reading) => mergeRow(rowsByOffset, encodeRow(reading, dayStart)));
  if (!outcomes.includes('inserted') && !outcomes.includes('replaced')) {
    return { changedDocument: null, outcomes };
  }

  const rows = [...rowsByOffset.values()].sort((first, second) => first[0] - second[0]);
  const changedDocument: DayDocument = {
    id: getDayDocumentId(deviceId, dayStart),
    orgId,
    greenhouseId,
    deviceId,
    dayStart,
    formatVersion: FORMAT_VERSION,
    rowCount: rows.length,
    rows: JSON.stringify(rows),
    needsAggregation: true,
  };
  return { changedDocument, outcomes };
}

/** Maps each `dayStart` to the readings of that UTC day, in their input order. */
export function groupReadingsByDay(readings: readonly Reading[]): Map<EpochMs, Reading[]> {
  return groupBy(readings, (reading) => getDayStart(reading.ts));
}

/** Encodes `readings` of any days as new day documents. */
export function createDayDocuments(
  scope: DeviceScope,
  readings: readonly Reading[],
): DayDocument[] {
  return [...groupReadingsByDay(readings)].flatMap(
    ([dayStart, dayReadings]) =>
      mergeReadings({ ...scope, dayStart }, null, dayReadings).changedDocument ?? [],
  );
}

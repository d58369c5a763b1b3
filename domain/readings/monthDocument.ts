import { groupBy } from '../groupBy';
import { DAY_MS, MINUTE_MS, type EpochMs } from '../time';
import { aggregateReadings } from './aggregation';
import { decodeDayDocument } from './dayDocument';
import { assertFormatVersion, FORMAT_VERSION } from './formatVersion';
import type { Aggregate, DayDocument, HourlyAggregate, MonthDocument } from './types';

type StoredAggregate = [count: number, sum: number, min: number, max: number] | null;

/**
 * `MonthDocument.rows` is a JSON array of these, in time order. `dayIndex` counts UTC days from
 * `monthStart`. `hourOffsetMin` counts from that day's start, and is negative for an hour that
 * began on the previous UTC day.
 */
type MonthRow = [
  dayIndex: number,
  hourOffsetMin: number,
  airTempC: StoredAggregate,
  airHumidityPct: StoredAggregate,
  soilMoisturePct: StoredAggregate,
  soilPh: StoredAggregate,
  soilEcMsCm: StoredAggregate,
  lightLux: StoredAggregate,
  vpdKpa: StoredAggregate,
];

export function getMonthStart(time: EpochMs): EpochMs {
  const date = new Date(time);
  return Date.UTC(date.getUTCFullYear(), date.getUTCMonth());
}

/** `{deviceId}_{yyyy-MM}` of the UTC month that contains `time`. */
export function getMonthDocumentId(deviceId: string, time: EpochMs): string {
  return `${deviceId}_${new Date(time).toISOString().slice(0, 7)}`;
}

function encodeAggregate(aggregate: Aggregate | null): StoredAggregate {
  return aggregate && [aggregate.count, aggregate.sum, aggregate.min, aggregate.max];
}

function decodeAggregate(stored: StoredAggregate): Aggregate | null {
  return stored && { count: stored[0], sum: stored[1], min: stored[2], max: stored[3] };
}

function encodeRow({ dayStart, hourStart, metrics }: HourlyAggregate): MonthRow {
  return [
    (dayStart - getMonthStart(dayStart)) / DAY_MS,
    (hourStart - dayStart) / MINUTE_MS,
    encodeAggregate(metrics.airTempC),
    encodeAggregate(metrics.airHumidityPct),
    encodeAggregate(metrics.soilMoisturePct),
    encodeAggregate(metrics.soilPh),
    encodeAggregate(metrics.soilEcMsCm),
    encodeAggregate(metrics.lightLux),
    encodeAggregate(metrics.vpdKpa),
  ];
}

function parseRows(document: MonthDocument): MonthRow[] {
  assertFormatVersion(document);
  return JSON.parse(document.rows) as MonthRow[];
}

/** Returns the hourly aggregates in time order. */
export function decodeMonthDocument(document: MonthDocument): HourlyAggregate[] {
  return parseRows(document).map((row) => {
    const dayStart = document.monthStart + row[0] * DAY_MS;
    return {
      dayStart,
      hourStart: dayStart + row[1] * MINUTE_MS,
      metrics: {
        airTempC: decodeAggregate(row[2]),
        airHumidityPct: decodeAggregate(row[3]),
        soilMoisturePct: decodeAggregate(row[4]),
        soilPh: decodeAggregate(row[5]),
        soilEcMsCm: decodeAggregate(row[6]),
        lightLux: decodeAggregate(row[7]),
        vpdKpa: decodeAggregate(row[8]),
      },
    };
  });
}

/**
 * Recomputes the rows of `dayDocuments`, which belong to one device and UTC month, and keeps the
 * rows of every other day. Rows are replaced and never added to, so a repeat changes nothing.
 */
export function mergeDaysIntoMonth(
  storedDocument: MonthDocument | null,
  dayDocuments: readonly [DayDocument, ...DayDocument[]],
  timezone: string,
): MonthDocument {
  const [{ orgId, greenhouseId, deviceId, dayStart }] = dayDocuments;
  const newRows = dayDocuments.flatMap((dayDocument) =>
    aggregateReadings(decodeDayDocument(dayDocument), timezone).map(encodeRow),
  );
  const replacedDayIndexes = new Set(newRows.map(([dayIndex]) => dayIndex));
  const rows = (storedDocument ? parseRows(storedDocument) : [])
    .filter(([dayIndex]) => !replacedDayIndexes.has(dayIndex))
    .concat(newRows)
    .sort((first, second) => first[0] - second[0] || first[1] - second[1]);

  return {
    id: getMonthDocumentId(deviceId, dayStart),
    orgId,
    greenhouseId,
    deviceId,
    monthStart: getMonthStart(dayStart),
    formatVersion: FORMAT_VERSION,
    rows: JSON.stringify(rows),
  };
}

/** Aggregates `dayDocuments` of any devices and months as new month documents. */
export function createMonthDocuments(
  dayDocuments: readonly DayDocument[],
  timezone: string,
): MonthDocument[] {
  const daysByMonth = groupBy(dayDocuments, (day) =>
    getMonthDocumentId(day.deviceId, day.dayStart),
  );
  return [...daysByMonth.values()].map((days) => mergeDaysIntoMonth(null, days, timezone));
}

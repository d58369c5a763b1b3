import type { EpochMs } from '../../time';
import { normaliseDeviceCode } from '../deviceCodes';
import { isFreshTimestamp } from '../deviceStatus';
import type { ClockWarning } from '../types';
import { isJsonObject } from './isJsonObject';
import { parseControllerStatus } from './parseControllerStatus';
import { findUnknownFields, parseRow, SHARED_FIELD_NAMES } from './parseRow';
import { getClockWarning, parseTimestamp } from './parseTimestamp';
import type { Fields, MessageContext, ParsedMessage, ParsedRow } from './types';
import { createWarning, type FieldWarning } from './warnings';

export const MAX_BATCH_READING_COUNT = 500;
const BATCH_FIELD_NAMES = [...SHARED_FIELD_NAMES, 'readings'];

interface BatchItem {
  /** Null when the item is skipped. */
  row: ParsedRow | null;
  clockWarning: ClockWarning | null;
  warnings: FieldWarning[];
}

function parseBatchItem(
  item: unknown,
  path: string,
  { device, timezone, now }: MessageContext,
): BatchItem {
  const skipItem = (field: string, value: unknown, problem: string): BatchItem => ({
    row: null,
    clockWarning: null,
    warnings: [createWarning(field, value, `${problem}; reading skipped`)],
  });
  if (!isJsonObject(item)) return skipItem(path, item, 'is not an object');

  const deviceId = item.deviceId ?? device.id;
  if (typeof deviceId !== 'string' || normaliseDeviceCode(deviceId) !== device.id) {
    return skipItem(`${path}.deviceId`, deviceId, `is not ${device.id}`);
  }

  const timestamp = parseTimestamp(item.ts, timezone, now);
  const clockWarning = getClockWarning(timestamp, now);
  if (timestamp.kind !== 'valid') {
    const problem = timestamp.kind === 'unset' ? 'is absent or before 2020' : timestamp.problem;
    return { ...skipItem(`${path}.ts`, item.ts ?? null, problem), clockWarning };
  }

  const { row, warnings } = parseRow(item, timestamp.ts, device);
  const prefixWarning = ({ field, message }: FieldWarning): FieldWarning => ({
    field: `${path}.${field}`,
    message: `${path}.${message}`,
  });
  return { row, clockWarning, warnings: warnings.map(prefixWarning) };
}

/** A bad item is skipped with a warning, so that it cannot block the rest of the device's buffer. */
export function parseBatch(
  fields: Fields,
  readings: unknown[],
  context: MessageContext,
): ParsedMessage {
  const items = readings.map((item, index) => parseBatchItem(item, `readings[${index}]`, context));
  const { status, warnings } = parseControllerStatus(fields);

  const rowsByTime = new Map<EpochMs, ParsedRow>();
  for (const { row } of items) {
    if (row === null) continue;
    // The batch's own status is sampled when it is sent, so it is newer than any row's.
    const { ssid, rssi, relayStates } = row.status;
    rowsByTime.set(row.reading.ts, {
      ...row,
      status: {
        ssid: status.ssid ?? ssid,
        rssi: status.rssi ?? rssi,
        relayStates: status.relayStates ?? relayStates,
      },
    });
  }
  const rows = [...rowsByTime.values()].sort(
    (first, second) => first.reading.ts - second.reading.ts,
  );
  const hasFreshRow = rows.some((row) => isFreshTimestamp(row.reading.ts, context.now));

  return {
    isBatch: true,
    rows,
    clockWarning: hasFreshRow ? null : (items.at(-1)?.clockWarning ?? null),
    timestampError: null,
    // Skipped readings come first, because a reply holds a limited number of warnings.
    warnings: [
      ...items.flatMap((item) => (item.row === null ? item.warnings : [])),
      ...warnings,
      ...findUnknownFields(fields, BATCH_FIELD_NAMES),
      ...items.flatMap((item) => (item.row === null ? [] : item.warnings)),
    ],
  };
}

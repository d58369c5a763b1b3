import { SENSOR_METRIC_KEYS, type SensorValues } from '../../metrics';
import { MINUTE_MS, type EpochMs } from '../../time';
import { isFreshTimestamp, OFFLINE_TIMEOUT_MS } from '../deviceStatus';
import { parseRow } from './parseRow';
import { getClockWarning, parseTimestamp, type ParsedTimestamp } from './parseTimestamp';
import type { Fields, MessageContext, ParsedMessage } from './types';
import { createWarning, type FieldWarning } from './warnings';

/** Shorter than the reading interval, because some unset clocks send the same `ts` every time. */
const UNSET_CLOCK_RETRY_WINDOW_MS = MINUTE_MS;

/** A retry gets the receipt time of the first delivery, so it is not stored twice. */
function getReceiptTime(
  clockTime: EpochMs | null,
  values: SensorValues,
  { device, now }: MessageContext,
): EpochMs {
  const { latestReading, unsetClockTime } = device;
  const isRetry =
    latestReading !== null &&
    clockTime !== null &&
    clockTime === unsetClockTime &&
    now - latestReading.ts < UNSET_CLOCK_RETRY_WINDOW_MS &&
    SENSOR_METRIC_KEYS.every((metric) => values[metric] === latestReading[metric]);
  return isRetry ? latestReading.ts : now;
}

/** An absent `ts` gets no warning, because a controller without a clock omits it on purpose. */
function listTimestampWarnings(
  value: unknown,
  timestamp: ParsedTimestamp,
  now: EpochMs,
): FieldWarning[] {
  if (timestamp.kind === 'unset' && timestamp.clockTime !== null) {
    return [createWarning('ts', value, 'is before 2020; stored at the receipt time')];
  }
  if (timestamp.kind === 'valid' && !isFreshTimestamp(timestamp.ts, now)) {
    const problem = `is more than ${OFFLINE_TIMEOUT_MS / MINUTE_MS} minutes old`;
    return [createWarning('ts', value, `${problem}; stored, but ignored by alerts and rules`)];
  }
  return [];
}

export function parseSingleReading(fields: Fields, context: MessageContext): ParsedMessage {
  const { device, timezone, now } = context;
  const timestamp = parseTimestamp(fields.ts, timezone, now);
  const clockWarning = getClockWarning(timestamp, now);
  if (timestamp.kind === 'rejected') {
    const timestampError = createWarning('ts', fields.ts, timestamp.problem).message;
    return { isBatch: false, rows: [], clockWarning, timestampError, warnings: [] };
  }

  const { row, warnings } = parseRow(
    fields,
    timestamp.kind === 'valid' ? timestamp.ts : now,
    device,
  );
  if (timestamp.kind === 'unset') {
    row.reading.ts = getReceiptTime(timestamp.clockTime, row.reading, context);
    row.unsetClockTime = timestamp.clockTime;
  }
  warnings.unshift(...listTimestampWarnings(fields.ts, timestamp, now));
  return { isBatch: false, rows: [row], clockWarning, timestampError: null, warnings };
}

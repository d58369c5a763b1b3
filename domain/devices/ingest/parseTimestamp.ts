import { DateTime } from 'luxon';

import { RAW_RETENTION_MS } from '../../readings/retention';
import { DAY_MS, MINUTE_MS, SECOND_MS, type EpochMs } from '../../time';
import { isFreshTimestamp } from '../deviceStatus';
import type { ClockWarning } from '../types';
import { parseNumber } from './parseNumber';

export const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
const EARLIEST_SET_CLOCK_TIME = Date.UTC(2020, 0, 1);
/** The year 2100 in seconds, and February 1970 in milliseconds. */
const MAX_EPOCH_SECONDS = Date.UTC(2100, 0, 1) / SECOND_MS;
/** Luxon would complete a lone date or time, which would give the reading a wrong `ts`. */
const DATE_AND_TIME_PATTERN = /^\d{4}-?\d{2}-?\d{2}T\d/i;

export type ParsedTimestamp =
  | { kind: 'valid'; ts: EpochMs }
  /** `clockTime` is null when the message has no `ts`. */
  | { kind: 'unset'; clockTime: EpochMs | null }
  | { kind: 'rejected'; problem: string; clockWarning: ClockWarning | null };

function convertToEpochMs(value: unknown, timezone: string): EpochMs | null {
  const number = parseNumber(value);
  if (number !== null) {
    return Math.round(Math.abs(number) < MAX_EPOCH_SECONDS ? number * SECOND_MS : number);
  }
  if (typeof value !== 'string') return null;

  // Python and SQL put a space between the date and the time.
  const text = value.trim().replace(' ', 'T');
  if (!DATE_AND_TIME_PATTERN.test(text)) return null;
  const dateTime = DateTime.fromISO(text, { zone: timezone });
  return dateTime.isValid ? dateTime.toMillis() : null;
}

/** `timezone` applies to an ISO 8601 value without an offset. */
export function parseTimestamp(value: unknown, timezone: string, now: EpochMs): ParsedTimestamp {
  if (value === undefined || value === null || value === '') {
    return { kind: 'unset', clockTime: null };
  }

  const ts = convertToEpochMs(value, timezone);
  const serverTime = new Date(now).toISOString();
  if (ts === null) {
    const problem = 'is not an ISO 8601 date and time, epoch seconds or epoch milliseconds';
    return { kind: 'rejected', problem, clockWarning: null };
  }
  if (ts < EARLIEST_SET_CLOCK_TIME) return { kind: 'unset', clockTime: ts };
  if (ts > now + MAX_CLOCK_SKEW_MS) {
    const problem = `is more than ${MAX_CLOCK_SKEW_MS / MINUTE_MS} minutes after server time ${serverTime}`;
    return { kind: 'rejected', problem, clockWarning: 'ahead' };
  }
  if (ts < now - RAW_RETENTION_MS) {
    const problem = `is more than ${RAW_RETENTION_MS / DAY_MS} days before server time ${serverTime}`;
    return { kind: 'rejected', problem, clockWarning: 'behind' };
  }
  return { kind: 'valid', ts };
}

export function getClockWarning(timestamp: ParsedTimestamp, now: EpochMs): ClockWarning | null {
  if (timestamp.kind === 'rejected') return timestamp.clockWarning;
  if (timestamp.kind === 'unset') return 'unset';
  return isFreshTimestamp(timestamp.ts, now) ? null : 'behind';
}

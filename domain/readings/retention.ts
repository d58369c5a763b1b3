import { DAY_MS, type EpochMs } from '../time';
import { getDayStart } from './dayDocument';

/** Raw readings are kept at least this long, and ingest rejects an older `ts`. */
export const RAW_RETENTION_MS = 365 * DAY_MS;

/**
 * Day documents before this `dayStart` are deleted. It is one day before the oldest day that ingest
 * accepts: a request in flight could otherwise recreate a deleted day with a single reading, whose
 * aggregates would replace those of the whole day.
 */
export function getOldestRetainedDayStart(now: EpochMs): EpochMs {
  return getDayStart(now - RAW_RETENTION_MS) - DAY_MS;
}

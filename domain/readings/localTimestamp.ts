import { FixedOffsetZone } from 'luxon';

import { MINUTE_MS, SECOND_MS, type EpochMs } from '../time';
import { createOffsetLookup } from './zoneOffset';

/**
 * Returns a function that formats a time as local ISO 8601 with its offset, such as
 * `2027-01-11T12:00:00+07:00`, with milliseconds only if they are not 0. The result equals that of
 * Luxon's `toISO`, without a time zone lookup for each call.
 */
export function createTimestampFormatter(timezone: string): (time: EpochMs) => string {
  const getOffsetMs = createOffsetLookup(timezone);
  let offset = { durationMs: 0, text: '+00:00' };

  return (time) => {
    const durationMs = getOffsetMs(time);
    if (durationMs !== offset.durationMs) {
      const text = FixedOffsetZone.instance(durationMs / MINUTE_MS).formatOffset(time, 'short');
      offset = { durationMs, text };
    }
    const omittedSuffix = time % SECOND_MS === 0 ? '.000Z' : 'Z';
    return new Date(time + durationMs).toISOString().slice(0, -omittedSuffix.length) + offset.text;
  };
}

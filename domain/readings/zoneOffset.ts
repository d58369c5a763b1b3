import { IANAZone } from 'luxon';

import { DAY_MS, MINUTE_MS, type EpochMs } from '../time';
import { getDayStart } from './dayDocument';

/**
 * Returns a function that gives the UTC offset of `timezone` at a time, in milliseconds. A lookup
 * through Intl costs more than all other work on a reading, so for times in order it is made twice
 * per UTC day, and per reading only on a day in which the offset changes.
 */
export function createOffsetLookup(timezone: string): (time: EpochMs) => number {
  const zone = IANAZone.create(timezone);
  if (!zone.isValid) throw new RangeError(`timezone ${timezone} is not an IANA time zone`);
  let cachedDay: { dayStart: EpochMs; offsetMin: number; isConstant: boolean } | undefined;

  return (time) => {
    const dayStart = getDayStart(time);
    if (cachedDay?.dayStart !== dayStart) {
      const offsetMin = zone.offset(dayStart);
      cachedDay = { dayStart, offsetMin, isConstant: offsetMin === zone.offset(dayStart + DAY_MS) };
    }
    return (cachedDay.isConstant ? cachedDay.offsetMin : zone.offset(time)) * MINUTE_MS;
  };
}

import { READING_INTERVAL_MS } from '../devices/deviceStatus';
import type { Device } from '../devices/types';
import type { OfflineCause } from './types';

/** An unset clock does not count: its readings take their receipt time and are evaluated. */
export function hasWrongClock({ clockWarning }: Device): boolean {
  return clockWarning === 'behind' || clockWarning === 'ahead';
}

export function getOfflineCause(device: Device): OfflineCause {
  const lastReadingAt = device.lastSeenAt ?? device.createdAt;
  // A fresh reading postpones `offlineAt`, so one received just before it had an old `ts`.
  const isSendingOldReadings =
    device.offlineAt !== null && lastReadingAt >= device.offlineAt - READING_INTERVAL_MS;
  return {
    kind: 'offline',
    bound: 'offline',
    metric: null,
    value: null,
    lastReadingAt,
    isClockWrong: hasWrongClock(device) || isSendingOldReadings,
  };
}

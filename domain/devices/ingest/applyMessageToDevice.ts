import type { EpochMs } from '../../time';
import { isFreshTimestamp, OFFLINE_TIMEOUT_MS, READING_INTERVAL_MS } from '../deviceStatus';
import type { ClockWarning, Device } from '../types';
import { findPastFaults, trackMetricFaults, type StartedFault } from './trackMetricFaults';
import type { ParsedMessage, ParsedRow } from './types';

export interface DeviceUpdate {
  device: Device;
  /** The reading that drives alerts and rules, if the message has one. */
  freshRow: ParsedRow | null;
  startedFaults: StartedFault[];
}

/**
 * If `latestReading.ts` is in the future, an earlier `ts` that is nearer to `now` also counts as
 * newest. Otherwise the readings that follow a clock correction would not be evaluated.
 */
function isNewestTimestamp(ts: EpochMs, { latestReading }: Device, now: EpochMs): boolean {
  return (
    latestReading === null || ts >= latestReading.ts || Math.abs(ts - now) < latestReading.ts - now
  );
}

/** A batch of old readings shows a wrong clock only if the next fresh reading is overdue. */
function selectClockWarning(
  device: Device,
  message: ParsedMessage,
  now: EpochMs,
): ClockWarning | null {
  if (message.clockWarning === null) return message.rows.length > 0 ? null : device.clockWarning;

  const isFreshReadingOverdue =
    device.offlineAt === null || now > device.offlineAt - OFFLINE_TIMEOUT_MS + READING_INTERVAL_MS;
  return !message.isBatch || isFreshReadingOverdue ? message.clockWarning : device.clockWarning;
}

/** `storedRows` are the rows of `message` that were inserted or replaced, in time order. */
export function applyMessageToDevice(
  previousDevice: Device,
  message: ParsedMessage,
  storedRows: ParsedRow[],
  now: EpochMs,
): DeviceUpdate {
  const isRepeat = message.rows.length > 0 && storedRows.length === 0;
  if (isRepeat) return { device: previousDevice, freshRow: null, startedFaults: [] };

  const device: Device = {
    ...previousDevice,
    clockWarning: selectClockWarning(previousDevice, message, now),
    lastSeenAt: storedRows.length > 0 ? now : previousDevice.lastSeenAt,
  };
  const newRows = storedRows.filter((row) => isNewestTimestamp(row.reading.ts, device, now));
  const newestRow = newRows.at(-1);
  if (newestRow === undefined) {
    return { device, freshRow: null, startedFaults: findPastFaults(device, storedRows) };
  }

  const { startedFaults, ...faultFields } = trackMetricFaults(device, newRows);
  const isFresh = isFreshTimestamp(newestRow.reading.ts, now);
  // An old first reading also starts the timeout, so that a wrong clock ends in an offline alert.
  const isOnline = isFresh || device.status === 'pending';
  return {
    device: {
      ...device,
      ...faultFields,
      status: isOnline ? 'online' : device.status,
      offlineAt: isOnline ? now + OFFLINE_TIMEOUT_MS : device.offlineAt,
      latestReading: newestRow.reading,
      unsetClockTime: newestRow.unsetClockTime,
      ssid: newestRow.status.ssid ?? device.ssid,
      rssi: newestRow.status.rssi ?? device.rssi,
    },
    freshRow: isFresh ? newestRow : null,
    startedFaults,
  };
}

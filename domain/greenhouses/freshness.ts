import { hasFreshReading } from '../devices/deviceStatus';
import { listActiveDevices } from '../devices/metricSources';
import type { Device } from '../devices/types';
import type { EpochMs } from '../time';

export type GreenhouseFreshness =
  | { status: 'noDevices' | 'noReadings' }
  /** `stale` is the grey "No data" card. `ageMs` is the age of the newest reading. */
  | { status: 'fresh' | 'stale'; ageMs: number };

/** `devices` are those of one greenhouse. One device with a fresh reading makes it fresh. */
export function getGreenhouseFreshness(
  devices: readonly Device[],
  now: EpochMs,
): GreenhouseFreshness {
  const activeDevices = listActiveDevices(devices);
  if (activeDevices.length === 0) return { status: 'noDevices' };

  const readingTimes = activeDevices.flatMap((device) => device.latestReading?.ts ?? []);
  if (readingTimes.length === 0) return { status: 'noReadings' };

  return {
    status: activeDevices.some((device) => hasFreshReading(device, now)) ? 'fresh' : 'stale',
    ageMs: Math.max(0, now - Math.max(...readingTimes)),
  };
}

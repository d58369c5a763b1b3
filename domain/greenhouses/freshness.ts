import { hasFreshReading } from '../devices/deviceStatus';
import { listActiveDevices } from '../devices/metricSources';
import type { Device } from '../devices/types';
import type { EpochMs } from '../time';

export type SetupStatus = 'noDevices' | 'noReadings';

/** What the greenhouse lacks before it can show values. Null once it has a reading. */
export function getSetupStatus(devices: readonly Device[]): SetupStatus | null {
  const activeDevices = listActiveDevices(devices);
  if (activeDevices.length === 0) return 'noDevices';
  return activeDevices.every((device) => device.latestReading === null) ? 'noReadings' : null;
}

type GreenhouseFreshness =
  | { status: SetupStatus }
  /** `stale` is the grey "No data" card. `ageMs` is the age of the newest reading. */
  | { status: 'fresh' | 'stale'; ageMs: number };

/** `devices` are those of one greenhouse. One device with a fresh reading makes it fresh. */
export function getGreenhouseFreshness(
  devices: readonly Device[],
  now: EpochMs,
): GreenhouseFreshness {
  const setupStatus = getSetupStatus(devices);
  if (setupStatus !== null) return { status: setupStatus };

  const activeDevices = listActiveDevices(devices);
  const readingTimes = activeDevices.flatMap((device) => device.latestReading?.ts ?? []);

  return {
    status: activeDevices.some((device) => hasFreshReading(device, now)) ? 'fresh' : 'stale',
    ageMs: Math.max(0, now - Math.max(...readingTimes)),
  };
}

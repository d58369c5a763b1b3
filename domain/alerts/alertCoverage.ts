import type { Device } from '../devices/types';
import type { Greenhouse } from '../greenhouses/types';
import { canOpenAlert } from './thresholdSettings';
import type { Threshold } from './types';

/** The greenhouses that have received a reading and have no threshold that can open an alert. */
export function listGreenhousesWithoutLimitAlerts(
  greenhouses: Greenhouse[],
  devices: Device[],
  thresholds: Threshold[],
): Greenhouse[] {
  return greenhouses.filter(
    ({ id }) =>
      devices.some((device) => device.greenhouseId === id && device.latestReading !== null) &&
      !thresholds.some((threshold) => threshold.greenhouseId === id && canOpenAlert(threshold)),
  );
}

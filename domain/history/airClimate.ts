import { calculateDewPointC } from '../agronomy';
import { getMetricTileState } from '../devices/metricSources';
import type { Device } from '../devices/types';
import type { EpochMs } from '../time';

export interface AirClimate {
  vpdKpa: number;
  dewPointC: number | null;
  ts: EpochMs;
  isStale: boolean;
}

/** Both values come from one reading. Null when it lacks the temperature or the humidity. */
export function getAirClimate(devices: readonly Device[], now: EpochMs): AirClimate | null {
  const tile = getMetricTileState(devices, 'vpdKpa', now);
  if (tile.kind !== 'value') return null;

  const { airTempC = null, airHumidityPct = null } = tile.device.latestReading ?? {};
  if (airTempC === null || airHumidityPct === null) return null;
  return {
    vpdKpa: tile.value,
    dewPointC: calculateDewPointC(airTempC, airHumidityPct),
    ts: tile.ts,
    isStale: tile.isStale,
  };
}

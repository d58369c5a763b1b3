import { createNoise2D } from 'simplex-noise';

import { DAY_MS, HOUR_MS, MINUTE_MS, type EpochMs } from '@/domain/time';

interface Weather {
  airTempC: number;
  dewPointC: number;
  sunlightLux: number;
}

export const CLEAR_NOON_LUX = 105_000;
/** Bangkok's offset, which has no daylight-saving time. */
const UTC_OFFSET_MS = 7 * HOUR_MS;
const SUNRISE_HOUR = 6.2;
const DAYLIGHT_HOURS = 12;
const WARMEST_HOUR = 15;

// A constant in place of the random source makes every run produce the same noise.
const getSimplexNoise = createNoise2D(() => 0.618);

/** A smooth pseudo-random value from -1 to 1. Each `periodMs` gives an independent series. */
export function getNoise(time: EpochMs, periodMs: number): number {
  return getSimplexNoise(time / periodMs, Math.log(periodMs));
}

function getLocalHour(time: EpochMs): number {
  return ((time + UTC_OFFSET_MS) % DAY_MS) / HOUR_MS;
}

/** From 0 (clear) to 1 (overcast): spells of several days, with passing clouds on top. */
function getCloudCover(time: EpochMs): number {
  const cloudCover =
    0.33 +
    0.33 * getNoise(time, 4 * DAY_MS) +
    0.15 * getNoise(time, 9 * HOUR_MS) +
    0.07 * getNoise(time, 70 * MINUTE_MS);
  return Math.min(1, Math.max(0, cloudCover));
}

/** Outdoor weather in central Thailand, as a continuous function of `time`. */
export function getWeather(time: EpochMs): Weather {
  const localHour = getLocalHour(time);
  const cloudCover = getCloudCover(time);
  const sunHeight = Math.max(0, Math.sin((Math.PI * (localHour - SUNRISE_HOUR)) / DAYLIGHT_HOURS));
  const dailyCycle = Math.cos((2 * Math.PI * (localHour - WARMEST_HOUR)) / 24);
  const meanTempC = 26 + 1.3 * getNoise(time, 45 * DAY_MS) + getNoise(time, 6 * DAY_MS);
  return {
    airTempC: meanTempC + (4.6 - 2 * cloudCover) * dailyCycle,
    dewPointC: meanTempC - 7.5 + 2 * cloudCover + 0.6 * getNoise(time, 14 * HOUR_MS),
    sunlightLux: CLEAR_NOON_LUX * sunHeight ** 1.3 * (1 - 0.75 * cloudCover),
  };
}

/** Vapour pressure deficit by the Tetens equation. */
export function calculateVpdKpa(airTempC: number, airHumidityPct: number): number {
  const saturationPressureKpa = 0.6108 * Math.exp((17.27 * airTempC) / (airTempC + 237.3));
  return saturationPressureKpa * (1 - airHumidityPct / 100);
}

/** Dew point by the Magnus formula. Null at 0% humidity, where it is undefined. */
export function calculateDewPointC(airTempC: number, airHumidityPct: number): number | null {
  if (airHumidityPct <= 0) return null;
  const gamma = Math.log(airHumidityPct / 100) + (17.62 * airTempC) / (243.12 + airTempC);
  return (243.12 * gamma) / (17.62 - gamma);
}

/** µmol/m²/s per lux in sunlight. Under LEDs it is 0.014 to 0.020, so results are estimates. */
const SUNLIGHT_PPFD_PER_LUX = 0.0185;

/** The photosynthetic light received at `lightLux` for `durationSeconds`. */
export function calculateLightIntegralMolM2(lightLux: number, durationSeconds: number): number {
  return (lightLux * SUNLIGHT_PPFD_PER_LUX * durationSeconds) / 1e6;
}

/** Vapour pressure deficit by the Tetens equation. */
export function calculateVpdKpa(airTempC: number, airHumidityPct: number): number {
  const saturationPressureKpa = 0.6108 * Math.exp((17.27 * airTempC) / (airTempC + 237.3));
  return saturationPressureKpa * (1 - airHumidityPct / 100);
}

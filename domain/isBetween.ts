/** Includes both ends. False for NaN. */
export function isBetween(value: number, { min, max }: { min: number; max: number }): boolean {
  return value >= min && value <= max;
}

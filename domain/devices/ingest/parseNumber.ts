/** `Number()` alone would also accept `""`, `"0x1A"` and `"Infinity"`. */
const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

/** Returns the value of a finite JSON number or numeric string, and null for anything else. */
export function parseNumber(value: unknown): number | null {
  const isNumericString = typeof value === 'string' && DECIMAL_PATTERN.test(value.trim());
  const number = isNumericString ? Number(value) : value;
  return typeof number === 'number' && Number.isFinite(number) ? number : null;
}

import { METRICS, STORED_DECIMALS, type MetricKey } from '@/domain/metrics';

export const MISSING_VALUE = '—';

const MINUS_SIGN = '−';
const NO_BREAK_SPACE = '\u00A0';

/** Constructing an Intl.NumberFormat is slow on Hermes, so each precision is built once. */
const numberFormats = new Map<number | undefined, Intl.NumberFormat>();

function getNumberFormat(decimals: number | undefined): Intl.NumberFormat {
  const numberFormat =
    numberFormats.get(decimals) ??
    new Intl.NumberFormat('en-US', {
      minimumFractionDigits: decimals ?? 0,
      maximumFractionDigits: decimals ?? STORED_DECIMALS,
    });
  numberFormats.set(decimals, numberFormat);
  return numberFormat;
}

/** Without `decimals`, shows up to three and no trailing zeros. The same in both languages. */
export function formatNumber(value: number, decimals?: number): string {
  const magnitude = getNumberFormat(decimals).format(Math.abs(value));
  const isNegative = value < 0 && /[1-9]/.test(magnitude);
  return isNegative ? MINUS_SIGN + magnitude : magnitude;
}

/** Joins with a no-break space, so that the two never wrap apart. */
export function appendUnit(formattedValue: string, unit: string): string {
  if (unit === '' || formattedValue === MISSING_VALUE) return formattedValue;
  return formattedValue + NO_BREAK_SPACE + unit;
}

/** A measured value, with the metric's fixed number of decimals. */
export function formatMetricValue(metric: MetricKey, value: number | null): string {
  return value === null ? MISSING_VALUE : formatNumber(value, METRICS[metric].displayDecimals);
}

export function formatMetricValueWithUnit(metric: MetricKey, value: number | null): string {
  return appendUnit(formatMetricValue(metric, value), METRICS[metric].unit);
}

/** A value that a user set, with the decimals that it has. */
export function formatLimitWithUnit(metric: MetricKey, limit: number): string {
  return appendUnit(formatNumber(limit), METRICS[metric].unit);
}

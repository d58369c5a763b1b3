import { METRICS, roundToStoredPrecision, STORED_DECIMALS, type MetricKey } from '../metrics';
import { getViolatedLimit, type BoundLimit } from './limits';
import type { Limits } from './types';

export type MetricStatus =
  | { level: 'neutral' }
  | { level: 'green' }
  | ({ level: 'amber' } & BoundLimit)
  | ({ level: 'red' } & BoundLimit);

const AMBER_FRACTION_OF_SPAN = 0.1;
const AMBER_FRACTION_OF_SINGLE_LIMIT = 0.05;

function isNearLimit(value: number, limit: number, { min, max }: Limits): boolean {
  const margin =
    min !== null && max !== null
      ? (max - min) * AMBER_FRACTION_OF_SPAN
      : Math.abs(limit) * AMBER_FRACTION_OF_SINGLE_LIMIT;
  return roundToStoredPrecision(Math.abs(value - limit)) <= roundToStoredPrecision(margin);
}

export function getMetricStatus(
  metric: MetricKey,
  value: number | null,
  limits: Limits,
): MetricStatus {
  const { min, max } = limits;
  if (value === null || (min === null && max === null)) return { level: 'neutral' };

  const violatedLimit = getViolatedLimit(value, limits);
  if (violatedLimit !== null) return { level: 'red', ...violatedLimit };

  // A limit at the edge of the valid range, such as 0 lux, cannot be crossed and has no amber.
  if (min !== null && min > METRICS[metric].min && isNearLimit(value, min, limits)) {
    return { level: 'amber', bound: 'low', limit: min };
  }
  if (max !== null && max < METRICS[metric].max && isNearLimit(value, max, limits)) {
    return { level: 'amber', bound: 'high', limit: max };
  }
  return { level: 'green' };
}

/** Adds decimals to the metric's usual count until `value` cannot be rounded to `limit`. */
export function getViolationDecimals(metric: MetricKey, value: number, limit: number): number {
  const distance = roundToStoredPrecision(Math.abs(value - limit));
  for (let decimals = METRICS[metric].displayDecimals; decimals < STORED_DECIMALS; decimals++) {
    const maxRoundingError = 0.5 / 10 ** decimals;
    if (distance > maxRoundingError) return decimals;
  }
  return STORED_DECIMALS;
}

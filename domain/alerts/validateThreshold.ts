import type { DayHours } from '../greenhouses/types';
import { isBetween } from '../isBetween';
import { METRICS, roundToStoredPrecision, type MetricKey } from '../metrics';
import { TIME_OF_DAY_PATTERN } from '../time';
import { NO_LIMITS } from './limits';
import type { Limits, ThresholdSettings } from './types';

export const MAX_DELAY_MIN = 720;

export type ThresholdField = 'min' | 'max' | 'nightMin' | 'nightMax' | 'delayMin';
type ThresholdError = 'outOfRange' | 'minNotBelowMax' | 'delayInvalid';
type ThresholdErrors = Partial<Record<ThresholdField, ThresholdError>>;
type DayHoursError = 'timeInvalid' | 'timesEqual';

export function roundLimits({ min, max }: Limits): Limits {
  return {
    min: min === null ? null : roundToStoredPrecision(min),
    max: max === null ? null : roundToStoredPrecision(max),
  };
}

function isValidLimit(metric: MetricKey, limit: number | null): boolean {
  return limit === null || isBetween(limit, METRICS[metric]);
}

function isValidDelay(delayMin: number | null): boolean {
  return (
    delayMin === null ||
    (Number.isInteger(delayMin) && isBetween(delayMin, { min: 0, max: MAX_DELAY_MIN }))
  );
}

function validateLimits(
  metric: MetricKey,
  limits: Limits,
  minField: ThresholdField,
  maxField: ThresholdField,
): ThresholdErrors {
  const { min, max } = roundLimits(limits);
  const errors: ThresholdErrors = {};
  if (!isValidLimit(metric, min)) errors[minField] = 'outOfRange';
  if (!isValidLimit(metric, max)) errors[maxField] = 'outOfRange';
  if (Object.keys(errors).length > 0) return errors;

  return min !== null && max !== null && min >= max ? { [minField]: 'minNotBelowMax' } : {};
}

/** Returns an empty object for a valid threshold. */
export function validateThreshold(threshold: ThresholdSettings): ThresholdErrors {
  const { metric, nightLimits, delayMin } = threshold;
  const errors = {
    ...validateLimits(metric, threshold, 'min', 'max'),
    ...validateLimits(metric, nightLimits ?? NO_LIMITS, 'nightMin', 'nightMax'),
  };
  if (!isValidDelay(delayMin)) errors.delayMin = 'delayInvalid';
  return errors;
}

/** Day hours may span midnight, as under grow lights that run on the night tariff. */
export function validateDayHours({ from, to }: DayHours): DayHoursError | null {
  if (!TIME_OF_DAY_PATTERN.test(from) || !TIME_OF_DAY_PATTERN.test(to)) return 'timeInvalid';
  return from === to ? 'timesEqual' : null;
}

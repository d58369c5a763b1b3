import type { FieldError } from '@/components/form/fieldError';
import { validateThreshold, type ThresholdField } from '@/domain/alerts/validateThreshold';
import type { MetricKey } from '@/domain/metrics';
import { validateNumberInput } from '@/domain/numberInput';

import { getInputRules, parseThreshold, type MetricFormValues } from './formValues';

/** Both fields of a pair report a wrong order, so that it shows beside the one that was edited. */
const ORDER_ERRORS = {
  min: { minField: 'min', key: 'thresholds.errors.minNotBelowMax' },
  max: { minField: 'min', key: 'thresholds.errors.maxNotAboveMin' },
  nightMin: { minField: 'nightMin', key: 'thresholds.errors.minNotBelowMax' },
  nightMax: { minField: 'nightMin', key: 'thresholds.errors.maxNotAboveMin' },
} as const;

export function validateField(
  metric: MetricKey,
  field: ThresholdField,
  values: MetricFormValues,
): FieldError | null {
  const inputError = validateNumberInput(values[field], getInputRules(metric, field));
  if (inputError !== null || field === 'delayMin') return inputError;

  const { minField, key } = ORDER_ERRORS[field];
  const errors = validateThreshold(parseThreshold(metric, values));
  return errors[minField] === 'minNotBelowMax' ? { key } : null;
}

/** In display order. */
export function listInvalidFields(metric: MetricKey, values: MetricFormValues): ThresholdField[] {
  const fields: ThresholdField[] = values.hasNightLimits
    ? ['min', 'max', 'nightMin', 'nightMax', 'delayMin']
    : ['min', 'max', 'delayMin'];
  return fields.filter((field) => validateField(metric, field, values) !== null);
}

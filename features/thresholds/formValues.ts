import isDeepEqual from 'fast-deep-equal';

import { areThresholdsEqual, getThresholdSettings } from '@/domain/alerts/thresholdSettings';
import type { ThresholdSettings } from '@/domain/alerts/types';
import { MAX_DELAY_MIN, type ThresholdField } from '@/domain/alerts/validateThreshold';
import type { DayHours } from '@/domain/greenhouses/types';
import { METRIC_KEYS, type MetricKey } from '@/domain/metrics';
import {
  formatNumberInput,
  getMetricInputRules,
  getNumberInputValue,
  type NumberInputRules,
} from '@/domain/numberInput';

/** One metric's part of the form. The numbers are the text that the user typed. */
export interface MetricFormValues extends Record<ThresholdField, string> {
  enabled: boolean;
  hasNightLimits: boolean;
}

export interface ThresholdFormValues extends Record<MetricKey, MetricFormValues> {
  dayHours: DayHours;
}

interface ThresholdChanges {
  thresholds: ThresholdSettings[];
  dayHours?: DayHours;
}

export function getInputRules(metric: MetricKey, field: ThresholdField): NumberInputRules {
  if (field === 'delayMin') return { min: 0, max: MAX_DELAY_MIN, integer: true, optional: true };
  return { ...getMetricInputRules(metric), optional: true };
}

export function mapMetrics<Value>(
  getValue: (metric: MetricKey) => Value,
): Record<MetricKey, Value> {
  const entries = METRIC_KEYS.map((metric) => [metric, getValue(metric)]);
  return Object.fromEntries(entries);
}

export function formatThreshold(threshold: ThresholdSettings): MetricFormValues {
  const { metric, min, max, enabled, nightLimits, delayMin } = threshold;
  const formatField = (field: ThresholdField, value: number | null = null): string =>
    formatNumberInput(value, getInputRules(metric, field));
  return {
    enabled,
    min: formatField('min', min),
    max: formatField('max', max),
    hasNightLimits: nightLimits !== null,
    nightMin: formatField('nightMin', nightLimits?.min),
    nightMax: formatField('nightMax', nightLimits?.max),
    delayMin: formatField('delayMin', delayMin),
  };
}

/** An invalid field becomes null, so validate before saving the result. */
export function parseThreshold(metric: MetricKey, values: MetricFormValues): ThresholdSettings {
  const parseField = (field: ThresholdField): number | null =>
    getNumberInputValue(values[field], getInputRules(metric, field));
  return {
    metric,
    enabled: values.enabled,
    min: parseField('min'),
    max: parseField('max'),
    nightLimits: values.hasNightLimits
      ? { min: parseField('nightMin'), max: parseField('nightMax') }
      : null,
    delayMin: parseField('delayMin'),
  };
}

export function createFormValues(
  thresholds: ThresholdSettings[],
  dayHours: DayHours,
): ThresholdFormValues {
  return {
    ...mapMetrics((metric) => formatThreshold(getThresholdSettings(thresholds, metric))),
    dayHours,
  };
}

export function getChanges(
  values: ThresholdFormValues,
  storedValues: ThresholdFormValues,
): ThresholdChanges {
  const thresholds = METRIC_KEYS.flatMap((metric) => {
    const threshold = parseThreshold(metric, values[metric]);
    const storedThreshold = parseThreshold(metric, storedValues[metric]);
    return areThresholdsEqual(threshold, storedThreshold) ? [] : [threshold];
  });
  const { dayHours } = values;
  return isDeepEqual(dayHours, storedValues.dayHours) ? { thresholds } : { thresholds, dayHours };
}

function mergeFields<Fields extends object>(edited: Fields, base: Fields, latest: Fields): Fields {
  const merged = { ...edited };
  for (const name in edited) {
    if (edited[name] === base[name]) merged[name] = latest[name];
  }
  return merged;
}

/** A three-way merge: a field that still has its `base` value takes the `latest` stored one. */
export function mergeFormValues(
  edited: ThresholdFormValues,
  base: ThresholdFormValues,
  latest: ThresholdFormValues,
): ThresholdFormValues {
  return {
    ...mapMetrics((metric) => mergeFields(edited[metric], base[metric], latest[metric])),
    dayHours: mergeFields(edited.dayHours, base.dayHours, latest.dayHours),
  };
}

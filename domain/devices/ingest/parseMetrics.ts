import { isBetween } from '../../isBetween';
import {
  METRICS,
  SENSOR_METRIC_KEYS,
  type SensorMetricKey,
  type SensorValues,
} from '../../metrics';
import { applyCalibration, IDENTITY_CALIBRATION } from '../calibration';
import type { Calibration, Device, MetricFault } from '../types';
import { parseNumber } from './parseNumber';
import { createWarning, type FieldWarning } from './warnings';

/** 0.05 to 20 mS/cm. A smaller excess over the valid range is more likely a faulty probe. */
const MICROSIEMENS_RANGE = { min: 50, max: 20_000 };

export type ValueFault = Pick<MetricFault, 'reason' | 'receivedValue'>;

export interface ParsedMetrics {
  values: SensorValues;
  /** Has an entry for each null in `values`. */
  faults: Partial<Record<SensorMetricKey, ValueFault>>;
  warnings: FieldWarning[];
}

function parseMetric(
  metric: SensorMetricKey,
  field: unknown,
  calibration: Calibration,
): number | ValueFault {
  if (field === undefined || field === null) return { reason: 'missing', receivedValue: null };

  const receivedValue = parseNumber(field);
  if (receivedValue === null) return { reason: 'notANumber', receivedValue };

  const value = applyCalibration(receivedValue, calibration);
  if (isBetween(value, METRICS[metric])) return value;

  const isMicrosiemens = metric === 'soilEcMsCm' && isBetween(value, MICROSIEMENS_RANGE);
  return { reason: isMicrosiemens ? 'looksLikeMicrosiemens' : 'outOfRange', receivedValue };
}

function describeFault(
  metric: SensorMetricKey,
  { reason }: ValueFault,
  isCalibrated: boolean,
): string {
  if (reason === 'notANumber') return 'is not a number';

  const { min, max } = METRICS[metric];
  const problem = `is outside ${min} to ${max}${isCalibrated ? ' after calibration' : ''}`;
  return reason === 'looksLikeMicrosiemens'
    ? `${problem} and looks like µS/cm, not mS/cm`
    : problem;
}

/** Calibrates each metric, then validates its range. A bad metric is null and the others are kept. */
export function parseMetrics(
  fields: Record<string, unknown>,
  calibrations: Device['calibrations'],
): ParsedMetrics {
  const values = {} as SensorValues;
  const faults: ParsedMetrics['faults'] = {};
  const warnings: FieldWarning[] = [];
  for (const metric of SENSOR_METRIC_KEYS) {
    const result = parseMetric(
      metric,
      fields[metric],
      calibrations[metric] ?? IDENTITY_CALIBRATION,
    );
    if (typeof result === 'number') {
      values[metric] = result;
      continue;
    }
    values[metric] = null;
    faults[metric] = result;
    if (result.reason !== 'missing') {
      const problem = describeFault(metric, result, metric in calibrations);
      warnings.push(createWarning(metric, fields[metric], `${problem}; stored as null`));
    }
  }
  return { values, faults, warnings };
}

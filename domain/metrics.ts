import { calculateVpdKpa } from './agronomy';

/** The metrics that a device sends, in CSV column order. */
export const SENSOR_METRIC_KEYS = [
  'airTempC',
  'airHumidityPct',
  'soilMoisturePct',
  'soilPh',
  'soilEcMsCm',
  'lightLux',
] as const;

/** Sensor and derived metrics, in display order. */
export const METRIC_KEYS = [
  'airTempC',
  'airHumidityPct',
  'lightLux',
  'soilMoisturePct',
  'soilPh',
  'soilEcMsCm',
  'vpdKpa',
] as const;

export type SensorMetricKey = (typeof SENSOR_METRIC_KEYS)[number];
export type MetricKey = (typeof METRIC_KEYS)[number];
export type SensorValues = Record<SensorMetricKey, number | null>;

interface MetricDefinition {
  unit: string;
  /** The valid range, both ends included. */
  min: number;
  max: number;
  displayDecimals: number;
  /** The sensor metrics from which the value is read or derived. */
  inputMetrics: readonly SensorMetricKey[];
  getValue: (values: SensorValues) => number | null;
}

/** Values are stored, and limits compared, at this precision. */
export const STORED_DECIMALS = 3;
const STORED_SCALE = 10 ** STORED_DECIMALS;

/** Adding 0 turns -0 into 0. */
export function roundToStoredPrecision(value: number): number {
  return Math.round(value * STORED_SCALE) / STORED_SCALE + 0;
}

function defineSensorMetric(
  metric: SensorMetricKey,
  format: Pick<MetricDefinition, 'unit' | 'min' | 'max' | 'displayDecimals'>,
): MetricDefinition {
  return { ...format, inputMetrics: [metric], getValue: (values) => values[metric] };
}

function deriveVpdKpa({ airTempC, airHumidityPct }: SensorValues): number | null {
  if (airTempC === null || airHumidityPct === null) return null;
  return roundToStoredPrecision(calculateVpdKpa(airTempC, airHumidityPct));
}

export const METRICS: Record<MetricKey, MetricDefinition> = {
  airTempC: defineSensorMetric('airTempC', { unit: '°C', min: -20, max: 70, displayDecimals: 1 }),
  airHumidityPct: defineSensorMetric('airHumidityPct', {
    unit: '%',
    min: 0,
    max: 100,
    displayDecimals: 0,
  }),
  lightLux: defineSensorMetric('lightLux', {
    unit: 'lux',
    min: 0,
    max: 200_000,
    displayDecimals: 0,
  }),
  soilMoisturePct: defineSensorMetric('soilMoisturePct', {
    unit: '%',
    min: 0,
    max: 100,
    displayDecimals: 0,
  }),
  soilPh: defineSensorMetric('soilPh', { unit: '', min: 0, max: 14, displayDecimals: 1 }),
  soilEcMsCm: defineSensorMetric('soilEcMsCm', {
    unit: 'mS/cm',
    min: 0,
    max: 20,
    displayDecimals: 2,
  }),
  vpdKpa: {
    unit: 'kPa',
    min: 0,
    max: 32,
    displayDecimals: 2,
    inputMetrics: ['airTempC', 'airHumidityPct'],
    getValue: deriveVpdKpa,
  },
};

export function getMetricValue(values: SensorValues, metric: MetricKey): number | null {
  return METRICS[metric].getValue(values);
}

export function isSensorMetric(metric: string): metric is SensorMetricKey {
  return SENSOR_METRIC_KEYS.some((sensorMetric) => sensorMetric === metric);
}

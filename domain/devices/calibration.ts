import { isBetween } from '../isBetween';
import { roundToStoredPrecision, type SensorMetricKey } from '../metrics';
import type { Calibration, Device } from './types';

export const MAX_CALIBRATION_SCALE = 1_000_000;
/** Far outside every metric's range, because a raw ADC count needs a large offset. */
export const MAX_CALIBRATION_OFFSET = 1_000_000;

export const IDENTITY_CALIBRATION: Calibration = { scale: 1, offset: 0 };

/** Calibrations for sensors that commonly report in another unit: µS/cm and kilolux. */
export const UNIT_CONVERSIONS = {
  soilEcMsCm: { scale: 0.001, offset: 0 },
  lightLux: { scale: 1000, offset: 0 },
} satisfies Partial<Record<SensorMetricKey, Calibration>>;

export function hasUnitConversion(
  metric: SensorMetricKey,
): metric is keyof typeof UNIT_CONVERSIONS {
  return metric in UNIT_CONVERSIONS;
}

/** False once EC has a calibration, because the fault remains until the next reading. */
export function needsMicrosiemensConversion({ metricFaults, calibrations }: Device): boolean {
  return (
    metricFaults.soilEcMsCm?.reason === 'looksLikeMicrosiemens' &&
    calibrations.soilEcMsCm === undefined
  );
}

interface CalibrationErrors {
  scale?: 'scaleIsZero' | 'scaleOutOfRange';
  offset?: 'offsetOutOfRange';
}

/** A negative scale is valid: the output of a capacitive probe falls as the soil gets wetter. */
export function validateCalibration({ scale, offset }: Calibration): CalibrationErrors {
  const errors: CalibrationErrors = {};
  if (scale === 0) errors.scale = 'scaleIsZero';
  if (!isBetween(scale, { min: -MAX_CALIBRATION_SCALE, max: MAX_CALIBRATION_SCALE })) {
    errors.scale = 'scaleOutOfRange';
  }
  if (!isBetween(offset, { min: -MAX_CALIBRATION_OFFSET, max: MAX_CALIBRATION_OFFSET })) {
    errors.offset = 'offsetOutOfRange';
  }
  return errors;
}

export function isSameCalibration(first: Calibration, second: Calibration): boolean {
  return first.scale === second.scale && first.offset === second.offset;
}

export function applyCalibration(receivedValue: number, { scale, offset }: Calibration): number {
  return roundToStoredPrecision(receivedValue * scale + offset);
}

/** The device's latest number before calibration, assuming that the calibration has not changed. */
export function estimateReceivedValue(device: Device, metric: SensorMetricKey): number | null {
  const storedValue = device.latestReading?.[metric] ?? null;
  if (storedValue === null) return device.metricFaults[metric]?.receivedValue ?? null;
  const { scale, offset } = device.calibrations[metric] ?? IDENTITY_CALIBRATION;
  return roundToStoredPrecision((storedValue - offset) / scale);
}

import { roundToStoredPrecision, type SensorMetricKey } from '../metrics';
import type { Calibration } from './types';

export const MAX_CALIBRATION_SCALE = 1_000_000;
/** Far outside every metric's range, because a raw ADC count needs a large offset. */
export const MAX_CALIBRATION_OFFSET = 1_000_000;

export const IDENTITY_CALIBRATION: Calibration = { scale: 1, offset: 0 };

export interface UnitConversion {
  receivedUnit: string;
  calibration: Calibration;
}

/** Calibrations for sensors that commonly report in another unit. */
export const UNIT_CONVERSIONS: Partial<Record<SensorMetricKey, UnitConversion>> = {
  soilEcMsCm: { receivedUnit: 'µS/cm', calibration: { scale: 0.001, offset: 0 } },
  lightLux: { receivedUnit: 'klux', calibration: { scale: 1000, offset: 0 } },
};

export interface CalibrationErrors {
  scale?: 'scaleIsZero' | 'scaleOutOfRange';
  offset?: 'offsetOutOfRange';
}

/** A negative scale is valid: the output of a capacitive probe falls as the soil gets wetter. */
export function validateCalibration({ scale, offset }: Calibration): CalibrationErrors {
  const errors: CalibrationErrors = {};
  if (scale === 0) errors.scale = 'scaleIsZero';
  if (!(Math.abs(scale) <= MAX_CALIBRATION_SCALE)) errors.scale = 'scaleOutOfRange';
  if (!(Math.abs(offset) <= MAX_CALIBRATION_OFFSET)) errors.offset = 'offsetOutOfRange';
  return errors;
}

export function isSameCalibration(first: Calibration, second: Calibration): boolean {
  return first.scale === second.scale && first.offset === second.offset;
}

export function applyCalibration(receivedValue: number, { scale, offset }: Calibration): number {
  return roundToStoredPrecision(receivedValue * scale + offset);
}

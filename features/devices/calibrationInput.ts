import type { FieldError } from '@/components/form/fieldError';
import {
  MAX_CALIBRATION_OFFSET,
  MAX_CALIBRATION_SCALE,
  validateCalibration,
} from '@/domain/devices/calibration';
import type { Calibration } from '@/domain/devices/types';
import {
  formatNumberInput,
  getNumberInputValue,
  validateNumberInput,
  type NumberInputRules,
} from '@/domain/numberInput';

type CalibrationInput = Record<keyof Calibration, string>;

export const SCALE_RULES: NumberInputRules = {
  min: -MAX_CALIBRATION_SCALE,
  max: MAX_CALIBRATION_SCALE,
};
export const OFFSET_RULES: NumberInputRules = {
  min: -MAX_CALIBRATION_OFFSET,
  max: MAX_CALIBRATION_OFFSET,
};

export function formatCalibrationInput({ scale, offset }: Calibration): CalibrationInput {
  return {
    scale: formatNumberInput(scale, SCALE_RULES),
    offset: formatNumberInput(offset, OFFSET_RULES),
  };
}

/** Returns null unless both fields are valid. */
export function parseCalibrationInput(input: CalibrationInput): Calibration | null {
  if (validateScaleInput(input.scale) !== null) return null;
  const scale = getNumberInputValue(input.scale, SCALE_RULES);
  const offset = getNumberInputValue(input.offset, OFFSET_RULES);
  return scale === null || offset === null ? null : { scale, offset };
}

export function validateScaleInput(text: string): FieldError | null {
  const scale = getNumberInputValue(text, SCALE_RULES);
  if (scale === null) return validateNumberInput(text, SCALE_RULES);
  const isZero = validateCalibration({ scale, offset: 0 }).scale === 'scaleIsZero';
  return isZero ? { key: 'devices.calibration.scaleIsZero' } : null;
}

/** `× 0.0244 − 2`. `formatNumber` is not used, because it would round a small scale. */
export function formatCalibration({ scale, offset }: Calibration): string {
  const terms: string[] = [];
  if (scale !== 1) terms.push(`× ${String(scale).replace('-', '−')}`);
  if (offset !== 0) terms.push(`${offset < 0 ? '−' : '+'} ${Math.abs(offset)}`);
  return terms.join(' ');
}

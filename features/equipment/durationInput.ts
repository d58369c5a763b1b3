import { MAX_DURATION_MIN } from '@/domain/control/limits';
import type { NumberInputRules } from '@/domain/numberInput';

export const DURATION_INPUT_RULES: NumberInputRules = {
  min: 1,
  max: MAX_DURATION_MIN,
  integer: true,
};

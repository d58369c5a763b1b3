import fc from 'fast-check';

import { METRIC_KEYS } from './metrics';
import {
  formatNumberInput,
  getMetricInputRules,
  getNumberInputValue,
  parseNumberInput,
  validateNumberInput,
} from './numberInput';

const TEMPERATURE_RULES = getMetricInputRules('airTempC');
const LIGHT_RULES = getMetricInputRules('lightLux');

describe('parseNumberInput', () => {
  it.each([
    ['32', 32],
    ['  32.5\u00A0', 32.5],
    ['๓๒.๕', 32.5],
    ['３２', 32],
    ['32\u200B', 32],
    ['6,5', 6.5],
    ['0,125', 0.125],
    ['1.125', 1.125],
    ['.5', 0.5],
    ['6.', 6],
    ['+4', 4],
    ['-3.5', -3.5],
    ['−3.5', -3.5],
    ['– 3', -3],
    ['-0', 0],
    ['-20', -20],
    ['70', 70],
  ])('reads the temperature %j as %d', (text, expected) => {
    expect(getNumberInputValue(text, TEMPERATURE_RULES)).toBe(expected);
  });

  it.each([
    ['20,000', 20_000],
    ['๒๐,๐๐๐', 20_000],
    ['20 000', 20_000],
    ['1,234.5', 1234.5],
    ['6,5', 6.5],
  ])('reads the light value %j as %d', (text, expected) => {
    expect(getNumberInputValue(text, LIGHT_RULES)).toBe(expected);
  });

  it.each([
    ['1,500', TEMPERATURE_RULES],
    ['20.000', LIGHT_RULES],
    ['20,00', LIGHT_RULES],
  ])('refuses %j as ambiguous', (text, rules) => {
    expect(validateNumberInput(text, rules)).toEqual({ code: 'numberAmbiguous' });
  });

  it.each(['abc', '-', '.', '1e3', '0x10', 'Infinity', '1.2.3', '1,2,3', '--5', '3 2', '5-7'])(
    'refuses %j as invalid',
    (text) => {
      expect(validateNumberInput(text, TEMPERATURE_RULES)).toEqual({ code: 'numberInvalid' });
    },
  );

  it.each(['-20.1', '70.1'])('names the range for %j', (text) => {
    expect(validateNumberInput(text, TEMPERATURE_RULES)).toEqual({
      code: 'numberOutOfRange',
      min: -20,
      max: 70,
    });
  });

  it.each(['', '   '])('requires a number instead of reading %j as 0', (text) => {
    expect(validateNumberInput(text, TEMPERATURE_RULES)).toEqual({ code: 'numberRequired' });
  });

  it('reads an empty optional field as null', () => {
    expect(parseNumberInput(' ', { ...TEMPERATURE_RULES, optional: true })).toEqual({
      isValid: true,
      value: null,
    });
  });

  it('refuses a fraction in an integer field', () => {
    expect(validateNumberInput('2.5', { min: 1, max: 8, integer: true })).toEqual({
      code: 'numberNotInteger',
    });
  });
});

describe('formatNumberInput', () => {
  it('returns an empty string for null', () => {
    expect(formatNumberInput(null, LIGHT_RULES)).toBe('');
  });

  it('avoids the ambiguous form of a light value with three decimals', () => {
    expect(formatNumberInput(20.125, LIGHT_RULES)).toBe('20.1250');
  });

  it.each(METRIC_KEYS)('returns text that parses back to any stored %s value', (metric) => {
    const rules = getMetricInputRules(metric);
    const storedValues = fc
      .integer({ min: rules.min * 1000, max: rules.max * 1000 })
      .map((thousandths) => thousandths / 1000);

    fc.assert(
      fc.property(storedValues, (value) => {
        expect(getNumberInputValue(formatNumberInput(value, rules), rules)).toBe(value);
      }),
      { seed: 1 },
    );
  });
});

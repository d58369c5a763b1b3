import { METRICS, type MetricKey } from './metrics';

export interface NumberInputRules {
  /** The valid range, both ends included. */
  min: number;
  max: number;
  integer?: boolean;
  /** An empty field gives a null value instead of `numberRequired`. */
  optional?: boolean;
  /** For fields whose usual values are in the thousands, where `20,000` means 20000. */
  allowThousands?: boolean;
}

type SyntaxErrorCode = 'numberInvalid' | 'numberAmbiguous';

type NumberInputError =
  | { code: SyntaxErrorCode | 'numberRequired' | 'numberNotInteger' }
  | { code: 'numberOutOfRange'; min: number; max: number };

type NumberInputResult =
  { isValid: true; value: number | null } | { isValid: false; error: NumberInputError };

const THAI_DIGITS = '๐๑๒๓๔๕๖๗๘๙';
const POINT_DECIMAL_PATTERN = /^(\d+(\.\d*)?|\.\d+)$/;
const COMMA_DECIMAL_PATTERN = /^(\d+,\d*|,\d+)$/;
const GROUPED_PATTERN = /^[1-9]\d{0,2}([, ])\d{3}(\1\d{3})*(\.\d*)?$/;
/** One separator before exactly three digits can mark either thousands or decimals. */
const SINGLE_GROUP_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

function normaliseCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[๐-๙]/g, (digit) => String(THAI_DIGITS.indexOf(digit)))
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .trim();
}

function parseMagnitude(text: string, allowThousands: boolean): number | SyntaxErrorCode {
  const unexpectedSeparator = allowThousands ? '.' : ',';
  if (SINGLE_GROUP_PATTERN.test(text) && text.includes(unexpectedSeparator)) {
    return 'numberAmbiguous';
  }
  if (POINT_DECIMAL_PATTERN.test(text)) return Number(text);
  if (GROUPED_PATTERN.test(text)) return Number(text.replace(/[, ]/g, ''));
  if (!COMMA_DECIMAL_PATTERN.test(text)) return 'numberInvalid';

  // `20,00` may be a mistyped `20,000`.
  if (allowThousands && /,\d{2}/.test(text)) return 'numberAmbiguous';
  return Number(text.replace(',', '.'));
}

export function parseNumberInput(text: string, rules: NumberInputRules): NumberInputResult {
  const { min, max, integer = false, optional = false, allowThousands = false } = rules;
  const normalisedText = normaliseCharacters(text);
  if (normalisedText === '') {
    if (optional) return { isValid: true, value: null };
    return { isValid: false, error: { code: 'numberRequired' } };
  }

  const magnitude = parseMagnitude(normalisedText.replace(/^[+-]\s*/, ''), allowThousands);
  if (typeof magnitude !== 'number') return { isValid: false, error: { code: magnitude } };

  // Subtraction, unlike negation, never gives -0.
  const value = normalisedText.startsWith('-') ? 0 - magnitude : magnitude;
  if (value < min || value > max) {
    return { isValid: false, error: { code: 'numberOutOfRange', min, max } };
  }
  if (integer && !Number.isInteger(value)) {
    return { isValid: false, error: { code: 'numberNotInteger' } };
  }
  return { isValid: true, value };
}

export function validateNumberInput(
  text: string,
  rules: NumberInputRules,
): NumberInputError | null {
  const result = parseNumberInput(text, rules);
  return result.isValid ? null : result.error;
}

/** Returns null for empty or invalid `text`, so validate before saving the result. */
export function getNumberInputValue(text: string, rules: NumberInputRules): number | null {
  const result = parseNumberInput(text, rules);
  return result.isValid ? result.value : null;
}

/** Returns the initial text of a field, which parses back to `value`. */
export function formatNumberInput(value: number | null, rules: NumberInputRules): string {
  if (value === null) return '';
  const text = String(value);
  return rules.allowThousands && SINGLE_GROUP_PATTERN.test(String(Math.abs(value)))
    ? `${text}0`
    : text;
}

export function getMetricInputRules(metric: MetricKey): NumberInputRules {
  const { min, max } = METRICS[metric];
  return { min, max, allowThousands: max >= 1000 };
}

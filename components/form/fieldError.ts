import type { TFunction } from 'i18next';

import type { TranslationKey } from '@/i18n/createI18n';
import type { errors } from '@/i18n/en/errors';
import { formatNumber } from '@/i18n/numberFormat';

type ErrorCode = keyof typeof errors;

/**
 * A validator's result: a key of the `errors` namespace, alone or with the values of its
 * placeholders, or a key of any other namespace.
 */
export type FieldError =
  | ErrorCode
  | { code: ErrorCode }
  | { key: TranslationKey; values?: Record<string, string | number> };

export function translateFieldError(t: TFunction, error: FieldError): string {
  if (typeof error === 'string') return t(`errors.${error}`);
  if ('key' in error) return t(error.key, { ...error.values });

  const placeholderEntries = Object.entries<unknown>(error).map(([name, value]) => [
    name,
    typeof value === 'number' ? formatNumber(value) : value,
  ]);
  return t(`errors.${error.code}`, { replace: Object.fromEntries(placeholderEntries) });
}

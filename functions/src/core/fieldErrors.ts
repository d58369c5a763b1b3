import type { ErrorReason } from '@/domain/callables';

import { CallableError } from './errors';

/** Refuses the call if `errors`, the result of a domain validation of `input`, has an entry. */
export function assertNoFieldErrors(
  errors: object,
  input: object,
  reason: ErrorReason = 'invalidInput',
): void {
  const messages = Object.entries(errors).map(
    ([field, code]) => `"${field}" is invalid (${String(code)})`,
  );
  if (messages.length > 0) {
    const message = `${messages.join(', ')} in ${JSON.stringify(input)}`;
    throw new CallableError(reason, message, 'invalid-argument');
  }
}

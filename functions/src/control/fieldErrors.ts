import { CallableError } from '../core/errors';

/** Refuses the call if `errors`, the result of a domain validation of `input`, has an entry. */
export function assertNoFieldErrors(errors: object, input: object): void {
  const messages = Object.entries(errors).map(
    ([field, code]) => `"${field}" is invalid (${String(code)})`,
  );
  if (messages.length > 0) {
    throw new CallableError('invalidInput', `${messages.join(', ')} in ${JSON.stringify(input)}`);
  }
}

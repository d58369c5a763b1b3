import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

import type { CommonErrorReason, ErrorReason } from '@/domain/callables';

const ERROR_CODES: Partial<Record<ErrorReason, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  permissionDenied: 'permission-denied',
  notFound: 'not-found',
  invalidInput: 'invalid-argument',
  rateLimited: 'resource-exhausted',
  serverUnavailable: 'unavailable',
} satisfies Record<CommonErrorReason, FunctionsErrorCode>;

/** Refuses a call. `message` is for programmers; the app shows its translation of `reason`. */
export class CallableError extends HttpsError {
  constructor(
    reason: ErrorReason,
    message: string,
    code: FunctionsErrorCode = ERROR_CODES[reason] ?? 'failed-precondition',
  ) {
    super(code, message, { reason });
  }
}

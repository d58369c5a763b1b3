import type { ErrorReason } from '@/domain/callables';

export type AuthErrorReason =
  | 'wrongCredentials'
  | 'accountDisabled'
  | 'emailInUse'
  | 'emailInvalid'
  | 'weakPassword'
  | 'tooManyAttempts';

export type FailureReason = ErrorReason | AuthErrorReason | 'offline' | 'unknown';

export class BackendError extends Error {
  override readonly name = 'BackendError';

  constructor(
    readonly reason: FailureReason,
    cause?: unknown,
  ) {
    super(`Backend request failed with reason ${reason}`, { cause });
  }
}

export function getFailureReason(error: unknown): FailureReason {
  return error instanceof BackendError ? error.reason : 'unknown';
}

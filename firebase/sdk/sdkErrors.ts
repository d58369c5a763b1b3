import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';

import type { ErrorReason } from '@/domain/callables';

import { BackendError, type FailureReason } from '../backendError';

/** Firestore's codes have no prefix. Cloud Functions uses the same codes after `functions/`. */
const REASONS_BY_CODE: Partial<Record<string, FailureReason>> = {
  'auth/invalid-credential': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/missing-password': 'wrongCredentials',
  'auth/user-disabled': 'accountDisabled',
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-email': 'emailInvalid',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/network-request-failed': 'offline',
  'auth/user-token-expired': 'unauthenticated',
  unauthenticated: 'unauthenticated',
  'permission-denied': 'permissionDenied',
  'invalid-argument': 'invalidInput',
  'resource-exhausted': 'rateLimited',
  'deadline-exceeded': 'serverUnavailable',
  unavailable: 'serverUnavailable',
  // The SDK also reports a callable request that received no response as `internal`.
  internal: 'serverUnavailable',
};

function getSdkErrorReason(error: unknown): FailureReason {
  if (error instanceof FunctionsError) {
    const details = error.details as { reason?: ErrorReason } | null | undefined;
    if (details?.reason !== undefined) return details.reason;
  }
  if (!(error instanceof FirebaseError)) return 'unknown';
  return REASONS_BY_CODE[error.code.replace('functions/', '')] ?? 'unknown';
}

export function convertSdkError(error: unknown): BackendError {
  return error instanceof BackendError ? error : new BackendError(getSdkErrorReason(error), error);
}

/** Wraps `operation` so that it rejects with a `BackendError`. */
export function wrapSdkCall<Arguments extends unknown[], Result>(
  operation: (...args: Arguments) => Promise<Result>,
): (...args: Arguments) => Promise<Result> {
  return async (...args) => {
    try {
      return await operation(...args);
    } catch (error) {
      throw convertSdkError(error);
    }
  };
}

import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';

import { convertSdkError } from './sdkErrors';

it.each([
  ['auth/invalid-credential', 'wrongCredentials'],
  ['auth/user-disabled', 'accountDisabled'],
  ['auth/too-many-requests', 'tooManyAttempts'],
  ['auth/network-request-failed', 'offline'],
  ['permission-denied', 'permissionDenied'],
  ['auth/unlisted-code', 'unknown'],
])('converts code %s to reason %s', (code, expected) => {
  expect(convertSdkError(new FirebaseError(code, 'message')).reason).toBe(expected);
});

it('takes the reason of a refused call from its details', () => {
  const error = new FunctionsError('failed-precondition', 'message', { reason: 'lastOwner' });
  expect(convertSdkError(error).reason).toBe('lastOwner');
});

it('reports a call without a response as serverUnavailable', () => {
  expect(convertSdkError(new FunctionsError('internal', 'internal')).reason).toBe(
    'serverUnavailable',
  );
});

import type { Timestamp } from 'firebase-admin/firestore';

import type { EpochMs } from '@/domain/time';

/** Its ID is the SHA-256 of the code, which is not stored. */
export interface SignInCode {
  id: string;
  userId: string;
  codeChallenge: string;
  expiresAt: EpochMs;
  /** Firestore's TTL policy deletes an unused code some time after this. */
  deleteAt: Timestamp;
}

export interface TeamCollections {
  signInCodes: SignInCode;
}

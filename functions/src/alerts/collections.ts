import type { Timestamp } from 'firebase-admin/firestore';

import type { PushRateLimit } from '@/domain/alerts/pushPolicy';
import type { GreenhouseDocument } from '@/domain/documents';
import type { EpochMs } from '@/domain/time';

/** An outbox entry, committed together with its alert. Its ID is the alert's ID. */
export interface PendingPush extends GreenhouseDocument {
  dueAt: EpochMs;
  failedAttemptCount: number;
  /** The tokens that earlier attempts reached; a retry skips them. */
  sentTokenHashes: string[];
}

/** Its ID is the result of `getPushRateLimitKey`. */
export interface PushRateLimitDocument extends GreenhouseDocument, PushRateLimit {
  deleteAt: Timestamp;
}

/** A user's latest test push. Its ID is the user's ID. */
export interface TestPush {
  id: string;
  sentAt: EpochMs;
  deleteAt: Timestamp;
}

export interface AlertCollections {
  pendingPushes: PendingPush;
  pushRateLimits: PushRateLimitDocument;
  testPushes: TestPush;
}

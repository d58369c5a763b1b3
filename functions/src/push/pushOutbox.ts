import { createHash } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import {
  acquirePushLease,
  getPushRateLimitKey,
  getPushRetryDelayMs,
  INITIAL_PUSH_RATE_LIMIT,
  releasePushLease,
  type PushRateLimit,
} from '@/domain/alerts/pushPolicy';
import type { Alert } from '@/domain/alerts/types';
import type { GreenhouseDocument } from '@/domain/documents';
import type { Greenhouse } from '@/domain/greenhouses/types';
import type { PushToken } from '@/domain/teams/types';
import { DAY_MS } from '@/domain/time';

import type { PendingPush } from '../alerts/collections';
import type { Transaction } from '../core/transaction';
import type { PushResult } from './pushSender';
import { getTokensWithStatus } from './sendLocalisedPush';

export interface AlertIdentity extends GreenhouseDocument {
  /** Saves one round trip when the caller has the alert. */
  rateLimitKey?: string;
}

interface PushAttempt {
  pendingPush: PendingPush;
  alert: Alert;
  greenhouse: Greenhouse;
  rateLimit: PushRateLimit;
}

/** Short enough for every token of the largest organisation to fit in one document. */
const TOKEN_HASH_LENGTH = 16;

export function hashPushToken({ token }: PushToken): string {
  return createHash('sha256').update(token).digest('base64url').slice(0, TOKEN_HASH_LENGTH);
}

function writeRateLimit(transaction: Transaction, alert: Alert, rateLimit: PushRateLimit): void {
  transaction.setDocument('pushRateLimits', {
    ...rateLimit,
    id: getPushRateLimitKey(alert),
    orgId: alert.orgId,
    greenhouseId: alert.greenhouseId,
    deleteAt: Timestamp.fromMillis(transaction.context.now + DAY_MS),
  });
}

/**
 * Takes the lease, or returns null if the push must not be sent now. The outbox entry stays due, so
 * after a crash the job repeats the push once the lease has expired.
 */
export async function startPushAttempt(
  transaction: Transaction,
  { id: alertId, greenhouseId, rateLimitKey }: AlertIdentity,
): Promise<PushAttempt | null> {
  const { now } = transaction.context;
  await transaction.prefetchDocuments({
    pendingPushes: alertId,
    alerts: alertId,
    greenhouses: greenhouseId,
    pushRateLimits: rateLimitKey ?? [],
  });
  const pendingPush = await transaction.getDocument('pendingPushes', alertId);
  if (pendingPush === null || now < pendingPush.dueAt) return null;

  const alert = await transaction.getDocument('alerts', alertId);
  const greenhouse = await transaction.getDocument('greenhouses', greenhouseId);
  if (alert?.status !== 'open' || greenhouse === null) {
    transaction.deleteDocument('pendingPushes', alertId);
    return null;
  }

  const rateLimit = await transaction.getDocument('pushRateLimits', getPushRateLimitKey(alert));
  const lease = acquirePushLease(rateLimit ?? INITIAL_PUSH_RATE_LIMIT, alertId, now);
  switch (lease.status) {
    case 'locked':
      return null;
    case 'suppressed':
      transaction.updateDocument('pendingPushes', alertId, { dueAt: lease.allowedAt });
      return null;
    case 'acquired':
      writeRateLimit(transaction, alert, lease.rateLimit);
      return { pendingPush, alert, greenhouse, rateLimit: lease.rateLimit };
  }
}

/** Releases the lease, and schedules a retry if any token failed. */
export function finishPushAttempt(
  transaction: Transaction,
  { pendingPush, alert, rateLimit }: PushAttempt,
  results: PushResult[],
): void {
  const { now } = transaction.context;
  const sentTokens = getTokensWithStatus(results, 'sent');
  const attempt = { alertId: alert.id, sentCount: sentTokens.length };
  writeRateLimit(transaction, alert, releasePushLease(rateLimit, attempt, now));

  if (getTokensWithStatus(results, 'failed').length === 0) {
    transaction.deleteDocument('pendingPushes', alert.id);
    return;
  }
  const failedAttemptCount = pendingPush.failedAttemptCount + 1;
  transaction.setDocument('pendingPushes', {
    ...pendingPush,
    dueAt: now + getPushRetryDelayMs(failedAttemptCount),
    failedAttemptCount,
    sentTokenHashes: [...pendingPush.sentTokenHashes, ...sentTokens.map(hashPushToken)],
  });
}

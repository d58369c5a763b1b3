import { createHash } from 'node:crypto';

import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import {
  acquirePushLease,
  getPushRetryDelayMs,
  INITIAL_PUSH_RATE_LIMIT,
  releasePushLease,
  type PushRateLimit,
} from '@/domain/alerts/pushPolicy';
import type { Alert } from '@/domain/alerts/types';
import type { Greenhouse } from '@/domain/greenhouses/types';
import type { PushToken, User } from '@/domain/teams/types';

import type { PendingPush, PushRateLimitDocument } from '../alerts/collections';
import { getCollection } from '../core/collections';
import type { RequestContext } from '../core/context';
import { formatPushText } from './formatPushText';
import { buildRateLimitDocument, getRateLimitReference, writeLease } from './pushLease';
import type { PushResult } from './pushSender';
import { listRecipients } from './recipients';
import {
  deleteUnregisteredTokens,
  getTokensWithStatus,
  sendLocalisedPush,
} from './sendLocalisedPush';

/** The documents that an attempt can read before its alert is committed. */
interface DeliveryState {
  rateLimitSnapshot: DocumentSnapshot<PushRateLimitDocument>;
  recipients: User[];
}

export interface QueuedPush {
  pendingPush: PendingPush;
  alert: Alert;
  greenhouse: Greenhouse;
}

type PushAttempt = QueuedPush & DeliveryState;

/** Short enough for every token of the largest organisation to fit in one document. */
const TOKEN_HASH_LENGTH = 16;

function hashPushToken({ token }: PushToken): string {
  return createHash('sha256').update(token).digest('base64url').slice(0, TOKEN_HASH_LENGTH);
}

export async function loadDeliveryState(
  firestore: Firestore,
  alert: Alert,
): Promise<DeliveryState> {
  const [recipients, rateLimitSnapshot] = await Promise.all([
    listRecipients(firestore, alert),
    getRateLimitReference(firestore, alert).get(),
  ]);
  return { recipients, rateLimitSnapshot };
}

function sendToRemainingTokens(
  context: RequestContext,
  { pendingPush, alert, greenhouse, recipients }: PushAttempt,
): Promise<PushResult[]> {
  const sentTokenHashes = new Set(pendingPush.sentTokenHashes);
  const remainingRecipients = recipients.map(({ locale, pushTokens }) => ({
    locale,
    pushTokens: pushTokens.filter((pushToken) => !sentTokenHashes.has(hashPushToken(pushToken))),
  }));
  return sendLocalisedPush(
    context,
    remainingRecipients,
    (locale) => formatPushText(locale, alert, greenhouse, context.now),
    { greenhouseId: greenhouse.id },
  );
}

/** Releases the lease, and schedules a retry if any token failed. */
async function recordResults(
  { firestore, now }: RequestContext,
  { pendingPush, alert, rateLimitSnapshot }: PushAttempt,
  rateLimit: PushRateLimit,
  results: PushResult[],
): Promise<void> {
  const sentTokens = getTokensWithStatus(results, 'sent');
  const outcome = { alertId: alert.id, sentCount: sentTokens.length };
  const batch = firestore.batch();
  batch.set(
    rateLimitSnapshot.ref,
    buildRateLimitDocument(alert, releasePushLease(rateLimit, outcome, now), now),
  );

  const outboxReference = getCollection(firestore, 'pendingPushes').doc(alert.id);
  if (getTokensWithStatus(results, 'failed').length === 0) {
    batch.delete(outboxReference);
  } else {
    const failedAttemptCount = pendingPush.failedAttemptCount + 1;
    batch.set(outboxReference, {
      ...pendingPush,
      dueAt: now + getPushRetryDelayMs(failedAttemptCount),
      failedAttemptCount,
      sentTokenHashes: [...pendingPush.sentTokenHashes, ...sentTokens.map(hashPushToken)],
    });
  }
  await batch.commit();
}

/**
 * Of concurrent attempts with one rate limit, only one takes the lease and sends. The outbox entry
 * stays due meanwhile, so after a crash the job repeats the push once the lease has expired.
 */
export async function attemptPush(context: RequestContext, attempt: PushAttempt): Promise<void> {
  const { firestore, now } = context;
  const { alert, rateLimitSnapshot } = attempt;
  const rateLimit = rateLimitSnapshot.data() ?? INITIAL_PUSH_RATE_LIMIT;
  const lease = acquirePushLease(rateLimit, alert.id, now);
  if (lease.status === 'locked') return;
  if (lease.status === 'suppressed') {
    await getCollection(firestore, 'pendingPushes')
      .doc(alert.id)
      .update({ dueAt: lease.allowedAt });
    return;
  }

  const leaseDocument = buildRateLimitDocument(alert, lease.rateLimit, now);
  const hasLease = await writeLease(rateLimitSnapshot, leaseDocument);
  if (!hasLease) return;

  const results = await sendToRemainingTokens(context, attempt);
  await recordResults(context, attempt, rateLimit, results);
  await deleteUnregisteredTokens(context, results);
}

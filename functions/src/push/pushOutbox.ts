import * as logger from 'firebase-functions/logger';

import type { Alert } from '@/domain/alerts/types';
import type { Greenhouse } from '@/domain/greenhouses/types';

import type { PendingPush } from '../alerts/collections';
import type { Transaction } from '../core/transaction';
import { attemptPush, loadDeliveryState, type QueuedPush } from './attemptPush';

function attemptPushAfterCommit(transaction: Transaction, queuedPush: QueuedPush): void {
  const { context } = transaction;
  const { alert } = queuedPush;
  // These reads take no locks and run during the commit. If it fails, nothing awaits them.
  const pendingReads = loadDeliveryState(context.firestore, alert);
  pendingReads.catch((error) => logger.warn(`Push reads failed for alert ${alert.id}`, error));

  transaction.runAfterCommit(async () => {
    const deliveryState = await pendingReads;
    // The reads can end after the job's own attempt, which makes `queuedPush` stale.
    if (deliveryState.rateLimitSnapshot.data()?.lastPush?.alertId === alert.id) return;
    // Cloud Run throttles an instance after its reply, and an unreleased lease would block the job.
    if (context.signal?.aborted) return;
    await attemptPush(context, { ...queuedPush, ...deliveryState });
  });
}

/**
 * Writes the outbox entry of a new alert. A request makes the first attempt itself. The job leaves
 * it to its step `sendDuePushes`, so that a slow transport cannot delay stopping a pump.
 */
export function enqueuePush(transaction: Transaction, alert: Alert, greenhouse: Greenhouse): void {
  const pendingPush: PendingPush = {
    id: alert.id,
    orgId: alert.orgId,
    greenhouseId: alert.greenhouseId,
    dueAt: alert.openedAt,
    failedAttemptCount: 0,
    sentTokenHashes: [],
  };
  transaction.setDocument('pendingPushes', pendingPush);
  if (!transaction.context.isScheduledJob) {
    attemptPushAfterCommit(transaction, { pendingPush, alert, greenhouse });
  }
}

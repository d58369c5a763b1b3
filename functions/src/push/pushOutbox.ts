import * as logger from 'firebase-functions/logger';

import type { Alert } from '@/domain/alerts/types';
import type { Greenhouse } from '@/domain/greenhouses/types';

import type { PendingPush } from '../alerts/collections';
import type { Transaction } from '../core/transaction';
import { attemptPush, loadDeliveryState } from './attemptPush';

/** Writes the outbox entry of a new alert, and leaves its push to the every-minute job. */
export function enqueuePush(
  transaction: Transaction,
  { id, orgId, greenhouseId, openedAt }: Alert,
): PendingPush {
  const pendingPush: PendingPush = {
    id,
    orgId,
    greenhouseId,
    dueAt: openedAt,
    failedAttemptCount: 0,
    sentTokenHashes: [],
  };
  transaction.setDocument('pendingPushes', pendingPush);
  return pendingPush;
}

/** Writes the outbox entry of a new alert, and makes the first attempt after the commit. */
export function enqueueAndSendPush(
  transaction: Transaction,
  alert: Alert,
  greenhouse: Greenhouse,
): void {
  const { context } = transaction;
  const pendingPush = enqueuePush(transaction, alert);
  // These reads take no locks and run during the commit. If it fails, nothing awaits them.
  const deliveryState = loadDeliveryState(context.firestore, alert);
  deliveryState.catch((error) => logger.warn(`Push reads failed for alert ${alert.id}`, error));
  transaction.runAfterCommit(async () =>
    attemptPush(context, { ...(await deliveryState), pendingPush, alert, greenhouse }),
  );
}

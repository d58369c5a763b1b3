import { SECOND_MS } from '@/domain/time';

import type { PendingPush } from '../alerts/collections';
import { getCollection, readDocument } from '../core/collections';
import type { RequestContext } from '../core/context';
import { processQueryResults } from '../core/queryPages';
import { attemptPush, loadDeliveryState } from './attemptPush';

/** No attempt starts after this time. The remaining pushes stay due and come first in the next run. */
const STEP_TIMEOUT_MS = 30 * SECOND_MS;

async function sendIfDue(
  context: RequestContext,
  { id: alertId, greenhouseId }: PendingPush,
): Promise<void> {
  const { firestore, now } = context;
  const [alert, greenhouse] = await Promise.all([
    readDocument(firestore, 'alerts', alertId),
    readDocument(firestore, 'greenhouses', greenhouseId),
  ]);
  if (alert?.status !== 'open' || greenhouse === null) {
    await getCollection(firestore, 'pendingPushes').doc(alertId).delete();
    return;
  }

  const deliveryState = await loadDeliveryState(firestore, alert);
  // Read after the rate limit. A concurrent attempt has then either changed the entry already, or
  // will change the rate limit, in which case this attempt gets no lease.
  const pendingPush = await readDocument(firestore, 'pendingPushes', alertId);
  if (pendingPush === null || now < pendingPush.dueAt) return;
  await attemptPush(context, { ...deliveryState, pendingPush, alert, greenhouse });
}

/** Sends the pushes of offline alerts, and those that were suppressed, failed or interrupted. */
export function sendDuePushes(context: RequestContext): Promise<void> {
  const signal = AbortSignal.timeout(STEP_TIMEOUT_MS);
  const duePushes = getCollection(context.firestore, 'pendingPushes')
    .where('dueAt', '<=', context.now)
    .orderBy('dueAt');
  return processQueryResults('sendDuePushes', duePushes, async (pendingPush) => {
    if (!signal.aborted) await sendIfDue(context, pendingPush);
  });
}

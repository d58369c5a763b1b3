import { processQueryResults } from '../core/queryPages';
import { SECOND_MS } from '@/domain/time';

import { getCollection } from '../core/collections';
import type { RequestContext } from '../core/context';
import { sendPendingPush } from './sendPendingPush';

/** No attempt starts after this time. The remaining pushes stay due and come first in the next run. */
const STEP_TIMEOUT_MS = 30 * SECOND_MS;

/** Sends the pushes of offline alerts, and those that were suppressed, failed or interrupted. */
export function sendDuePushes(context: RequestContext): Promise<void> {
  const signal = AbortSignal.timeout(STEP_TIMEOUT_MS);
  const duePushes = getCollection(context.firestore, 'pendingPushes')
    .where('dueAt', '<=', context.now)
    .orderBy('dueAt');
  return processQueryResults('sendDuePushes', duePushes, async (pendingPush) => {
    if (!signal.aborted) await sendPendingPush(context, pendingPush);
  });
}

import { processQueryResults } from '../core/queryPages';
import { getCollection } from '../core/collections';
import type { RequestContext } from '../core/context';
import { sendPendingPush } from './sendPendingPush';

/** Sends the pushes of offline alerts, and those that were suppressed, failed or interrupted. */
export function sendDuePushes(context: RequestContext): Promise<void> {
  const duePushes = getCollection(context.firestore, 'pendingPushes')
    .where('dueAt', '<=', context.now)
    .orderBy('dueAt');
  return processQueryResults('sendDuePushes', duePushes, ({ id }) => sendPendingPush(context, id));
}

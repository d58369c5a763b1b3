import type { RequestContext } from '../core/context';
import { runQueuedTransaction } from '../core/queuedTransaction';
import { formatPushText } from './formatPushText';
import {
  finishPushAttempt,
  hashPushToken,
  startPushAttempt,
  type AlertIdentity,
} from './pushOutbox';
import { listRecipients } from './recipients';
import { deleteUnregisteredTokens, sendLocalisedPush } from './sendLocalisedPush';

/** Makes one attempt at an alert's push. Concurrent and repeated calls send it once. */
export async function sendPendingPush(
  context: RequestContext,
  alertIdentity: AlertIdentity,
): Promise<void> {
  // A greenhouse's devices cross a limit together, and their alerts share one rate limit document.
  const queueKey = alertIdentity.greenhouseId;
  const [attempt, users] = await Promise.all([
    runQueuedTransaction(context, queueKey, (transaction) =>
      startPushAttempt(transaction, alertIdentity),
    ),
    listRecipients(context.firestore, alertIdentity),
  ]);
  if (attempt === null) return;

  const { alert, greenhouse, pendingPush } = attempt;
  const sentTokenHashes = new Set(pendingPush.sentTokenHashes);
  const recipients = users.map(({ locale, pushTokens }) => ({
    locale,
    pushTokens: pushTokens.filter((pushToken) => !sentTokenHashes.has(hashPushToken(pushToken))),
  }));
  const results = await sendLocalisedPush(
    context,
    recipients,
    (locale) => formatPushText(locale, alert, greenhouse, context.now),
    { greenhouseId: greenhouse.id },
  );

  await runQueuedTransaction(context, queueKey, async (transaction) =>
    finishPushAttempt(transaction, attempt, results),
  );
  await deleteUnregisteredTokens(context, results);
}

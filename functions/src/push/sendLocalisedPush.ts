import type { PushData } from '@/domain/alerts/pushMessage';
import { LOCALES, type Locale, type PushToken, type User } from '@/domain/teams/types';
import type { AlertText } from '@/i18n/alertText';

import type { RequestContext } from '../core/context';
import { runTransaction } from '../core/transaction';
import { catchSendError } from './catchSendError';
import type { PushResult } from './pushSender';
import { listUsersWithPushToken, removePushToken } from './pushTokens';

export function getTokensWithStatus(
  results: PushResult[],
  status: PushResult['status'],
): PushToken[] {
  return results.filter((result) => result.status === status).map(({ pushToken }) => pushToken);
}

/** Sends one message per language, and returns one result per token. */
export async function sendLocalisedPush(
  { pushSender }: RequestContext,
  recipients: Pick<User, 'locale' | 'pushTokens'>[],
  getText: (locale: Locale) => AlertText,
  data: PushData,
): Promise<PushResult[]> {
  const results = await Promise.all(
    LOCALES.map((locale) => {
      const tokens = recipients
        .filter((recipient) => recipient.locale === locale)
        .flatMap(({ pushTokens }) => pushTokens);
      if (tokens.length === 0) return [];

      const { title, body } = getText(locale);
      return catchSendError(tokens, () => pushSender.send(tokens, title, body, data));
    }),
  );
  return results.flat();
}

export async function deleteUnregisteredTokens(
  context: RequestContext,
  results: PushResult[],
): Promise<void> {
  for (const pushToken of getTokensWithStatus(results, 'unregistered')) {
    await runTransaction(context, async (transaction) => {
      const users = await listUsersWithPushToken(transaction, pushToken);
      for (const user of users) removePushToken(transaction, user, pushToken);
    });
  }
}

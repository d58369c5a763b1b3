import { Timestamp } from 'firebase-admin/firestore';

import type { Locale } from '@/domain/teams/types';
import { DAY_MS, SECOND_MS } from '@/domain/time';
import type { AlertText } from '@/i18n/alertText';

import { requireDocument } from '../core/access';
import { defineCallable } from '../core/defineCallable';
import { CallableError } from '../core/errors';
import { runTransaction, type Transaction } from '../core/transaction';
import { getPushTranslator } from './pushTranslator';
import {
  deleteUnregisteredTokens,
  getTokensWithStatus,
  sendLocalisedPush,
} from './sendLocalisedPush';

const MIN_TEST_PUSH_INTERVAL_MS = 10 * SECOND_MS;

async function enforceRateLimit(transaction: Transaction, userId: string): Promise<void> {
  const { now } = transaction.context;
  const lastTestPush = await transaction.getDocument('testPushes', userId);
  if (lastTestPush !== null && now - lastTestPush.sentAt < MIN_TEST_PUSH_INTERVAL_MS) {
    throw new CallableError(
      'rateLimited',
      `User ${userId} sent a test push less than ${MIN_TEST_PUSH_INTERVAL_MS} ms ago`,
    );
  }
  transaction.setDocument('testPushes', {
    id: userId,
    sentAt: now,
    deleteAt: Timestamp.fromMillis(now + DAY_MS),
  });
}

function getTestPushText(locale: Locale): AlertText {
  const t = getPushTranslator(locale);
  return { title: t('push.test.title'), body: t('push.test.body') };
}

export const sendTestPush = defineCallable<'sendTestPush'>({}, async (_input, context) => {
  const { userId } = context.caller;
  const user = await runTransaction(context, async (transaction) => {
    await enforceRateLimit(transaction, userId);
    return requireDocument(transaction, 'users', userId);
  });

  const results = await sendLocalisedPush(context, [user], getTestPushText, {});
  await deleteUnregisteredTokens(context, results);
  return {
    sentCount: getTokensWithStatus(results, 'sent').length,
    failedCount: getTokensWithStatus(results, 'failed').length,
  };
});

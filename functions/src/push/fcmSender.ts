import type { Messaging, SendResponse } from 'firebase-admin/messaging';
import * as logger from 'firebase-functions/logger';

import { ALERT_CHANNEL_ID } from '@/domain/alerts/pushMessage';

import { catchSendError } from './catchSendError';
import type { PushResult, PushSender } from './pushSender';

const MAX_TOKENS_PER_CALL = 500;

function getPushStatus(response: SendResponse | undefined): PushResult['status'] {
  if (response?.success) return 'sent';
  const errorCode = response?.error?.code;
  if (errorCode === 'messaging/registration-token-not-registered') return 'unregistered';
  logger.error(`FCM rejected a push with code ${errorCode}`);
  return 'failed';
}

export function createFcmSender(messaging: Pick<Messaging, 'sendEachForMulticast'>): PushSender {
  const sendBatch: PushSender['send'] = async (tokens, title, body, data) => {
    const { responses } = await messaging.sendEachForMulticast({
      tokens: tokens.map(({ token }) => token),
      // Android itself displays `notification` while the app is closed. On a tap,
      // expo-notifications passes `data` to the app unchanged.
      notification: { title, body },
      data: { ...data },
      android: {
        priority: 'high',
        // FCM stores a message for an offline phone, which would show the time of its arrival.
        notification: {
          channelId: ALERT_CHANNEL_ID,
          defaultSound: true,
          eventTimestamp: new Date(),
        },
      },
    });
    return tokens.map((pushToken, index) => ({
      pushToken,
      status: getPushStatus(responses[index]),
    }));
  };

  return {
    async send(tokens, title, body, data) {
      const results: PushResult[] = [];
      for (let startIndex = 0; startIndex < tokens.length; startIndex += MAX_TOKENS_PER_CALL) {
        const batch = tokens.slice(startIndex, startIndex + MAX_TOKENS_PER_CALL);
        results.push(...(await catchSendError(batch, () => sendBatch(batch, title, body, data))));
      }
      return results;
    },
  };
}

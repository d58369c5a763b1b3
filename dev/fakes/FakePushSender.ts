import type { PushData } from '@/domain/alerts/pushMessage';
import type { PushToken } from '@/domain/teams/types';
import type { PushResult, PushSender } from '@/functions/src/push/pushSender';

export interface SentPush {
  tokens: PushToken[];
  title: string;
  body: string;
  data: PushData;
}

/** Records messages in memory in place of FCM and APNs. */
export class FakePushSender implements PushSender {
  readonly sentPushes: SentPush[] = [];

  send(tokens: PushToken[], title: string, body: string, data: PushData): Promise<PushResult[]> {
    this.sentPushes.push({ tokens, title, body, data });
    return Promise.resolve(tokens.map((pushToken) => ({ pushToken, status: 'sent' })));
  }
}

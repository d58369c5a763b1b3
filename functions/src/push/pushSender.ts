import type { PushData } from '@/domain/alerts/pushMessage';
import type { PushToken } from '@/domain/teams/types';

export interface PushResult {
  pushToken: PushToken;
  /** `unregistered` is permanent and the token is deleted; `failed` may succeed on a retry. */
  status: 'sent' | 'unregistered' | 'failed';
}

/** The server half of the push gateway. */
export interface PushSender {
  send(tokens: PushToken[], title: string, body: string, data: PushData): Promise<PushResult[]>;
}

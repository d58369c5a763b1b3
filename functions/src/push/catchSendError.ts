import * as logger from 'firebase-functions/logger';

import type { PushToken } from '@/domain/teams/types';

import type { PushResult } from './pushSender';

/** Reports every token as `failed` if `send` throws, so that other sends keep their results. */
export async function catchSendError(
  tokens: PushToken[],
  send: () => Promise<PushResult[]>,
): Promise<PushResult[]> {
  try {
    return await send();
  } catch (error) {
    logger.error(`Push to ${tokens.length} tokens failed`, error);
    return tokens.map((pushToken) => ({ pushToken, status: 'failed' }));
  }
}

import type { PushToken } from '@/domain/teams/types';
import { SECOND_MS } from '@/domain/time';

import { rejectOnAbort } from '../core/rejectOnAbort';
import { catchSendError } from './catchSendError';
import type { PushSender } from './pushSender';

/** Below the timeout of every request that sends, so a stalled transport is recorded as failed. */
const SEND_TIMEOUT_MS = 20 * SECOND_MS;

/** Routes each token to its platform's sender. A failure of one sender does not affect the other. */
export function createPlatformSender(
  senders: Record<PushToken['platform'], PushSender>,
): PushSender {
  return {
    async send(tokens, title, body, data) {
      const signal = AbortSignal.timeout(SEND_TIMEOUT_MS);
      const results = await Promise.all(
        Object.entries(senders).map(([platform, sender]) => {
          const platformTokens = tokens.filter((token) => token.platform === platform);
          if (platformTokens.length === 0) return [];
          return catchSendError(platformTokens, () =>
            rejectOnAbort(sender.send(platformTokens, title, body, data), signal),
          );
        }),
      );
      return results.flat();
    },
  };
}

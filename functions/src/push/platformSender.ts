import type { PushToken } from '@/domain/teams/types';
import { SECOND_MS } from '@/domain/time';

import { catchSendError } from './catchSendError';
import type { PushResult, PushSender } from './pushSender';

/** Below the timeout of every function that sends, so a stalled transport is recorded as failed. */
const SEND_TIMEOUT_MS = 20 * SECOND_MS;

function rejectOnTimeout(results: Promise<PushResult[]>): Promise<PushResult[]> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`The transport did not respond within ${SEND_TIMEOUT_MS} ms`)),
      SEND_TIMEOUT_MS,
    );
    void results.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Routes each token to its platform's sender. A failure of one sender does not affect the other. */
export function createPlatformSender(
  senders: Record<PushToken['platform'], PushSender>,
): PushSender {
  return {
    async send(tokens, title, body, data) {
      const results = await Promise.all(
        Object.entries(senders).map(([platform, sender]) => {
          const platformTokens = tokens.filter((token) => token.platform === platform);
          if (platformTokens.length === 0) return [];
          return catchSendError(platformTokens, () =>
            rejectOnTimeout(sender.send(platformTokens, title, body, data)),
          );
        }),
      );
      return results.flat();
    },
  };
}

import type { PushToken } from '@/domain/teams/types';

import { catchSendError } from './catchSendError';
import type { PushSender } from './pushSender';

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
            sender.send(platformTokens, title, body, data),
          );
        }),
      );
      return results.flat();
    },
  };
}

import { Notification, type Provider, type ResponseFailure } from '@parse/node-apn';
import * as logger from 'firebase-functions/logger';

import type { PushResult, PushSender } from './pushSender';

type ApnsProvider = Pick<Provider, 'send' | 'shutdown'>;

const UNREGISTERED_HTTP_STATUS = 410;

function getFailureStatus(failure: ResponseFailure | undefined): PushResult['status'] {
  if (failure?.status === UNREGISTERED_HTTP_STATUS) return 'unregistered';
  const reason = failure?.response?.reason ?? failure?.error?.message;
  logger.error(`APNs rejected a push with status ${failure?.status} and reason ${reason}`);
  return 'failed';
}

/** `createProvider` throws on an invalid key. Calling it from `send` limits that to iOS pushes. */
export function createApnsSender(createProvider: () => ApnsProvider, bundleId: string): PushSender {
  let sharedProvider: ApnsProvider | null = null;

  return {
    async send(tokens, title, body, data) {
      const notification = new Notification();
      notification.topic = bundleId;
      notification.pushType = 'alert';
      notification.alert = { title, body };
      notification.sound = 'default';
      notification.aps['interruption-level'] = 'time-sensitive';
      // On iOS, expo-notifications takes a remote notification's data from the key `body`.
      notification.payload = { body: data };

      const provider = (sharedProvider ??= createProvider());
      const { sent, failed } = await provider.send(
        notification,
        tokens.map(({ token }) => token),
      );
      // An idle instance's connection can be dropped silently, and node-apn keeps it after a timeout.
      if (provider === sharedProvider && failed.some(({ response }) => response === undefined)) {
        sharedProvider = null;
        void provider.shutdown();
      }

      const sentTokens = new Set(sent.map(({ device }) => device));
      const failures = new Map(failed.map((failure) => [failure.device, failure]));
      return tokens.map((pushToken) => ({
        pushToken,
        status: sentTokens.has(pushToken.token)
          ? 'sent'
          : getFailureStatus(failures.get(pushToken.token)),
      }));
    },
  };
}

import type { BatchResponse, MulticastMessage } from 'firebase-admin/messaging';

import { createFcmSender } from './fcmSender';

jest.mock('firebase-functions/logger');

function createMessaging(errorCode?: string) {
  const response = errorCode ? { success: false, error: { code: errorCode } } : { success: true };
  return {
    sendEachForMulticast: jest.fn(
      async ({ tokens }: MulticastMessage) =>
        ({ responses: tokens.map(() => response) }) as BatchResponse,
    ),
  };
}

function sendPush(messaging: ReturnType<typeof createMessaging>, tokenCount: number) {
  const tokens = Array.from({ length: tokenCount }, (_, index) => ({
    platform: 'android' as const,
    token: `token-${index}`,
  }));
  return createFcmSender(messaging).send(tokens, 'Title', 'Body', { greenhouseId: 'melon-house' });
}

describe('createFcmSender', () => {
  it('sends a high-priority notification on the alerts channel', async () => {
    const messaging = createMessaging();

    await sendPush(messaging, 1);

    expect(messaging.sendEachForMulticast).toHaveBeenCalledWith({
      tokens: ['token-0'],
      notification: { title: 'Title', body: 'Body' },
      data: { greenhouseId: 'melon-house' },
      android: {
        priority: 'high',
        notification: { channelId: 'alerts', defaultSound: true, eventTimestamp: expect.any(Date) },
      },
    });
  });

  it.each([
    [500, [500]],
    [501, [500, 1]],
  ])('splits %d tokens into calls of %j', async (tokenCount, expected) => {
    const messaging = createMessaging();

    await sendPush(messaging, tokenCount);

    const { calls } = messaging.sendEachForMulticast.mock;
    expect(calls.map(([message]) => message.tokens.length)).toEqual(expected);
  });

  it.each([
    [undefined, 'sent'],
    ['messaging/registration-token-not-registered', 'unregistered'],
    ['messaging/invalid-argument', 'failed'],
    ['messaging/server-unavailable', 'failed'],
  ])('maps the error code %s to %s', async (errorCode, status) => {
    expect(await sendPush(createMessaging(errorCode), 1)).toMatchObject([{ status }]);
  });

  it('sends the second batch when the first call throws', async () => {
    const messaging = createMessaging();
    messaging.sendEachForMulticast.mockRejectedValueOnce(new Error('Timeout'));

    const results = await sendPush(messaging, 501);

    expect(results.slice(-2)).toMatchObject([{ status: 'failed' }, { status: 'sent' }]);
  });
});

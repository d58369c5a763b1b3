import type { Notification, ResponseFailure } from '@parse/node-apn';

import { createApnsSender } from './apnsSender';

jest.mock('firebase-functions/logger');

const token = 'a1b2c3';

async function sendPush(failure?: Omit<ResponseFailure, 'device'>) {
  const send = jest.fn(async (_notification: Notification) => ({
    sent: failure ? [] : [{ device: token }],
    failed: failure ? [{ device: token, ...failure }] : [],
  }));
  const sender = createApnsSender(() => ({ send }), 'com.example.tonkla');
  const results = await sender.send([{ platform: 'ios', token }], 'Title', 'Body', {
    greenhouseId: 'melon-house',
  });
  return { results, notification: send.mock.calls[0]?.[0] };
}

describe('createApnsSender', () => {
  it('serialises a visible alert with its data under the key body', async () => {
    const { notification } = await sendPush();

    expect(JSON.parse(JSON.stringify(notification))).toEqual({
      aps: {
        alert: { title: 'Title', body: 'Body' },
        sound: 'default',
        'interruption-level': 'time-sensitive',
      },
      body: { greenhouseId: 'melon-house' },
    });
  });

  it('addresses the bundle ID for immediate delivery', async () => {
    const { notification } = await sendPush();

    expect(notification).toMatchObject({
      topic: 'com.example.tonkla',
      pushType: 'alert',
      priority: 10,
    });
  });

  it.each([
    [undefined, 'sent'],
    [{ status: 410, response: { reason: 'Unregistered' } }, 'unregistered'],
    [{ status: 400, response: { reason: 'BadDeviceToken' } }, 'failed'],
    [{ error: new Error('Timeout') }, 'failed'],
  ])('maps the failure %j to %s', async (failure, status) => {
    const { results } = await sendPush(failure);

    expect(results).toMatchObject([{ status }]);
  });
});

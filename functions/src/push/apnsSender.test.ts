import type { Notification, ResponseFailure } from '@parse/node-apn';

import { createApnsSender } from './apnsSender';

jest.mock('firebase-functions/logger');

const token = 'a1b2c3';

type Failure = Omit<ResponseFailure, 'device'>;

function createSender(failure?: Failure) {
  const send = jest.fn(async (_notification: Notification) => ({
    sent: failure ? [] : [{ device: token }],
    failed: failure ? [{ device: token, ...failure }] : [],
  }));
  const createProvider = jest.fn(() => ({ send, shutdown: jest.fn() }));
  const sender = createApnsSender(createProvider, 'com.example.tonkla');

  async function sendPush() {
    const results = await sender.send([{ platform: 'ios', token }], 'Title', 'Body', {
      greenhouseId: 'melon-house',
    });
    return { results, notification: send.mock.calls[0]?.[0] };
  }

  return { createProvider, sendPush };
}

describe('createApnsSender', () => {
  it('serialises a visible alert with its data under the key body', async () => {
    const { notification } = await createSender().sendPush();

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
    const { notification } = await createSender().sendPush();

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
    const { results } = await createSender(failure).sendPush();

    expect(results).toMatchObject([{ status }]);
  });

  it.each([
    ['a success', 1, undefined],
    ['a refusal', 1, { status: 400, response: { reason: 'BadDeviceToken' } }],
    ['a timeout', 2, { error: new Error('apn write timeout') }],
  ])('after %s, has opened %d connections for two pushes', async (_, expected, failure) => {
    const { createProvider, sendPush } = createSender(failure);
    await sendPush();

    await sendPush();

    expect(createProvider).toHaveBeenCalledTimes(expected);
  });
});

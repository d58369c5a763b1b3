import { FakePushSender } from '@/dev/fakes/FakePushSender';

import { createPlatformSender } from './platformSender';

jest.mock('firebase-functions/logger');

const androidToken = { platform: 'android', token: 'android-token' } as const;
const iosToken = { platform: 'ios', token: 'ios-token' } as const;

afterEach(() => jest.useRealTimers());

describe('createPlatformSender', () => {
  it('calls only the sender for the platform of a token', async () => {
    const senders = { android: new FakePushSender(), ios: new FakePushSender() };

    await createPlatformSender(senders).send([iosToken], 'Title', 'Body', {});

    expect(senders).toMatchObject({
      android: { sentPushes: [] },
      ios: { sentPushes: [{ tokens: [iosToken] }] },
    });
  });

  it('keeps the results of one sender when the other throws', async () => {
    const sender = createPlatformSender({
      android: new FakePushSender(),
      ios: { send: () => Promise.reject(new Error('Invalid key')) },
    });

    expect(await sender.send([androidToken, iosToken], 'Title', 'Body', {})).toEqual([
      { pushToken: androidToken, status: 'sent' },
      { pushToken: iosToken, status: 'failed' },
    ]);
  });

  it('reports a transport that stalls for 20 seconds as failed', async () => {
    jest.useFakeTimers();
    const sender = createPlatformSender({
      android: new FakePushSender(),
      ios: { send: () => new Promise(() => undefined) },
    });

    const results = sender.send([androidToken, iosToken], 'Title', 'Body', {});
    await jest.advanceTimersByTimeAsync(20_000);

    expect(await results).toMatchObject([{ status: 'sent' }, { status: 'failed' }]);
  });
});

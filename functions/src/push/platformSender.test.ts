import { FakePushSender } from '@/dev/fakes/FakePushSender';

import { createPlatformSender } from './platformSender';

jest.mock('firebase-functions/logger');

const androidToken = { platform: 'android', token: 'android-token' } as const;
const iosToken = { platform: 'ios', token: 'ios-token' } as const;

afterEach(() => jest.restoreAllMocks());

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

  it('reports a transport that stalls until the timeout as failed', async () => {
    const signal = AbortSignal.timeout(1);
    jest.spyOn(AbortSignal, 'timeout').mockReturnValue(signal);
    const sender = createPlatformSender({
      android: new FakePushSender(),
      ios: { send: () => new Promise(() => undefined) },
    });

    const results = await sender.send([androidToken, iosToken], 'Title', 'Body', {});

    expect(results).toMatchObject([{ status: 'sent' }, { status: 'failed' }]);
  });
});

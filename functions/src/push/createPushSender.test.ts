import { Provider } from '@parse/node-apn';
import type { App } from 'firebase-admin/app';

import { createPushSender } from './createPushSender';

jest.mock('firebase-functions/logger');
jest.mock('firebase-admin/messaging', () => ({ getMessaging: jest.fn() }));
jest.mock('@parse/node-apn', () => ({
  ...jest.requireActual('@parse/node-apn'),
  Provider: jest.fn(() => ({ send: async () => ({ sent: [{ device: 'a1b2' }], failed: [] }) })),
}));

function sendIosPush(environment: Record<string, string> = {}) {
  jest.replaceProperty(process, 'env', { ...process.env, APNS_KEY: 'key', ...environment });
  return createPushSender({} as App).send(
    [{ platform: 'ios', token: 'a1b2' }],
    'Title',
    'Body',
    {},
  );
}

describe('createPushSender', () => {
  it.each([true, false])('passes APNS_PRODUCTION=%s to the provider', async (production) => {
    await sendIosPush({ APNS_PRODUCTION: String(production) });

    expect(Provider).toHaveBeenLastCalledWith(expect.objectContaining({ production }));
  });

  it('reports a failed push, and does not throw, when APNS_KEY is invalid', async () => {
    jest.mocked(Provider).mockImplementationOnce(() => {
      throw new Error('Failed to generate token');
    });

    expect(await sendIosPush()).toMatchObject([{ status: 'failed' }]);
  });
});

import { mockNextPushStatus } from '@/test/server/alerts';
import { createTestContext } from '@/test/server/testContext';

describe('sendTestPush', () => {
  it('sends only to the caller, in their language', async () => {
    const context = await createTestContext();
    const pushTokens = [{ platform: 'ios' as const, token: 'viewer-token' }];
    const viewer = await context.addMember('viewer', { user: { pushTokens, locale: 'th' } });

    await context.callFunction('sendTestPush', {}, viewer);

    expect(context.pushSender.sentPushes).toMatchObject([
      { tokens: pushTokens, title: 'การแจ้งเตือนใช้งานได้แล้ว' },
    ]);
  });

  it.each([
    ['sent', { sentCount: 1, failedCount: 0 }],
    ['failed', { sentCount: 0, failedCount: 1 }],
    ['unregistered', { sentCount: 0, failedCount: 0 }],
  ] as const)('reports the result %s as %j', async (status, expected) => {
    const context = await createTestContext();
    mockNextPushStatus(context, () => status);

    expect(await context.callFunction('sendTestPush', {})).toEqual(expected);
  });

  it('refuses a second call within 10 seconds', async () => {
    const context = await createTestContext();
    await context.callFunction('sendTestPush', {});
    context.advanceTime(9999);

    const call = context.callFunction('sendTestPush', {});

    await expect(call).rejects.toMatchObject({ details: { reason: 'rateLimited' } });
  });

  it('accepts a second call after 10 seconds', async () => {
    const context = await createTestContext();
    await context.callFunction('sendTestPush', {});
    context.advanceTime(10_000);

    await context.callFunction('sendTestPush', {});

    expect(context.pushSender.sentPushes).toHaveLength(2);
  });
});

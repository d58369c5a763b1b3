import { createTestContext, type TestContext } from '@/test/server/testContext';

const ownerToken = { platform: 'android', token: 'owner-token' } as const;

async function listTokens(context: TestContext, userId: string) {
  const user = await context.getDocument('users', userId);
  return user?.pushTokens.map(({ token }) => token);
}

describe('registerPushToken', () => {
  it('adds the token of a second phone', async () => {
    const context = await createTestContext();

    await context.callFunction('registerPushToken', { platform: 'android', token: 'c-1:APA9_1b' });

    expect(await listTokens(context, 'owner')).toEqual(['owner-token', 'c-1:APA9_1b']);
  });

  it('stores a repeated token once', async () => {
    const context = await createTestContext();

    await context.callFunction('registerPushToken', ownerToken);

    expect(await listTokens(context, 'owner')).toEqual(['owner-token']);
  });

  it('moves a token from the previous user of the phone', async () => {
    const context = await createTestContext();
    const viewer = await context.addMember('viewer');

    await context.callFunction(
      'registerPushToken',
      { token: 'owner-token', platform: 'android' },
      viewer,
    );

    expect(await listTokens(context, 'owner')).toEqual([]);
    expect(await listTokens(context, 'viewer')).toEqual(['owner-token']);
  });

  it('drops the oldest of more than 10 tokens', async () => {
    const context = await createTestContext();
    const pushTokens = [...'abcdefghij'].map((token) => ({ platform: 'ios' as const, token }));
    const viewer = await context.addMember('viewer', { user: { pushTokens } });

    await context.callFunction('registerPushToken', { platform: 'ios', token: 'k' }, viewer);

    expect(await listTokens(context, 'viewer')).toEqual([...'bcdefghijk']);
  });

  it.each([
    ['an empty token', ''],
    ['a token with a slash', 'a/b'],
    ['a token of 513 characters', 'a'.repeat(513)],
  ])('refuses %s', async (_description, token) => {
    const context = await createTestContext();

    const call = context.callFunction('registerPushToken', { platform: 'ios', token });

    await expect(call).rejects.toMatchObject({ code: 'invalid-argument' });
  });
});

describe('unregisterPushToken', () => {
  it('removes the token of the caller', async () => {
    const context = await createTestContext();

    await context.callFunction('unregisterPushToken', ownerToken);

    expect(await listTokens(context, 'owner')).toEqual([]);
  });

  it('does not remove the token of another user', async () => {
    const context = await createTestContext();
    const viewer = await context.addMember('viewer');

    await context.callFunction('unregisterPushToken', ownerToken, viewer);

    expect(await listTokens(context, 'owner')).toEqual(['owner-token']);
  });
});

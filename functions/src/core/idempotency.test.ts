import { TestContext } from '@/test/server/testContext';

import { runIdempotentTransaction } from './idempotency';

let context: TestContext;

beforeEach(() => {
  context = new TestContext();
});

function runRequest(userId: string, requestId: string | undefined, handler: () => Promise<string>) {
  const callContext = { ...context.getRequestContext(), caller: context.buildCaller(userId) };
  return runIdempotentTransaction(callContext, 'createGreenhouse', requestId, handler);
}

describe('runIdempotentTransaction', () => {
  it.each([
    ['owner', 'a', 'first'],
    ['owner', 'b', 'second'],
    ['manager', 'a', 'second'],
  ])(
    "after the owner's request a, gives %s with request %s the %s result",
    async (userId, requestId, expected) => {
      await runRequest('owner', 'a', async () => 'first');

      expect(await runRequest(userId, requestId, async () => 'second')).toBe(expected);
    },
  );

  it('runs every request that has no requestId', async () => {
    await runRequest('owner', undefined, async () => 'first');

    expect(await runRequest('owner', undefined, async () => 'second')).toBe('second');
  });

  it('runs a request again after it failed', async () => {
    await Promise.allSettled([runRequest('owner', 'a', () => Promise.reject(new Error('Failed')))]);

    expect(await runRequest('owner', 'a', async () => 'second')).toBe('second');
  });
});

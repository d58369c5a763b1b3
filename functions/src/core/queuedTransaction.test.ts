import { DEVICE_ID } from '@/test/builders/devices';
import { TestContext } from '@/test/server/testContext';

import { runQueuedTransaction } from './queuedTransaction';

it('runs the next transaction after a stalled one has timed out', async () => {
  const context = new TestContext().getRequestContext();
  const stalledResult = runQueuedTransaction(
    { ...context, signal: AbortSignal.timeout(50) },
    DEVICE_ID,
    () => new Promise(() => undefined),
  );

  const nextResult = runQueuedTransaction(context, DEVICE_ID, async () => 'committed');

  expect(await Promise.allSettled([stalledResult, nextResult])).toMatchObject([
    { reason: { name: 'TimeoutError' } },
    { value: 'committed' },
  ]);
});

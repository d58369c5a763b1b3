import { RAW_RETENTION_MS } from '@/domain/readings/retention';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { buildReading } from '@/test/builders/devices';
import { NOW } from '@/test/builders/organisation';
import { addPairedDevice } from '@/test/server/devices';
import { listHourlyAggregates, listReadings, storeReadings } from '@/test/server/readings';
import { createTestContext } from '@/test/server/testContext';

import { deleteExpiredReadings } from './deleteExpiredReadings';

async function createContextWithReadingAt(ts) {
  const context = await createTestContext();
  await storeReadings(context, [buildReading({ ts })]);
  return context;
}

describe('deleteExpiredReadings', () => {
  it.each([
    [366, 1],
    [367, 0],
  ])('of a reading that is %d days old keeps %d', async (ageDays, expectedCount) => {
    const context = await createContextWithReadingAt(NOW - ageDays * DAY_MS);

    await context.runJob('runHourlyJob');

    expect(await listReadings(context)).toHaveLength(expectedCount);
  });

  it('keeps the aggregates of a deleted day', async () => {
    const context = await createContextWithReadingAt(NOW - 400 * DAY_MS);

    await context.runJob('runHourlyJob');

    expect(await listHourlyAggregates(context)).toHaveLength(1);
  });

  it('keeps an expired day that is not aggregated', async () => {
    const context = await createContextWithReadingAt(NOW - 400 * DAY_MS);

    await deleteExpiredReadings(context.getRequestContext());

    expect(await listReadings(context)).toHaveLength(1);
  });

  it('keeps the whole aggregate when a reading at the retention limit commits after the job', async () => {
    const receiptTime = Date.parse('2027-01-11T23:59:59Z');
    const ts = receiptTime - RAW_RETENTION_MS;
    const context = await createContextWithReadingAt(ts - 1000);
    const device = await addPairedDevice(context);
    context.now = receiptTime + HOUR_MS;
    await context.runJob('runHourlyJob');
    context.now = receiptTime;
    await device.sendBatch([{ ts }]);

    await context.runJob('runHourlyJob');

    expect(await listHourlyAggregates(context)).toMatchObject([
      { metrics: { airTempC: { count: 2 } } },
    ]);
  });

  it('keeps the aggregate of a deleted day when a reading is sent for it', async () => {
    const ts = NOW - 367 * DAY_MS;
    const context = await createContextWithReadingAt(ts);
    const device = await addPairedDevice(context);
    await context.runJob('runHourlyJob');
    await device.sendBatch([{ ts: ts + 1000, airTempC: 50 }]);

    await context.runJob('runHourlyJob');

    expect(await listHourlyAggregates(context)).toMatchObject([
      { metrics: { airTempC: { sum: 28.5 } } },
    ]);
  });
});

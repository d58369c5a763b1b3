import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { NOW } from '@/test/builders/organisation';
import { buildReadings } from '@/test/builders/readings';
import { createControlFixture } from '@/test/server/control';
import { addPairedDevice } from '@/test/server/devices';
import {
  buildExportInput,
  listHourlyAggregates,
  listReadings,
  storeReadings,
} from '@/test/server/readings';
import { createTestContext } from '@/test/server/testContext';

import { crashAfterCommits } from './commits';

jest.mock('firebase-functions/logger');

function buildDailyReadings(count: number) {
  return buildReadings({ startTime: NOW - count * DAY_MS, count, intervalMs: DAY_MS });
}

it('stores the rest of a batch that crashed between its commits', async () => {
  const context = await createTestContext();
  const device = await addPairedDevice(context);
  const rows = buildDailyReadings(10).map(({ ts }) => ({ ts }));
  await crashAfterCommits(1, () => device.sendBatch(rows));

  const { body } = await device.sendBatch(rows);

  expect(body.storedCount).toBe(2);
  expect(await listReadings(context)).toHaveLength(10);
});

it.each([0, 1])(
  'records one run when a result is retried after %d commits',
  async (commitCount) => {
    const pump = await createControlFixture('pump');
    await pump.startEquipment();
    pump.context.advanceTime(MINUTE_MS);
    const { commandId } = await pump.switchEquipment('off');
    await pump.pollCommands();
    await crashAfterCommits(commitCount, () => pump.sendResult(commandId, 'done'));

    await pump.sendResult(commandId, 'done');

    expect(await pump.context.listDocuments('equipmentRuns')).toMatchObject([
      { rows: '[[882000,60]]' },
    ]);
  },
);

it.each([0, 1, 2])(
  'aggregates each reading once when the job crashed after %d of 3 days',
  async (commitCount) => {
    const context = await createTestContext();
    await storeReadings(context, buildDailyReadings(3));
    await crashAfterCommits(commitCount, () => context.runJob('runHourlyJob'));
    expect(await listHourlyAggregates(context)).toHaveLength(commitCount);

    await context.runJob('runHourlyJob');

    const aggregates = await listHourlyAggregates(context);
    expect(aggregates.map(({ metrics }) => metrics.airTempC?.count)).toEqual([1, 1, 1]);
  },
);

describe.each([0, 1])('an export that crashes after %d commits and is retried', (commitCount) => {
  async function retryCrashedExport() {
    const context = await createTestContext();
    await addPairedDevice(context);
    await storeReadings(context, buildDailyReadings(3));
    const input = buildExportInput({ startTime: '2027-01-01T00:00:00Z', requestId: 'request' });
    await crashAfterCommits(commitCount, () => context.callFunction('exportReadings', input));
    return { context, page: await context.callFunction('exportReadings', input) };
  }

  it('returns every row', async () => {
    const { page } = await retryCrashedExport();

    expect(page).toMatchObject({ rowCount: 3, nextCursor: null });
  });

  it('is logged once', async () => {
    const { context } = await retryCrashedExport();

    expect(await context.listDocuments('logEntries')).toMatchObject([{ action: 'exportReadings' }]);
  });
});

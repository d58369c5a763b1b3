import * as logger from 'firebase-functions/logger';

import { DAY_MS } from '@/domain/time';
import { buildReading } from '@/test/builders/devices';
import { buildGreenhouse, NOW } from '@/test/builders/organisation';
import { buildDayDocument, buildReadings } from '@/test/builders/readings';
import { addPairedDevice } from '@/test/server/devices';
import { listHourlyAggregates, storeReadings } from '@/test/server/readings';
import { createTestContext } from '@/test/server/testContext';

import { aggregateMarkedDays, AGGREGATION_PAGE_SIZE } from './aggregateMarkedDays';

jest.mock('firebase-functions/logger');

function runAggregation(context) {
  return aggregateMarkedDays(context.getRequestContext());
}

async function createAggregatedContext(readings = [buildReading()]) {
  const context = await createTestContext();
  await storeReadings(context, readings);
  await runAggregation(context);
  return context;
}

describe('aggregateMarkedDays', () => {
  it('aggregates several days of two months', async () => {
    const startTime = Date.parse('2026-12-30T05:00:00Z');
    const readings = buildReadings({ startTime, count: 4, intervalMs: DAY_MS });

    const hours = await listHourlyAggregates(await createAggregatedContext(readings));

    expect(hours.map((hour) => hour.hourStart)).toEqual(readings.map((reading) => reading.ts));
  });

  it('unmarks an aggregated day', async () => {
    const context = await createAggregatedContext();

    expect(await context.listDocuments('readings')).toMatchObject([{ needsAggregation: false }]);
  });

  it("uses the hours of the greenhouse's time zone", async () => {
    const context = await createTestContext();
    await context.setDocument('greenhouses', buildGreenhouse({ timezone: 'Asia/Kathmandu' }));
    await storeReadings(context, [buildReading()]);

    await runAggregation(context);

    const hourStart = Date.parse('2027-01-11T10:00:00+05:45');
    expect(await listHourlyAggregates(context)).toMatchObject([{ hourStart }]);
  });

  it('recomputes an hour after a late reading', async () => {
    const ts = NOW - 40 * DAY_MS;
    const context = await createAggregatedContext([buildReading({ ts, airTempC: 20 })]);
    const device = await addPairedDevice(context);
    await device.sendBatch([{ ts: ts + 1000, airTempC: 40 }]);

    await runAggregation(context);

    const [hour] = await listHourlyAggregates(context);
    expect(hour.metrics.airTempC).toEqual({ count: 2, sum: 60, min: 20, max: 40 });
  });

  it('counts each reading once when runs overlap each other and an ingest', async () => {
    const context = await createTestContext();
    const device = await addPairedDevice(context);
    await storeReadings(context, [buildReading()]);
    await Promise.all([
      runAggregation(context),
      runAggregation(context),
      device.sendReading({ ts: NOW + 1000 }),
    ]);

    await runAggregation(context);

    expect(await listHourlyAggregates(context)).toMatchObject([
      { metrics: { airTempC: { count: 2 } } },
    ]);
  });

  it('writes nothing for a deleted greenhouse', async () => {
    const context = await createTestContext();
    await storeReadings(context, [buildReading()], { greenhouseId: 'deleted-house' });

    await runAggregation(context);

    expect(await context.listDocuments('hourlyReadings')).toEqual([]);
  });

  it('continues after a whole page of days that fail', async () => {
    const context = await createTestContext();
    const unreadableDays = Array.from({ length: AGGREGATION_PAGE_SIZE }, (_, index) =>
      buildDayDocument({ id: `A${index}`, deviceId: `A${index}`, formatVersion: 2 }),
    );
    await context.setDocuments('readings', unreadableDays);
    await storeReadings(context, [buildReading()]);

    await runAggregation(context);

    expect(await listHourlyAggregates(context)).toMatchObject([{ hourStart: NOW }]);
  });

  it('logs a day that fails', async () => {
    const context = await createTestContext();
    await context.setDocument('readings', buildDayDocument({ formatVersion: 2 }));

    await runAggregation(context);

    expect(logger.error).toHaveBeenCalledWith(
      'aggregateMarkedDays failed for item K7M4X9PA_2027-01-11',
      expect.objectContaining({ message: expect.stringContaining('formatVersion 2') }),
    );
  });
});

import { decodeHistory } from '@/domain/history/historyData';
import { planHistory } from '@/domain/history/plan';
import { resolveRange, type RangePreset } from '@/domain/history/ranges';
import { buildSeries } from '@/domain/history/series';
import { calculateStatistics } from '@/domain/history/statistics';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { buildHistoryQueries } from '@/firebase/history';
import { createDatabaseClient } from '@/firebase/sdk/databaseClient';
import { buildReading } from '@/test/builders/devices';
import { GREENHOUSE_ID, NOW } from '@/test/builders/organisation';
import { buildReadings, DEVICE_SCOPE } from '@/test/builders/readings';
import { storeReadings } from '@/test/server/readings';

import type { CallerName } from './callers';
import { createClientEnvironment, type ClientEnvironment } from './clientEnvironment';

let environment: ClientEnvironment;

/** Aggregated readings from 40, 30, 20, 10 and 0 days ago, and an unaggregated one from 3 days ago. */
beforeAll(async () => {
  environment = await createClientEnvironment();
  const { context } = environment;
  await context.addMember('viewer', { greenhouseIds: [GREENHOUSE_ID] });
  const startTime = NOW - 40 * DAY_MS - HOUR_MS;
  await storeReadings(context, buildReadings({ startTime, count: 5, intervalMs: 10 * DAY_MS }));
  await context.runJob('runHourlyJob');
  await storeReadings(context, [buildReading({ ts: NOW - 3 * DAY_MS })]);
});
afterAll(() => environment.closeClients());

async function loadStatistics(callerName: CallerName, kind: RangePreset) {
  const { fetchDocuments } = createDatabaseClient(environment.getClient(callerName));
  const plan = planHistory(resolveRange({ kind }, 'Asia/Bangkok', NOW), NOW);
  const queries = buildHistoryQueries(DEVICE_SCOPE, plan);
  const [days, markedDays, months] = await Promise.all(
    [queries.days, queries.markedDays, queries.months].map((query) =>
      query ? fetchDocuments(query) : [],
    ),
  );
  const data = decodeHistory(plan, { days: [...days, ...markedDays], months }, 'Asia/Bangkok');
  return calculateStatistics(buildSeries(data, 'airTempC'));
}

describe.each<[RangePreset, number]>([
  ['24h', 1],
  ['7d', 2],
  ['30d', 4],
])('the history queries of %s', (kind, readingCount) => {
  it('return every reading of the range to a Viewer of the greenhouse', async () => {
    expect(await loadStatistics('viewer', kind)).toMatchObject({ readingCount });
  });

  it('are denied to a member of another greenhouse', async () => {
    await expect(loadStatistics('restrictedMember', kind)).rejects.toMatchObject({
      reason: 'permissionDenied',
    });
  });
});

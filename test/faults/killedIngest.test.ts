import { spawnSync } from 'node:child_process';

import { PUSH_LEASE_MS } from '@/domain/alerts/pushPolicy';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { buildThreshold } from '@/test/builders/alerts';
import { buildReading } from '@/test/builders/devices';
import { createControlFixture, type ControlFixture } from '@/test/server/control';
import { listReadings } from '@/test/server/readings';

jest.mock('firebase-functions/logger');

/** Returns the count of pushes that the process sent before it was killed. */
function ingestInKilledProcess(
  { context: { projectId, now }, device }: ControlFixture,
  reading: object,
  commitCount: number,
) {
  const body = { deviceId: device.deviceId, ...reading };
  const request = { method: 'POST', path: '/readings', bearerToken: device.secret, body };
  const input = JSON.stringify({ projectId, now, request, commitCount });
  const { signal, stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'test/faults/ingestProcess.ts', input],
    { encoding: 'utf8', env: process.env },
  );
  if (signal !== 'SIGKILL') throw new Error(`The process exited without SIGKILL: ${stderr}`);
  return Number(stdout);
}

/** The reply is 429 until Firestore has released the locks of the killed transaction. */
async function retryReading({ device }: ControlFixture, reading: object) {
  let reply = await device.sendReading(reading);
  while (reply.status === 429) reply = await device.sendReading(reading);
}

/** The reading opens an alert and triggers a rule. */
async function killAndRetryIngest(commitCount: number) {
  const fan = await createControlFixture();
  const { context } = fan;
  await fan.saveRule();
  await context.setDocument(
    'thresholds',
    buildThreshold({ metric: 'airTempC', min: null, max: 35 }),
  );
  context.advanceTime(MINUTE_MS);
  const reading = buildReading({ ts: context.now, airTempC: 40 });

  const earlierPushCount = ingestInKilledProcess(fan, reading, commitCount);
  context.advanceTime(5 * SECOND_MS);
  await retryReading(fan, reading);
  await fan.runJobAfter(PUSH_LEASE_MS / MINUTE_MS);

  return {
    readingCount: (await listReadings(context)).length,
    alertCount: (await context.listDocuments('alerts')).length,
    switches: await fan.listSwitches(),
    pushCount: earlierPushCount + context.pushSender.sentPushes.length,
  };
}

describe.each([
  ['before the commit', 0, 1],
  ['before the push', 1, 1],
  ['before the push is recorded as sent', 2, 2],
  ['before the reply', 3, 1],
])('an ingest whose process is killed %s, once retried,', (_, commitCount, expectedPushCount) => {
  let outcome: Awaited<ReturnType<typeof killAndRetryIngest>>;

  beforeAll(async () => {
    outcome = await killAndRetryIngest(commitCount);
  });

  it('has stored one reading, one alert and one command', () => {
    expect(outcome).toMatchObject({
      readingCount: 1,
      alertCount: 1,
      switches: ['on ruleTriggered'],
    });
  });

  it(`has a push count of ${expectedPushCount} when the lease has expired`, () => {
    expect(outcome.pushCount).toBe(expectedPushCount);
  });
});

import { PUSH_LEASE_MS } from '@/domain/alerts/pushPolicy';
import { OFFLINE_TIMEOUT_MS } from '@/domain/devices/deviceStatus';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { GREENHOUSE_ID } from '@/test/builders/organisation';
import {
  acknowledgeAllAlerts,
  createAlertFixture,
  listAlerts,
  listPushedTokens,
  listPushTitles,
  mockNextPushStatus,
} from '@/test/server/alerts';
import { addPairedDevice } from '@/test/server/devices';
import type { TestContext } from '@/test/server/testContext';

import { Transaction } from '../core/transaction';
import { SCHEDULED_JOBS } from '../scheduledJobs';
import { sendDuePushes } from './sendDuePushes';

jest.mock('firebase-functions/logger');

function sendDuePushesAfter(context: TestContext, durationMs: number) {
  context.advanceTime(durationMs);
  return sendDuePushes(context.getRequestContext());
}

describe('a push within 30 minutes of the last one for its metric', () => {
  /** The first push is sent 6 minutes before the second alert opens. */
  async function createSuppressedPush() {
    const fixture = await createAlertFixture();
    await fixture.sendValues('airHumidityPct', [90, 80, 95]);
    return fixture;
  }

  it.each([
    [24 * MINUTE_MS - 1, 1],
    [24 * MINUTE_MS, 2],
  ])('after a further %d ms makes a total of %d', async (durationMs, expected) => {
    const { context } = await createSuppressedPush();

    await sendDuePushesAfter(context, durationMs);

    expect(context.pushSender.sentPushes).toHaveLength(expected);
  });

  it('states when its value was measured', async () => {
    const { context } = await createSuppressedPush();

    await sendDuePushesAfter(context, 24 * MINUTE_MS);

    expect(context.pushSender.sentPushes.map(({ body }) => body)).toEqual([
      'Melon House · maximum is 85\u00A0%',
      'Melon House · maximum is 85\u00A0% · measured at 12:09',
    ]);
  });

  it('stays due when the step has timed out', async () => {
    const { context } = await createSuppressedPush();
    jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(AbortSignal.abort());

    await sendDuePushesAfter(context, 24 * MINUTE_MS);

    expect(await context.listDocuments('pendingPushes')).toMatchObject([{ dueAt: context.now }]);
  });

  it('is dropped when its alert resolves', async () => {
    const { context, sendValues } = await createSuppressedPush();
    await sendValues('airHumidityPct', [80]);

    await sendDuePushesAfter(context, 30 * MINUTE_MS);

    expect(context.pushSender.sentPushes).toHaveLength(1);
    expect(await context.listDocuments('pendingPushes')).toEqual([]);
  });

  it('is dropped when its alert is acknowledged', async () => {
    const { context } = await createSuppressedPush();
    await acknowledgeAllAlerts(context);

    await sendDuePushesAfter(context, 30 * MINUTE_MS);

    expect(context.pushSender.sentPushes).toHaveLength(1);
  });

  it('is dropped when its greenhouse is deleted', async () => {
    const { context } = await createSuppressedPush();
    await context.firestore.doc(`greenhouses/${GREENHOUSE_ID}`).delete();

    await sendDuePushesAfter(context, 30 * MINUTE_MS);

    expect(context.pushSender.sentPushes).toHaveLength(1);
  });

  it('is suppressed when two devices exceed the limit at once', async () => {
    const { context, device } = await createAlertFixture();
    const devices = [device, await addPairedDevice(context, { id: 'B2B2B2B2' })];

    await Promise.all(devices.map((sender) => sender.sendReading({ airHumidityPct: 90 })));
    await sendDuePushesAfter(context, MINUTE_MS);

    expect(await listAlerts(context)).toHaveLength(2);
    expect(context.pushSender.sentPushes).toHaveLength(1);
  });
});

describe('overlapping runs', () => {
  it('send a deferred push once', async () => {
    const { context, sendValues } = await createAlertFixture();
    await sendValues('airHumidityPct', [90, 80, 95]);
    context.advanceTime(30 * MINUTE_MS);

    await Promise.all([sendDuePushesAfter(context, 0), sendDuePushesAfter(context, 0)]);

    expect(listPushTitles(context)).toEqual([
      'Air too humid: 90\u00A0%',
      'Air too humid: 95\u00A0%',
    ]);
  });
});

describe('a sender that throws', () => {
  async function createFailedPush() {
    const fixture = await createAlertFixture();
    jest.spyOn(fixture.context.pushSender, 'send').mockRejectedValueOnce(new Error('Timeout'));
    const response = await fixture.device.sendReading({ airHumidityPct: 90 });
    return { ...fixture, response };
  }

  it('fails neither the reading nor the alert', async () => {
    const { context, response } = await createFailedPush();

    expect(response.status).toBe(200);
    expect(await listAlerts(context)).toMatchObject([{ status: 'open' }]);
  });

  it('is called again by the next run, and not by later ones', async () => {
    const { context } = await createFailedPush();

    await sendDuePushesAfter(context, MINUTE_MS);
    await sendDuePushesAfter(context, 60 * MINUTE_MS);

    expect(listPushedTokens(context)).toEqual(['owner-token']);
  });

  it('does not start the 30-minute interval', async () => {
    const { context, sendValues } = await createFailedPush();

    await sendValues('airHumidityPct', [80, 95]);

    expect(listPushTitles(context)).toEqual(['Air too humid: 95\u00A0%']);
  });
});

describe('a failure of one transport', () => {
  it('is retried for the failed tokens only', async () => {
    const { context, sendValues } = await createAlertFixture();
    await context.addMember('viewer', {
      user: { pushTokens: [{ platform: 'ios', token: 'viewer-token' }] },
    });
    mockNextPushStatus(context, ({ platform }) => (platform === 'ios' ? 'failed' : 'sent'));
    await sendValues('airHumidityPct', [90]);

    await sendDuePushesAfter(context, MINUTE_MS);

    expect(listPushedTokens(context)).toEqual(['viewer-token']);
  });
});

describe('a crash', () => {
  it('between the commit and the send leaves the push to the next run', async () => {
    const { context, sendValues } = await createAlertFixture();
    const spy = jest.spyOn(Transaction.prototype, 'runPostCommitTasks').mockResolvedValue();
    await sendValues('airHumidityPct', [90]);
    spy.mockRestore();
    expect(listPushedTokens(context)).toEqual([]);

    await sendDuePushesAfter(context, MINUTE_MS);

    expect(listPushedTokens(context)).toEqual(['owner-token']);
  });

  it.each([
    [5 * MINUTE_MS - 1, []],
    [5 * MINUTE_MS, ['owner-token']],
  ])('during the send is followed after %d ms by a push to %j', async (durationMs, expected) => {
    const { context } = await createAlertFixture();
    context.advanceTime(OFFLINE_TIMEOUT_MS);
    await new Promise<void>((resolve) => {
      jest.spyOn(context.pushSender, 'send').mockImplementationOnce(() => {
        resolve();
        return new Promise(() => undefined);
      });
      void context.runJob('runMinuteJob');
    });

    await sendDuePushesAfter(context, durationMs);

    expect(listPushedTokens(context)).toEqual(expected);
  });

  it('is the only way for a lease to expire, because the job times out first', () => {
    const jobTimeoutMs = SCHEDULED_JOBS.runMinuteJob.timeoutSeconds * SECOND_MS;

    expect(PUSH_LEASE_MS).toBeGreaterThanOrEqual(jobTimeoutMs);
  });
});

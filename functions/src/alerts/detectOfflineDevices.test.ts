import { MINUTE_MS } from '@/domain/time';
import { buildDevice } from '@/test/builders/devices';
import { NOW } from '@/test/builders/organisation';
import { createAlertFixture, listAlerts, listPushTitles } from '@/test/server/alerts';
import { addPairedDevice, addPendingDevice } from '@/test/server/devices';
import { createTestContext, type TestContext } from '@/test/server/testContext';

import { detectOfflineDevices } from './detectOfflineDevices';

function runMinuteJobAfter(context: TestContext, durationMs: number) {
  context.advanceTime(durationMs);
  return context.runJob('runMinuteJob');
}

describe('device offline (acceptance check 4)', () => {
  it.each([
    [9 * MINUTE_MS - 1, 'online'],
    [9 * MINUTE_MS, 'offline'],
  ])('after %d ms without a reading stores the status %s', async (durationMs, status) => {
    const { context, device } = await createAlertFixture();

    await runMinuteJobAfter(context, durationMs);

    expect(await device.getDocument()).toMatchObject({ status });
  });

  it('opens one alert, however often the job runs', async () => {
    const { context } = await createAlertFixture();

    await runMinuteJobAfter(context, 9 * MINUTE_MS);
    await runMinuteJobAfter(context, 60 * MINUTE_MS);

    expect(await listAlerts(context)).toMatchObject([
      { bound: 'offline', status: 'open', lastReadingAt: NOW, isClockWrong: false },
    ]);
  });

  it('sends the push in the same run', async () => {
    const { context } = await createAlertFixture();

    await runMinuteJobAfter(context, 9 * MINUTE_MS);

    expect(context.pushSender.sentPushes).toMatchObject([
      { title: 'North controller is offline', body: 'Melon House · last reading 12:00' },
    ]);
  });

  it('resolves the alert on the next fresh reading', async () => {
    const { context, device } = await createAlertFixture();
    await runMinuteJobAfter(context, 9 * MINUTE_MS);

    await device.sendReading();

    expect(await listAlerts(context)).toMatchObject([{ status: 'resolved' }]);
  });
});

describe('a device with a wrong clock', () => {
  it('gets an alert that names the clock after 9 minutes of old readings', async () => {
    const { context, device } = await createAlertFixture();
    context.advanceTime(6 * MINUTE_MS);
    await device.sendReading({ ts: context.now - 60 * MINUTE_MS });

    await runMinuteJobAfter(context, 3 * MINUTE_MS);

    expect(listPushTitles(context)).toEqual(['North controller has the wrong time']);
  });

  it.each([-60, 60])(
    'has its open alert name the clock when it returns %d minutes off',
    async (clockErrorMin) => {
      const { context, device } = await createAlertFixture();
      await runMinuteJobAfter(context, 120 * MINUTE_MS);

      await device.sendReading({ ts: context.now + clockErrorMin * MINUTE_MS });

      expect(await listAlerts(context)).toMatchObject([{ status: 'open', isClockWrong: true }]);
    },
  );
});

describe('detectOfflineDevices', () => {
  it('ignores a device that has never sent a reading', async () => {
    const context = await createTestContext();
    await addPendingDevice(context);

    await runMinuteJobAfter(context, 60 * MINUTE_MS);

    expect(await listAlerts(context)).toEqual([]);
  });

  it.each([{ removedAt: NOW }, { greenhouseId: 'deleted-greenhouse' }])(
    'opens no alert for a device with %j',
    async (overrides) => {
      const context = await createTestContext();
      await context.setDocument('devices', buildDevice(overrides));

      await runMinuteJobAfter(context, 9 * MINUTE_MS);

      expect(await listAlerts(context)).toEqual([]);
    },
  );

  it('opens no alert when a reading arrives between the query and the transaction', async () => {
    const { context, device } = await createAlertFixture();
    context.advanceTime(9 * MINUTE_MS);
    jest.spyOn(context.firestore, 'runTransaction').mockImplementationOnce(async (handler) => {
      await device.sendReading();
      return context.firestore.runTransaction(handler);
    });

    await detectOfflineDevices(context.getRequestContext());

    expect(await device.getDocument()).toMatchObject({ status: 'online', lastSeenAt: context.now });
    expect(await listAlerts(context)).toEqual([]);
  });

  it('pushes for each device of a greenhouse', async () => {
    const { context } = await createAlertFixture();
    await addPairedDevice(context, { id: 'B2B2B2B2', name: 'Bed 4 probe' });

    await runMinuteJobAfter(context, 9 * MINUTE_MS);

    expect(listPushTitles(context).sort()).toEqual([
      'Bed 4 probe is offline',
      'North controller is offline',
    ]);
  });

  it('suppresses the push for a second outage within 30 minutes', async () => {
    const { context, device } = await createAlertFixture();
    await runMinuteJobAfter(context, 9 * MINUTE_MS);
    await device.sendReading();

    await runMinuteJobAfter(context, 9 * MINUTE_MS);

    expect(await listAlerts(context)).toHaveLength(2);
    expect(context.pushSender.sentPushes).toHaveLength(1);
  });

  it('yields one alert and one push when runs overlap', async () => {
    const { context } = await createAlertFixture();
    context.advanceTime(9 * MINUTE_MS);

    await Promise.all([context.runJob('runMinuteJob'), context.runJob('runMinuteJob')]);

    expect(await listAlerts(context)).toHaveLength(1);
    expect(context.pushSender.sentPushes).toHaveLength(1);
  });
});

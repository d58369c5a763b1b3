import type { Threshold } from '@/domain/alerts/types';
import { READING_INTERVAL_MS } from '@/domain/devices/deviceStatus';
import type { SensorMetricKey } from '@/domain/metrics';
import type { PushToken } from '@/domain/teams/types';
import type { PushResult } from '@/functions/src/push/pushSender';
import { buildThreshold } from '@/test/builders/alerts';

import { addPairedDevice } from './devices';
import { createTestContext, type TestContext } from './testContext';

/** Adds one online device and, unless `threshold` says otherwise, a humidity maximum of 85. */
export async function createAlertFixture(threshold: Partial<Threshold> = {}) {
  const context = await createTestContext();
  const [device] = await Promise.all([
    addPairedDevice(context),
    context.setDocument(
      'thresholds',
      buildThreshold({ metric: 'airHumidityPct', min: null, max: 85, ...threshold }),
    ),
  ]);

  /** Advances the time by one reading interval before each value. */
  async function sendValues(metric: SensorMetricKey, values: (number | null)[]) {
    for (const value of values) {
      context.advanceTime(READING_INTERVAL_MS);
      await device.sendReading({ [metric]: value });
    }
  }

  return { context, device, sendValues };
}

/** Oldest first. */
export async function listAlerts(context: TestContext) {
  const alerts = await context.listDocuments('alerts');
  return alerts.sort((first, second) => first.openedAt - second.openedAt);
}

export function listPushTitles(context: TestContext) {
  return context.pushSender.sentPushes.map(({ title }) => title);
}

/** One entry per notification, sorted. */
export function listPushedTokens(context: TestContext) {
  const pushTokens = context.pushSender.sentPushes.flatMap(({ tokens }) => tokens);
  return pushTokens.map(({ token }) => token).sort();
}

/** Sets the result of the next send, which is not recorded in `sentPushes`. */
export function mockNextPushStatus(
  context: TestContext,
  getStatus: (pushToken: PushToken) => PushResult['status'],
) {
  jest
    .spyOn(context.pushSender, 'send')
    .mockImplementationOnce(async (tokens) =>
      tokens.map((pushToken) => ({ pushToken, status: getStatus(pushToken) })),
    );
}

export async function acknowledgeAllAlerts(context: TestContext) {
  for (const { id } of await listAlerts(context)) {
    await context.callFunction('acknowledgeAlert', { alertId: id });
  }
}

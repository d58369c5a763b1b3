import { SENSOR_METRIC_KEYS } from '@/domain/metrics';
import { buildThreshold } from '@/test/builders/alerts';
import { createAlertFixture, listAlerts } from '@/test/server/alerts';

import { Transaction } from '../core/transaction';

const ALERT_COLLECTION_NAMES = ['thresholds', 'alerts', 'pendingPushes', 'pushRateLimits'];
const METHOD_NAMES = ['getDocument', 'queryDocuments', 'setDocument', 'updateDocument'] as const;

afterEach(() => jest.restoreAllMocks());

describe('an ingest that changes no alert', () => {
  it('makes one query for thresholds and no other alert operation, with six alerts open', async () => {
    const { context, sendValues } = await createAlertFixture();
    for (const metric of SENSOR_METRIC_KEYS) {
      await context.setDocument('thresholds', buildThreshold({ metric, min: null, max: 1 }));
    }
    await sendValues('airTempC', [30]);
    expect(await listAlerts(context)).toHaveLength(6);
    const spies = METHOD_NAMES.map((methodName) => jest.spyOn(Transaction.prototype, methodName));

    await sendValues('airTempC', [31]);

    const collectionNames = spies.flatMap((spy) => spy.mock.calls.map(([name]) => name));
    expect(collectionNames.filter((name) => ALERT_COLLECTION_NAMES.includes(name))).toEqual([
      'thresholds',
    ]);
  });
});

import { SENSOR_METRIC_KEYS } from '@/domain/metrics';
import { buildThreshold } from '@/test/builders/alerts';
import { createAlertFixture, listAlerts } from '@/test/server/alerts';

const ALERT_PATH_PATTERN = /^(thresholds|alerts|pendingPushes|pushRateLimits)/;

describe('an ingest that changes no alert', () => {
  it('reads the thresholds and makes no other alert operation, with six alerts open', async () => {
    const { context, sendValues } = await createAlertFixture();
    for (const metric of SENSOR_METRIC_KEYS) {
      await context.setDocument('thresholds', buildThreshold({ metric, min: null, max: 1 }));
    }
    await sendValues('airTempC', [30]);
    expect(await listAlerts(context)).toHaveLength(6);

    const operations = await context.recordOperations(() => sendValues('airTempC', [31]));

    const paths = [...operations.readCollectionNames, ...operations.writtenPaths];
    expect(paths.filter((path) => ALERT_PATH_PATTERN.test(path))).toEqual(
      Array(7).fill('thresholds'),
    );
  });
});

import * as logger from 'firebase-functions/logger';

import { TestContext } from '@/test/server/testContext';

jest.mock('firebase-functions/logger');

describe('backUpDatabase', () => {
  it('exports the snapshot of the previous whole minute', async () => {
    const context = new TestContext();
    context.now = Date.parse('2027-01-11T19:00:02.500Z');

    await context.runJob('runDailyJob');

    expect(context.backupExporter.snapshotTimes).toEqual([Date.parse('2027-01-11T18:59:00Z')]);
  });

  it('logs an error when the export fails', async () => {
    const context = new TestContext();
    const error = new Error('PERMISSION_DENIED');
    jest.spyOn(context.backupExporter, 'exportDatabase').mockRejectedValue(error);

    await context.runJob('runDailyJob');

    expect(logger.error).toHaveBeenCalledWith('runDailyJob failed in step backUpDatabase', error);
  });
});

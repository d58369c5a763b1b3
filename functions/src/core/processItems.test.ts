import * as logger from 'firebase-functions/logger';

import { processItems } from './processItems';

jest.mock('firebase-functions/logger');

const items = Array.from({ length: 40 }, (_, index) => ({ id: `${index}` }));
const error = new Error('Failed');

describe('processItems', () => {
  it('processes the other items when one fails', async () => {
    const processItem = jest.fn().mockRejectedValueOnce(error);

    await processItems('testJob', items, processItem);

    expect(processItem).toHaveBeenCalledTimes(40);
  });

  it('logs the failed item', async () => {
    await processItems('testJob', [{ id: 'A' }], () => Promise.reject(error));

    expect(logger.error).toHaveBeenCalledWith('testJob failed for item A', error);
  });
});

import { buildDevice } from '@/test/builders/devices';
import { createTestContext } from '@/test/server/testContext';

import { getCollection } from './collections';
import { processQueryResults } from './queryPages';

jest.mock('firebase-functions/logger');

describe('processQueryResults', () => {
  it('visits each item of three pages once, although every item fails', async () => {
    const context = await createTestContext();
    const devices = getCollection(context.firestore, 'devices');
    const expectedIds = Array.from({ length: 401 }, (_, index) => `device-${1000 + index}`);
    await context.setDocuments(
      'devices',
      expectedIds.map((id) => buildDevice({ id })),
    );
    const visitedIds: string[] = [];

    await processQueryResults('test', devices.orderBy('orgId'), ({ id }) => {
      visitedIds.push(id);
      return Promise.reject(new Error(`Item ${id} failed`));
    });

    expect(visitedIds).toEqual(expectedIds);
  });
});

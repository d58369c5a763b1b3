import type { Query } from 'firebase-admin/firestore';

import { FakeBackend } from '@/test/app/FakeBackend';
import { TestContext } from '@/test/server/testContext';

import { takeMissingIndexes } from './checkQueryIndex';

it.each<[string, (query: Query) => Promise<unknown>]>([
  ['query', (query) => query.get()],
  ['count', (query) => query.count().get()],
  [
    'transaction',
    (query) => query.firestore.runTransaction((transaction) => transaction.get(query)),
  ],
])('detects the missing index of a server %s', async (_, runQuery) => {
  const { firestore } = new TestContext();

  await runQuery(firestore.collection('alerts').where('ackBy', '==', null).where('ackAt', '>', 0));

  expect(takeMissingIndexes()).toEqual(['alerts (ackBy ASCENDING, ackAt ASCENDING)']);
});

it.each(['fetchDocuments', 'subscribeToDocuments'] as const)(
  "detects the missing index of a screen's %s",
  async (methodName) => {
    await new FakeBackend()[methodName](
      { collectionName: 'alerts', filters: [['ackBy', '==', null]], orderBy: ['ackAt', 'desc'] },
      jest.fn(),
      jest.fn(),
    );

    expect(takeMissingIndexes()).toEqual(['alerts (ackBy ASCENDING, ackAt DESCENDING)']);
  },
);

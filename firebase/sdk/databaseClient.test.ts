import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  writeBatch,
  type Firestore,
} from 'firebase/firestore';

import { buildAlert } from '@/test/builders/alerts';
import { subscribeToSnapshots } from '@/test/server/subscribeToSnapshots';

import type { DatabaseClient } from '../backend';
import type { DocumentQuery } from '../documentQuery';
import { createDatabaseClient } from './databaseClient';

const NEWEST_FIRST: DocumentQuery<'alerts'> = {
  collectionName: 'alerts',
  filters: [],
  orderBy: ['openedAt', 'desc'],
};

let firestore: Firestore;
let database: DatabaseClient;

/** A null time deletes the alert. */
async function writeAlerts(openingTimesById: Record<string, number | null>) {
  const batch = writeBatch(firestore);
  for (const [id, openedAt] of Object.entries(openingTimesById)) {
    if (openedAt === null) batch.delete(doc(firestore, 'alerts', id));
    else batch.set(doc(firestore, 'alerts', id), buildAlert({ id, openedAt }));
  }
  await batch.commit();
}

beforeEach(() => {
  const projectId = `demo-${randomUUID()}`;
  const { hostname, port } = new URL(`http://${process.env.FIRESTORE_EMULATOR_HOST}`);
  firestore = getFirestore(initializeApp({ projectId }, projectId));
  connectFirestoreEmulator(firestore, hostname, Number(port), { mockUserToken: 'owner' });
  database = createDatabaseClient(firestore);
});

afterEach(() => deleteApp(firestore.app));

it.each([
  ['endAt', ['d', 'c']],
  ['startAfter', ['b', 'a']],
])('%s splits documents with equal times at the ID', async (cursorName, expected) => {
  await writeAlerts({ a: 5, b: 5, c: 5, d: 5 });
  const alerts = await database.fetchDocuments({ ...NEWEST_FIRST, [cursorName]: [5, 'c'] });
  expect(alerts.map(({ id }) => id)).toEqual(expected);
});

it('fetches no document for a missing ID', async () => {
  expect(await database.fetchDocuments({ collectionName: 'alerts', documentId: 'a' })).toEqual([]);
});

it('applies an addition, a move and a removal in one snapshot', async () => {
  await writeAlerts({ a: 1, b: 2, c: 4 });
  const waitForSnapshot = subscribeToSnapshots(database, NEWEST_FIRST);
  await waitForSnapshot(({ isFromCache }) => !isFromCache);

  await writeAlerts({ a: 9, b: null, d: 3 });

  const alerts = await waitForSnapshot(({ documents }) => documents[0]?.id === 'a');
  expect(alerts.map(({ id }) => id)).toEqual(['a', 'c', 'd']);
});

it('sends a server snapshot after reconnect even when nothing changed', async () => {
  await writeAlerts({ a: 1 });
  const waitForSnapshot = subscribeToSnapshots(database, NEWEST_FIRST);
  await waitForSnapshot(({ isFromCache }) => !isFromCache);

  await database.reconnect();

  await waitForSnapshot(({ isFromCache }) => isFromCache);
  expect(await waitForSnapshot(({ isFromCache }) => !isFromCache)).toMatchObject([{ id: 'a' }]);
});

import { ALL_CALLERS, getOutcome, mapCallers, type CallerName } from './callers';
import {
  createClientEnvironment,
  type ClientEnvironment,
  type ClientFirestore,
} from './clientEnvironment';
import { COLLECTION_TABLE, type CollectionRow } from './collectionTable';
import { listUsedCollectionNames } from './listUsedCollectionNames';

type Collection = ReturnType<ClientFirestore['collection']>;

function listDocuments(collection: Collection, { filters }: CollectionRow) {
  let query = collection.limit(10);
  for (const [field, value] of Object.entries(filters)) query = query.where(field, '==', value);
  return query.get();
}

const OPERATIONS = {
  get: (collection, { document }) => collection.doc(document.id).get(),
  list: listDocuments,
  create: (collection, { document }) => collection.doc('new').set({ ...document, id: 'new' }),
  // Unchanged data passes any field validation, so only the caller's identity can refuse it.
  update: (collection, { document }) => collection.doc(document.id).update(document),
  delete: (collection, { document }) => collection.doc(document.id).delete(),
} satisfies Record<string, (collection: Collection, row: CollectionRow) => Promise<unknown>>;

let environment: ClientEnvironment;
beforeAll(async () => {
  environment = await createClientEnvironment();
});
afterAll(() => environment.closeClients());

it('has a row for every collection that the server uses', () => {
  expect(Object.keys(COLLECTION_TABLE).sort()).toEqual(listUsedCollectionNames());
});

describe.each(Object.entries(COLLECTION_TABLE))('%s', (collectionName, row) => {
  beforeAll(() =>
    environment.context.firestore.collection(collectionName).doc(row.document.id).set(row.document),
  );

  it.each<[keyof typeof OPERATIONS, readonly CallerName[]]>([
    ['get', row.readers],
    ['list', row.readers],
    ['create', []],
    ['update', row.updaters],
    ['delete', []],
  ])('allows %s only for %j', async (operationName, allowedCallers) => {
    const expected = await mapCallers(ALL_CALLERS, (callerName) =>
      allowedCallers.includes(callerName) ? 'allowed' : 'permission-denied',
    );

    const outcomes = await mapCallers(ALL_CALLERS, (callerName) => {
      const collection = environment.getClient(callerName).collection(collectionName);
      return getOutcome(OPERATIONS[operationName](collection, row));
    });

    expect(outcomes).toEqual(expected);
  });
});

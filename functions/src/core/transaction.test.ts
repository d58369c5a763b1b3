import { Transaction as FirestoreTransaction } from 'firebase-admin/firestore';

import { buildGreenhouse, GREENHOUSE_ID } from '@/test/builders/organisation';
import { TestContext } from '@/test/server/testContext';

import { runTransaction, type Transaction } from './transaction';

jest.mock('firebase-functions/logger');

let context: TestContext;

beforeEach(() => {
  context = new TestContext();
});

/** Runs `handler` in a transaction that has already written a greenhouse. */
function runAfterWrite(handler: (transaction: Transaction) => unknown) {
  return runTransaction(context.getRequestContext(), async (transaction) => {
    transaction.setDocument('greenhouses', buildGreenhouse());
    return handler(transaction);
  });
}

describe('runTransaction', () => {
  it('reads the stored data after a buffered write', async () => {
    const greenhouse = await runAfterWrite((transaction) =>
      transaction.getDocument('greenhouses', GREENHOUSE_ID),
    );

    expect(greenhouse).toBeNull();
  });

  it('applies the writes in order', async () => {
    await runAfterWrite((transaction) =>
      transaction.updateDocument('greenhouses', GREENHOUSE_ID, { name: 'Shed' }),
    );

    expect(await context.listDocuments('greenhouses')).toEqual([buildGreenhouse({ name: 'Shed' })]);
  });

  it('has no effect when the handler throws', async () => {
    const task = jest.fn();

    const result = runAfterWrite((transaction) => {
      transaction.runAfterCommit(task);
      throw new Error('Refused');
    });

    await expect(result).rejects.toThrow('Refused');
    expect(await context.listDocuments('greenhouses')).toEqual([]);
    expect(task).not.toHaveBeenCalled();
  });

  it('runs a post-commit task after the writes are stored', async () => {
    let greenhouseCount = 0;

    await runAfterWrite((transaction) =>
      transaction.runAfterCommit(async () => {
        greenhouseCount = (await context.listDocuments('greenhouses')).length;
      }),
    );

    expect(greenhouseCount).toBe(1);
  });

  it('returns the result although a post-commit task fails', async () => {
    const result = await runAfterWrite((transaction) => {
      transaction.runAfterCommit(() => Promise.reject(new Error('Failed')));
      return 'committed';
    });

    expect(result).toBe('committed');
  });
});

describe('prefetchDocuments', () => {
  function getAfterPrefetch(collectionName: 'greenhouses' | 'devices', id: string) {
    return runTransaction(context.getRequestContext(), async (transaction) => {
      await transaction.prefetchDocuments({ greenhouses: GREENHOUSE_ID, devices: GREENHOUSE_ID });
      return transaction.getDocument(collectionName, id);
    });
  }

  beforeEach(() =>
    runAfterWrite((transaction) =>
      transaction.setDocument('greenhouses', buildGreenhouse({ id: 'shed' })),
    ),
  );
  afterEach(() => jest.restoreAllMocks());

  it.each([
    ['a prefetched document', 'greenhouses', GREENHOUSE_ID, buildGreenhouse()],
    ['null for a missing prefetched document', 'devices', GREENHOUSE_ID, null],
    ['a document that was not prefetched', 'greenhouses', 'shed', buildGreenhouse({ id: 'shed' })],
  ] as const)('lets getDocument return %s', async (_, collectionName, id, expected) => {
    expect(await getAfterPrefetch(collectionName, id)).toEqual(expected);
  });

  it('prevents a second read of a prefetched document', async () => {
    const getSpy = jest.spyOn(FirestoreTransaction.prototype, 'get');

    await getAfterPrefetch('greenhouses', GREENHOUSE_ID);

    expect(getSpy).not.toHaveBeenCalled();
  });
});

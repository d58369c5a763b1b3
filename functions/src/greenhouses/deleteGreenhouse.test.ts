import { GREENHOUSE_ID, ORG_ID } from '@/test/builders/organisation';
import { addPairedDevice } from '@/test/server/devices';
import { storeDocumentCopies } from '@/test/server/documentCopies';
import { createTestContext, type TestContext } from '@/test/server/testContext';

import { runTransaction } from '../core/transaction';
import { GREENHOUSE_COLLECTION_NAMES, ORGANISATION_COLLECTION_NAMES } from './deletionScopes';
import { DELETION_BATCH_SIZE, MAX_BATCHES_PER_CALL } from './resumePendingDeletions';
import { startOrganisationDeletion } from './startDeletion';

jest.mock('firebase-functions/logger');

const scope = { orgId: ORG_ID, greenhouseId: GREENHOUSE_ID };

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

function deleteGreenhouse() {
  return context.callFunction('deleteGreenhouse', { greenhouseId: GREENHOUSE_ID });
}

function deleteOrganisation() {
  return runTransaction(context.getRequestContext(), (transaction) =>
    startOrganisationDeletion(transaction, ORG_ID),
  );
}

function interruptNextBatch() {
  jest.spyOn(context.firestore, 'bulkWriter').mockImplementationOnce(() => {
    throw new Error('Interrupted');
  });
}

async function listCollectionNames() {
  return (await context.firestore.listCollections()).map((collection) => collection.id).sort();
}

describe('deleteGreenhouse', () => {
  it("leaves only the organisation's own documents", async () => {
    await Promise.all(
      GREENHOUSE_COLLECTION_NAMES.map((name) => storeDocumentCopies(context, name, scope, 1)),
    );

    await deleteGreenhouse();

    expect(await listCollectionNames()).toEqual([
      'logEntries',
      'memberships',
      'organisations',
      'users',
    ]);
  });

  it("keeps another greenhouse's data", async () => {
    await storeDocumentCopies(context, 'readings', { orgId: ORG_ID, greenhouseId: 'other' }, 1);

    await deleteGreenhouse();

    expect(await context.listDocuments('readings')).toHaveLength(1);
  });

  it('writes a LogEntry', async () => {
    await deleteGreenhouse();

    expect(await context.listDocuments('logEntries')).toMatchObject([
      { action: 'deleteGreenhouse', targetName: 'Melon House' },
    ]);
  });

  describe.each(['memberships', 'invites'] as const)('greenhouseIds of %s', (name) => {
    it.each([
      [[GREENHOUSE_ID, 'other'], ['other']],
      [[GREENHOUSE_ID], [GREENHOUSE_ID]],
    ])('%j becomes %j', async (greenhouseIds, expected) => {
      await storeDocumentCopies(context, name, { orgId: ORG_ID, greenhouseIds }, 1);

      await deleteGreenhouse();

      expect(await context.listDocuments(name)).toContainEqual(
        expect.objectContaining({ greenhouseIds: expected }),
      );
    });
  });
});

describe('startOrganisationDeletion', () => {
  it('leaves only the users', async () => {
    await Promise.all(
      ORGANISATION_COLLECTION_NAMES.map((name) => storeDocumentCopies(context, name, scope, 1)),
    );

    await deleteOrganisation();

    expect(await listCollectionNames()).toEqual(['users']);
  });

  it("keeps another organisation's data", async () => {
    await storeDocumentCopies(context, 'logEntries', { orgId: 'other' }, 1);

    await deleteOrganisation();

    expect(await context.listDocuments('logEntries')).toHaveLength(1);
  });
});

describe.each([
  ['greenhouse', deleteGreenhouse],
  ['organisation', deleteOrganisation],
])('an interrupted deletion of the %s', (_, startDeletion) => {
  it('has revoked the devices', async () => {
    const device = await addPairedDevice(context);
    interruptNextBatch();
    await startDeletion();

    const reply = await device.sendPoll();

    expect(reply.status).toBe(401);
  });

  it('is completed by the every-minute job', async () => {
    await storeDocumentCopies(context, 'readings', scope, 1);
    interruptNextBatch();
    await startDeletion();

    await context.runJob('runMinuteJob');

    expect(await context.listDocuments('readings')).toEqual([]);
    expect(await context.listDocuments('pendingDeletions')).toEqual([]);
  });

  it('is completed by the second run when the first is interrupted too', async () => {
    await storeDocumentCopies(context, 'readings', scope, 1);
    interruptNextBatch();
    await startDeletion();
    interruptNextBatch();
    await context.runJob('runMinuteJob');

    await context.runJob('runMinuteJob');

    expect(await context.listDocuments('readings')).toEqual([]);
  });
});

describe('a deletion that is too large for one call', () => {
  it('stays pending', async () => {
    await storeDocumentCopies(
      context,
      'readings',
      scope,
      MAX_BATCHES_PER_CALL * DELETION_BATCH_SIZE + 1,
    );

    await deleteGreenhouse();

    expect(await context.listDocuments('readings')).toHaveLength(1);
    expect(await context.listDocuments('pendingDeletions')).toMatchObject([scope]);
  });

  it('is limited to 600 documents of a collection in one run of the job', async () => {
    await storeDocumentCopies(context, 'readings', scope, 601);
    interruptNextBatch();
    await deleteGreenhouse();

    await context.runJob('runMinuteJob');

    expect(await context.listDocuments('readings')).toHaveLength(1);
  });
});

import { DocumentReference, Query, WriteBatch } from 'firebase-admin/firestore';

import { buildDevice, buildReading } from '@/test/builders/devices';
import { buildGreenhouse, NOW } from '@/test/builders/organisation';
import { addEquipment, createControlFixture, MOISTURE_LIMIT } from '@/test/server/control';

import { runTransaction, Transaction } from '../core/transaction';
import { applyReadingToControl } from './deviceEvents';
import { evaluateDueEquipment } from './evaluateDueEquipment';

afterEach(() => jest.restoreAllMocks());

/** Counts as Firestore bills: a query costs one read per document, and at least one. */
async function countOperations(runOperation: () => Promise<unknown>) {
  const readSpies: jest.SpyInstance[] = [
    jest.spyOn(DocumentReference.prototype, 'get'),
    jest.spyOn(Query.prototype, 'get'),
    jest.spyOn(Transaction.prototype, 'getDocument'),
    jest.spyOn(Transaction.prototype, 'queryDocuments'),
  ];
  const writeSpies = (['set', 'update', 'delete'] as const).map((methodName) =>
    jest.spyOn(WriteBatch.prototype, methodName),
  );
  const transactionSpy = jest.spyOn(Transaction.prototype, 'flushWrites');

  await runOperation();

  const readResults = await Promise.all(
    readSpies.flatMap((spy) => spy.mock.results.map(({ value }) => value)),
  );
  return {
    readCount: readResults.reduce((sum, result) => sum + (result?.length || result?.size || 1), 0),
    writeCount: writeSpies.flatMap((spy) => spy.mock.results).length,
    transactionCount: transactionSpy.mock.calls.length,
  };
}

describe('the Firestore operations of control', () => {
  it('are three reads for an idle poll', async () => {
    const fan = await createControlFixture();
    await fan.startEquipment();

    const counts = await countOperations(() => fan.pollCommands());

    expect(counts).toEqual({ readCount: 3, writeCount: 0, transactionCount: 0 });
  });

  it('are one read for a job run with nothing due', async () => {
    const fan = await createControlFixture();
    await fan.saveSchedule();

    const counts = await countOperations(() =>
      evaluateDueEquipment(fan.context.getRequestContext()),
    );

    expect(counts).toEqual({ readCount: 1, writeCount: 0, transactionCount: 0 });
  });

  it.each([
    ['an ordinary reading', 29, 0],
    ['a reading that triggers a rule', 33, 4],
  ])(
    'are six reads for %s, with 3 rules and 10 devices',
    async (_description, airTempC, writeCount) => {
      const fan = await createControlFixture();
      const { context } = fan;
      for (let index = 1; index < 10; index += 1) {
        await context.setDocument(
          'devices',
          buildDevice({ id: `DEVICE0${index}`, createdAt: NOW + index }),
        );
      }
      await fan.saveRule();
      await (await addEquipment(context, fan.device, 'pump', 2)).saveRule(MOISTURE_LIMIT);
      await (await addEquipment(context, fan.device, 'led', 3)).saveSchedule({ activeTo: '07:00' });
      context.advanceTime(180_000);
      const reading = buildReading({ ts: context.now, airTempC });
      const event = {
        greenhouse: buildGreenhouse(),
        previousDevice: buildDevice(),
        device: buildDevice({ latestReading: reading }),
        reading,
        relayStates: { 1: 'off', 2: 'off', 3: 'off' },
      } as const;

      const counts = await countOperations(() =>
        runTransaction(context.getRequestContext(), (transaction) =>
          applyReadingToControl(transaction, event),
        ),
      );

      expect(counts).toMatchObject({ readCount: 6, writeCount });
    },
  );
});

import { buildDevice, buildReading } from '@/test/builders/devices';
import { buildGreenhouse, NOW } from '@/test/builders/organisation';
import { addEquipment, createControlFixture, MOISTURE_LIMIT } from '@/test/server/control';

import { runTransaction } from '../core/transaction';
import { applyReadingToControl } from './deviceEvents';
import { evaluateDueEquipment } from './evaluateDueEquipment';

describe('the Firestore operations of control', () => {
  it('are three reads for an idle poll', async () => {
    const fan = await createControlFixture();
    await fan.startEquipment();

    const counts = await fan.context.recordOperations(() => fan.pollCommands());

    expect(counts).toMatchObject({ readCount: 3, writeCount: 0, transactionReadCount: 0 });
  });

  it('are one read for a job run with nothing due', async () => {
    const fan = await createControlFixture();
    await fan.saveSchedule();

    const counts = await fan.context.recordOperations(() =>
      evaluateDueEquipment(fan.context.getRequestContext()),
    );

    expect(counts).toMatchObject({ readCount: 1, writeCount: 0, transactionReadCount: 0 });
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
      const pump = await addEquipment(context, fan.device, 'pump', 2);
      await pump.saveRule(MOISTURE_LIMIT);
      const lights = await addEquipment(context, fan.device, 'led', 3);
      await lights.saveSchedule({ activeTo: '07:00' });
      const equipmentIds = [fan, pump, lights].map(({ equipmentId }) => equipmentId);
      context.advanceTime(180_000);
      const reading = buildReading({ ts: context.now, airTempC });
      const event = {
        greenhouse: buildGreenhouse(),
        previousDevice: buildDevice(),
        device: buildDevice({ latestReading: reading, equipmentIds }),
        reading,
        relayStates: { 1: 'off', 2: 'off', 3: 'off' },
      } as const;

      const counts = await context.recordOperations(() =>
        runTransaction(context.getRequestContext(), (transaction) =>
          applyReadingToControl(transaction, event),
        ),
      );

      expect(counts).toMatchObject({ readCount: 6, writeCount });
    },
  );
});

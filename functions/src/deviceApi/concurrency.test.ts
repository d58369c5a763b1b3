import { buildReading } from '@/test/builders/devices';
import { addPairedDevice, addPendingDevice } from '@/test/server/devices';
import { listReadings } from '@/test/server/readings';
import { createTestContext } from '@/test/server/testContext';

import { runTransaction } from '../core/transaction';
import { ingestMessage } from './ingestMessage';

function runConcurrently<Result>(count: number, send: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => send(index)));
}

describe('concurrent requests of one device', () => {
  it('stores one of 20 copies of a message and acknowledges the others', async () => {
    const context = await createTestContext();
    const device = await addPairedDevice(context);

    const replies = await runConcurrently(20, () => device.sendReading());

    expect(replies.map((reply) => reply.body.storedCount).sort()).toEqual([
      ...Array(19).fill(0),
      1,
    ]);
    expect(await listReadings(context)).toHaveLength(1);
  });

  it('stores each of 20 different readings', async () => {
    const context = await createTestContext();
    const device = await addPairedDevice(context);

    await runConcurrently(20, (index) => device.sendReading({ ts: context.now - index }));

    expect(await listReadings(context)).toHaveLength(20);
  });

  it('accepts the secret from the first of 20 copies of a pairing message', async () => {
    const context = await createTestContext();
    const device = await addPendingDevice(context);
    const replies = await runConcurrently(20, () => device.sendReading());

    const reply = await device.withToken(replies[0]?.body.deviceSecret).sendReading();

    expect(reply.status).toBe(200);
  });

  it('voids the pairing code after 20 concurrent wrong codes', async () => {
    const context = await createTestContext();
    const device = await addPendingDevice(context);
    await runConcurrently(20, () => device.withToken('AAAAAAAA').sendReading());

    const reply = await device.sendReading();

    expect(reply.status).toBe(401);
  });
});

describe('transactions that bypass the in-process queue, as on separate server instances', () => {
  it('stores a reading and logs its fault once', async () => {
    const context = await createTestContext();
    const { deviceId } = await addPairedDevice(context);
    const { greenhouseId, secretHash } = await context.getDocument('deviceCredentials', deviceId);
    const sender = { deviceId, greenhouseId, method: 'secret', secretHash } as const;
    const body = { deviceId, ...buildReading({ soilPh: 15 }) };

    await runConcurrently(2, () =>
      runTransaction(context.getRequestContext(), (transaction) =>
        ingestMessage(transaction, sender, body),
      ),
    );

    expect(await listReadings(context)).toHaveLength(1);
    expect(await context.listDocuments('logEntries')).toHaveLength(1);
  });
});

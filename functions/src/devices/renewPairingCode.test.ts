import { HOUR_MS } from '@/domain/time';
import { DEVICE_ID } from '@/test/builders/devices';
import { NOW } from '@/test/builders/organisation';
import { addPairedDevice, addPendingDevice } from '@/test/server/devices';
import { createTestContext } from '@/test/server/testContext';

const input = { deviceId: DEVICE_ID };

describe('renewPairingCode', () => {
  it('returns a working code after the first has expired', async () => {
    const context = await createTestContext();
    const device = await addPendingDevice(context);
    context.advanceTime(HOUR_MS);

    const { pairingCode } = await context.callFunction('renewPairingCode', input);

    expect(await device.withToken(pairingCode).sendReading()).toMatchObject({ status: 200 });
  });

  it('returns the server time at which it issued the code', async () => {
    const context = await createTestContext();
    await addPendingDevice(context);

    const { issuedAt } = await context.callFunction('renewPairingCode', input);

    expect(issuedAt).toBe('2027-01-11T05:00:00.000Z');
  });

  it('revokes the previous code', async () => {
    const context = await createTestContext();
    const device = await addPendingDevice(context);

    await context.callFunction('renewPairingCode', input);

    expect(await device.sendReading()).toMatchObject({ status: 401 });
  });

  it("returns a code that outlasts the first use of the previous code's secret", async () => {
    const context = await createTestContext();
    const device = await addPendingDevice(context);
    const { body } = await device.sendReading();
    const { pairingCode } = await context.callFunction('renewPairingCode', input);

    await device.withToken(body.deviceSecret).sendReading();

    expect(await device.withToken(pairingCode).sendReading()).toMatchObject({ status: 200 });
  });

  it('writes a LogEntry', async () => {
    const context = await createTestContext();
    await addPendingDevice(context);

    await context.callFunction('renewPairingCode', input);

    expect(await context.listDocuments('logEntries')).toMatchObject([
      { action: 'renewPairingCode' },
    ]);
  });
});

describe('pairing again while the old secret is in use', () => {
  async function startPairingAgain() {
    const context = await createTestContext();
    const oldController = await addPairedDevice(context);
    const { pairingCode } = await context.callFunction('renewPairingCode', input);
    return { oldController, newController: oldController.withToken(pairingCode) };
  }

  it('accepts the old secret', async () => {
    const { oldController } = await startPairingAgain();

    expect(await oldController.sendReading()).toMatchObject({ status: 200 });
  });

  it('keeps waiting for the code after a reading with the old secret', async () => {
    const { oldController } = await startPairingAgain();

    await oldController.sendReading();

    expect(await oldController.getDocument()).toMatchObject({ pairingExpiresAt: NOW + 600_000 });
  });

  it('accepts the code after a reading with the old secret', async () => {
    const { oldController, newController } = await startPairingAgain();

    await oldController.sendReading();

    expect(await newController.sendReading()).toMatchObject({ status: 200 });
  });

  it('revokes the old secret at the first use of the new one', async () => {
    const { oldController, newController } = await startPairingAgain();
    const { body } = await newController.sendReading();

    await newController.withToken(body.deviceSecret).sendReading();

    expect(await oldController.sendReading()).toMatchObject({ status: 401 });
  });
});

import { HOUR_MS } from '@/domain/time';
import { DEVICE_ID } from '@/test/builders/devices';
import { NOW } from '@/test/builders/organisation';
import { addPairedDevice, type TestDevice } from '@/test/server/devices';
import { listReadings } from '@/test/server/readings';
import { createTestContext, type TestContext } from '@/test/server/testContext';

let context: TestContext;
let device: TestDevice;

beforeEach(async () => {
  context = await createTestContext();
  device = await addPairedDevice(context);
  await device.sendReading();
  await context.callFunction('removeDevice', { deviceId: DEVICE_ID });
});

describe('a removed device', () => {
  it('gets 401 for a reading', async () => {
    expect(await device.sendReading()).toMatchObject({ status: 401 });
  });

  it('gets 401 for a poll', async () => {
    expect(await device.sendPoll()).toMatchObject({ status: 401 });
  });

  it('keeps its name', async () => {
    expect(await device.getDocument()).toMatchObject({ name: 'North controller', removedAt: NOW });
  });

  it('keeps its readings', async () => {
    expect(await listReadings(context)).toHaveLength(1);
  });

  it('has a LogEntry', async () => {
    expect(await context.listDocuments('logEntries')).toMatchObject([{ action: 'removeDevice' }]);
  });

  it('opens no offline alert', async () => {
    context.advanceTime(HOUR_MS);

    await context.runJob('runMinuteJob');

    expect(await context.listDocuments('alerts')).toEqual([]);
  });

  it.each(['renewPairingCode', 'rotateDeviceSecret'] as const)(
    'is not found by %s',
    async (name) => {
      await expect(context.callFunction(name, { deviceId: DEVICE_ID })).rejects.toMatchObject({
        details: { reason: 'notFound' },
      });
    },
  );
});

import { addPairedDevice } from '@/test/server/devices';
import { createTestContext } from '@/test/server/testContext';

describe('the writes of an ingest', () => {
  it("are the device's day document and its Device, once each", async () => {
    const context = await createTestContext();
    const device = await addPairedDevice(context);

    const { writtenPaths } = await context.recordOperations(() =>
      device.sendReading({ soilPh: 7 }),
    );

    expect(writtenPaths).toEqual(['readings/K7M4X9PA_2027-01-11', 'devices/K7M4X9PA']);
  });

  it('are none for an identical repeat', async () => {
    const context = await createTestContext();
    const device = await addPairedDevice(context);
    await device.sendReading();

    const { writtenPaths } = await context.recordOperations(() => device.sendReading());

    expect(writtenPaths).toEqual([]);
  });
});

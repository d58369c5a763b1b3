import { addPairedDevice } from '@/test/server/devices';
import { recordOperations } from '@/test/server/recordOperations';
import { createTestContext } from '@/test/server/testContext';

describe('the writes of an ingest', () => {
  it("are the device's day document and its Device, once each", async () => {
    const device = await addPairedDevice(await createTestContext());

    const { writtenPaths } = await recordOperations(() => device.sendReading({ soilPh: 7 }));

    expect(writtenPaths).toEqual(['readings/K7M4X9PA_2027-01-11', 'devices/K7M4X9PA']);
  });

  it('are none for an identical repeat', async () => {
    const device = await addPairedDevice(await createTestContext());
    await device.sendReading();

    const { writtenPaths } = await recordOperations(() => device.sendReading());

    expect(writtenPaths).toEqual([]);
  });
});

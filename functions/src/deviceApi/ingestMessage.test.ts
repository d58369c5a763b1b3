import { Transaction as FirestoreTransaction } from 'firebase-admin/firestore';

import { addPairedDevice } from '@/test/server/devices';
import { createTestContext } from '@/test/server/testContext';

afterEach(() => jest.restoreAllMocks());

async function listWrittenPaths(sendRequest: () => Promise<unknown>) {
  const setSpy = jest.spyOn(FirestoreTransaction.prototype, 'set');
  const updateSpy = jest.spyOn(FirestoreTransaction.prototype, 'update');
  await sendRequest();
  return [...setSpy.mock.calls, ...updateSpy.mock.calls].map(([reference]) => reference.path);
}

describe('the writes of an ingest', () => {
  it("are the device's day document and its Device, once each", async () => {
    const device = await addPairedDevice(await createTestContext());

    const paths = await listWrittenPaths(() => device.sendReading({ soilPh: 7 }));

    expect(paths).toEqual(['readings/K7M4X9PA_2027-01-11', 'devices/K7M4X9PA']);
  });

  it('are none for an identical repeat', async () => {
    const device = await addPairedDevice(await createTestContext());
    await device.sendReading();

    expect(await listWrittenPaths(() => device.sendReading())).toEqual([]);
  });
});

import { DEVICE_ID } from '@/test/builders/devices';
import { addPairedDevice, type TestDevice } from '@/test/server/devices';
import { createTestContext, type TestContext } from '@/test/server/testContext';

let context: TestContext;
let device: TestDevice;

beforeEach(async () => {
  context = await createTestContext();
  device = await addPairedDevice(context);
});

describe('renameDevice', () => {
  it('stores the trimmed name', async () => {
    await context.callFunction('renameDevice', { deviceId: DEVICE_ID, name: ' ตู้ควบคุม ' });

    expect(await device.getDocument()).toMatchObject({ name: 'ตู้ควบคุม' });
  });

  it('logs the old and the new name', async () => {
    await context.callFunction('renameDevice', { deviceId: DEVICE_ID, name: 'Shed' });

    expect(await context.listDocuments('logEntries')).toMatchObject([
      { action: 'renameDevice', detail: { before: 'North controller', after: 'Shed' } },
    ]);
  });

  it('logs nothing when the name is unchanged', async () => {
    await context.callFunction('renameDevice', { deviceId: DEVICE_ID, name: 'North controller' });

    expect(await context.listDocuments('logEntries')).toEqual([]);
  });
});

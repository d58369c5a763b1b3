import { DEVICE_ID } from '@/test/builders/devices';
import { addPairedDevice, addPendingDevice } from '@/test/server/devices';
import { createTestContext } from '@/test/server/testContext';

const input = { deviceId: DEVICE_ID };

describe('rotateDeviceSecret', () => {
  it.each([
    ['paired', addPairedDevice],
    ['pending', addPendingDevice],
  ])('returns a working secret for a %s device', async (_, addDevice) => {
    const context = await createTestContext();
    const device = await addDevice(context);

    const { deviceSecret } = await context.callFunction('rotateDeviceSecret', input);

    expect(await device.withToken(deviceSecret).sendReading()).toMatchObject({ status: 200 });
  });

  it.each([
    ['old secret', addPairedDevice],
    ['pairing code', addPendingDevice],
  ])('revokes the %s at once', async (_, addDevice) => {
    const context = await createTestContext();
    const device = await addDevice(context);

    await context.callFunction('rotateDeviceSecret', input);

    expect(await device.sendReading()).toMatchObject({ status: 401 });
  });

  it('writes a LogEntry without the secret', async () => {
    const context = await createTestContext();
    await addPairedDevice(context);

    const { deviceSecret } = await context.callFunction('rotateDeviceSecret', input);

    const logEntries = await context.listDocuments('logEntries');
    expect(logEntries).toMatchObject([{ action: 'rotateDeviceSecret' }]);
    expect(JSON.stringify(logEntries)).not.toContain(deviceSecret);
  });
});

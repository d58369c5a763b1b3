import { DEVICE_ID } from '@/test/builders/devices';
import { GREENHOUSE_ID } from '@/test/builders/organisation';
import { addPairedDevice, type TestDevice } from '@/test/server/devices';
import { recordOperations } from '@/test/server/recordOperations';
import { createTestContext, type TestContext } from '@/test/server/testContext';

let context: TestContext;
let device: TestDevice;

beforeEach(async () => {
  context = await createTestContext();
  device = await addPairedDevice(context);
  await device.sendReading();
});

describe.each([
  ['rotateDeviceSecret', { deviceId: DEVICE_ID }],
  ['removeDevice', { deviceId: DEVICE_ID }],
  ['deleteGreenhouse', { greenhouseId: GREENHOUSE_ID }],
] as const)('a cached secret after %s', (callableName, input) => {
  beforeEach(() => context.callFunction(callableName, input));

  it('is refused for a reading', async () => {
    expect(await device.sendReading()).toMatchObject({ status: 401 });
  });

  it('is refused for a poll', async () => {
    const url = `/commands?deviceId=${DEVICE_ID}`;

    const reply = await context.sendDeviceRequest('GET', url, device.secret);

    expect(reply.status).toBe(401);
  });

  it('locks no document once it has been refused', async () => {
    await device.sendReading();

    const operations = await recordOperations(() => device.sendReading());

    expect(operations.collectionsReadInTransactions).toEqual([]);
  });
});

it('refuses a wrong secret for a device with a cached secret', async () => {
  const reply = await device.withToken('a'.repeat(48)).sendReading();

  expect(reply.status).toBe(401);
});

import { DEVICE_ID } from '@/test/builders/devices';
import { GREENHOUSE_ID } from '@/test/builders/organisation';
import { addPairedDevice, type TestDevice } from '@/test/server/devices';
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
    expect(await device.sendPoll()).toMatchObject({ status: 401 });
  });

  it('locks no document once it has been refused', async () => {
    await device.sendReading();

    const operations = await context.recordOperations(() => device.sendReading());

    expect(operations.transactionReadCount).toBe(0);
  });
});

it('makes every read of an ingest in its transaction', async () => {
  const { readCount, transactionReadCount } = await context.recordOperations(() =>
    device.sendReading(),
  );

  expect(readCount).toBe(transactionReadCount);
});

it('refuses a wrong secret for a device with a cached secret', async () => {
  const reply = await device.withToken('a'.repeat(48)).sendReading();

  expect(reply.status).toBe(401);
});

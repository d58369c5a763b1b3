import { buildReading } from '@/test/builders/devices';
import { NOW } from '@/test/builders/organisation';
import { addPairedDevice, addPendingDevice, type TestDevice } from '@/test/server/devices';
import { listReadings } from '@/test/server/readings';
import { createTestContext, type TestContext } from '@/test/server/testContext';

const WRONG_CODE = 'AAAAAAAA';
const WRONG_SECRET = 'a'.repeat(48);

let context: TestContext;
let device: TestDevice;

beforeEach(async () => {
  context = await createTestContext();
  device = await addPendingDevice(context);
});

async function pairDevice() {
  const reply = await device.sendReading();
  return device.withToken(reply.body.deviceSecret);
}

async function sendAttempts(token: string, attemptCount: number) {
  for (let index = 0; index < attemptCount; index++) await device.withToken(token).sendReading();
}

describe('the pairing code', () => {
  it('stores the reading that is sent with it', async () => {
    await device.sendReading();

    expect(await listReadings(context)).toEqual([buildReading()]);
  });

  it('connects the device', async () => {
    await device.sendReading();

    expect(await device.getDocument()).toMatchObject({ status: 'online', pairingExpiresAt: null });
  });

  it('does not connect the device when ts is refused', async () => {
    await device.sendReading({ ts: 'soon' });

    expect(await device.getDocument()).toMatchObject({
      status: 'pending',
      pairingExpiresAt: NOW + 600_000,
    });
  });

  it('is accepted with the device ID in lower case, with spaces and hyphens', async () => {
    const reply = await device.withToken('w3rt 7hn2').sendReading({ deviceId: ' k7m4-x9pa ' });

    expect(reply.status).toBe(200);
  });

  it.each([
    [599_999, 200],
    [600_000, 401],
  ])('after %d ms gets %d', async (elapsedMs, status) => {
    context.advanceTime(elapsedMs);

    expect(await device.sendReading()).toMatchObject({ status });
  });

  it.each([
    [9, 200],
    [10, 401],
  ])('after %d wrong codes gets %d', async (attemptCount, status) => {
    await sendAttempts(WRONG_CODE, attemptCount);

    expect(await device.sendReading()).toMatchObject({ status });
  });

  it('expires on the Device when wrong codes void it', async () => {
    await sendAttempts(WRONG_CODE, 10);

    expect(await device.getDocument()).toMatchObject({ pairingExpiresAt: NOW });
  });

  it('is not voided by wrong secrets', async () => {
    await sendAttempts(WRONG_SECRET, 10);

    expect(await device.sendReading()).toMatchObject({ status: 200 });
  });

  it('is refused once a secret has been used', async () => {
    const pairedDevice = await pairDevice();
    await pairedDevice.sendReading();

    expect(await device.sendReading()).toMatchObject({ status: 401 });
  });
});

describe('the device secret', () => {
  it('has 192 bits', async () => {
    expect((await pairDevice()).secret).toMatch(/^[0-9a-f]{48}$/);
  });

  it('is issued again when the first reply was lost', async () => {
    await pairDevice();

    const pairedDevice = await pairDevice();

    expect(await pairedDevice.sendReading()).toMatchObject({ status: 200 });
  });

  it('is revoked when the secret of another reply is used', async () => {
    const firstDevice = await pairDevice();
    const secondDevice = await pairDevice();

    await secondDevice.sendReading();

    expect(await firstDevice.sendReading()).toMatchObject({ status: 401 });
  });

  it('can first be used after the pairing code has expired', async () => {
    const pairedDevice = await pairDevice();
    context.advanceTime(600_000);

    expect(await pairedDevice.sendReading()).toMatchObject({ status: 200 });
  });

  it.each([WRONG_CODE, WRONG_SECRET])('still works after 10 attempts with %s', async (token) => {
    const pairedDevice = await pairDevice();
    await sendAttempts(token, 10);

    expect(await pairedDevice.sendReading()).toMatchObject({ status: 200 });
  });

  it('does not authenticate another device', async () => {
    const otherDevice = await addPairedDevice(context, { id: 'OTHER' });
    const { secret } = await pairDevice();

    expect(await otherDevice.withToken(secret).sendReading()).toMatchObject({ status: 401 });
  });

  it('does not authenticate an unknown device ID', async () => {
    const pairedDevice = await pairDevice();

    expect(await pairedDevice.sendReading({ deviceId: 'UNKNOWN' })).toMatchObject({ status: 401 });
  });
});

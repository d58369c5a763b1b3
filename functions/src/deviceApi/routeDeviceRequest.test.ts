import { DEVICE_ID } from '@/test/builders/devices';
import { addPairedDevice, type TestDevice } from '@/test/server/devices';
import { listReadings } from '@/test/server/readings';
import { createTestContext, type TestContext } from '@/test/server/testContext';

jest.mock('firebase-functions/logger');

const MESSAGE = `{"deviceId":"${DEVICE_ID}","airTempC":28.5}`;

let context: TestContext;
let device: TestDevice;

beforeEach(async () => {
  context = await createTestContext();
  device = await addPairedDevice(context);
});

function postReadings(body: string) {
  return context.sendDeviceRequest('POST', '/readings', device.secret, body);
}

describe('routeDeviceRequest', () => {
  it.each([
    ['POST', '/readings/', 200],
    ['POST', 'http://localhost//readings', 200],
    ['GET', '/readings', 404],
    ['POST', '/', 404],
  ])('answers %s %s with %d', async (method, url, expected) => {
    const reply = await context.sendDeviceRequest(method, url, device.secret, MESSAGE);

    expect(reply.status).toBe(expected);
  });

  it.each([
    ['POST', '/readings'],
    ['GET', '/commands'],
    ['POST', '/results'],
  ])('answers %s %s without a bearer token with 401', async (method, url) => {
    expect(await context.sendDeviceRequest(method, url, '')).toMatchObject({
      status: 401,
      body: { error: { code: 'unauthenticated' } },
    });
  });

  it.each([
    [262_144, 200],
    [262_145, 413],
  ])('answers a body of %d bytes with %d', async (byteCount, status) => {
    expect(await postReadings(MESSAGE.padEnd(byteCount))).toMatchObject({ status });
  });

  it('ignores a byte order mark', async () => {
    expect(await postReadings(`\uFEFF${MESSAGE}`)).toMatchObject({ status: 200 });
  });

  it.each([MESSAGE.replace('28.5', 'nan'), MESSAGE.slice(0, -3), ''])(
    'refuses the malformed body %j',
    async (body) => {
      const reply = await postReadings(body);

      expect(reply).toMatchObject({ status: 400, body: { error: { code: 'invalidRequest' } } });
      expect(await listReadings(context)).toEqual([]);
    },
  );

  it.each([
    ['[]', 'body must be of type object; received [...]'],
    ['{}', 'deviceId is required'],
    ['{"deviceId":"a/b"}', 'deviceId must consist of letters and digits; received "a/b"'],
    ['{"deviceId":"A","readings":5}', 'readings must be an array; received 5'],
  ])('names the field and the value that are wrong in %s', async (body, message) => {
    expect(await postReadings(body)).toMatchObject({ status: 400, body: { error: { message } } });
  });

  it.each([
    ['deeply nested', '['.repeat(100_000) + ']'.repeat(100_000)],
    ['very long', `"${'9'.repeat(200_000)}"`],
  ])('keeps the reply short for a %s value', async (_, value) => {
    const reply = await postReadings(MESSAGE.replace('28.5', value));

    expect(reply.status).toBe(200);
    expect(JSON.stringify(reply.body).length).toBeLessThan(300);
  });
});

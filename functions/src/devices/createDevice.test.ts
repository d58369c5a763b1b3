import { GREENHOUSE_ID, ORG_ID } from '@/test/builders/organisation';
import { TestDevice } from '@/test/server/devices';
import { storeDocumentCopies } from '@/test/server/documentCopies';
import { createTestContext } from '@/test/server/testContext';

const input = { greenhouseId: GREENHOUSE_ID, name: 'Soil probe', requestId: 'request' };

describe('createDevice', () => {
  it('stores a pending device', async () => {
    const context = await createTestContext();

    const { deviceId } = await context.callFunction('createDevice', input);

    expect(await context.getDocument('devices', deviceId)).toMatchObject({
      orgId: ORG_ID,
      name: 'Soil probe',
      status: 'pending',
    });
  });

  it('returns a device ID and a code that pair a controller', async () => {
    const context = await createTestContext();
    const { deviceId, pairingCode } = await context.callFunction('createDevice', input);

    const reply = await new TestDevice(context, deviceId, pairingCode).sendReading();

    expect(reply.body.deviceSecret).toEqual(expect.any(String));
  });

  it('returns the first result when requestId is repeated', async () => {
    const context = await createTestContext();
    const expected = await context.callFunction('createDevice', input);

    expect(await context.callFunction('createDevice', input)).toEqual(expected);
  });

  it('stores the pairing code nowhere in clear', async () => {
    const context = await createTestContext();

    const { pairingCode } = await context.callFunction('createDevice', input);

    const names = ['devices', 'deviceCredentials', 'requestResults', 'logEntries'] as const;
    const documents = await Promise.all(names.map((name) => context.listDocuments(name)));
    expect(JSON.stringify(documents)).not.toContain(pairingCode);
  });

  it('writes a LogEntry', async () => {
    const context = await createTestContext();

    await context.callFunction('createDevice', input);

    expect(await context.listDocuments('logEntries')).toMatchObject([
      { action: 'createDevice', targetName: 'Soil probe' },
    ]);
  });

  it('creates the 50th device of a greenhouse', async () => {
    const context = await createTestContext();
    await storeDocumentCopies(context, 'deviceCredentials', { greenhouseId: GREENHOUSE_ID }, 49);

    expect(await context.callFunction('createDevice', input)).toHaveProperty('deviceId');
  });

  it.each([
    [50, { greenhouseId: GREENHOUSE_ID }],
    [2000, { orgId: ORG_ID }],
  ])('refuses a device after %d with %j', async (count, fields) => {
    const context = await createTestContext();
    await storeDocumentCopies(context, 'deviceCredentials', fields, count);

    await expect(context.callFunction('createDevice', input)).rejects.toMatchObject({
      details: { reason: 'deviceLimitReached' },
    });
  });
});

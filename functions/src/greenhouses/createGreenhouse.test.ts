import { ORG_ID } from '@/test/builders/organisation';
import { storeDocumentCopies } from '@/test/server/documentCopies';
import { createTestContext } from '@/test/server/testContext';

const input = {
  orgId: ORG_ID,
  name: 'Lettuce NFT',
  type: 'hydroponic',
  timezone: 'Asia/Bangkok',
} as const;

describe('createGreenhouse', () => {
  it('stores the greenhouse', async () => {
    const context = await createTestContext();

    const { greenhouseId } = await context.callFunction('createGreenhouse', input);

    expect(await context.getDocument('greenhouses', greenhouseId)).toMatchObject(input);
  });

  it('returns the first greenhouseId when requestId is repeated', async () => {
    const context = await createTestContext();
    const repeatedInput = { ...input, requestId: 'request' };
    const expected = await context.callFunction('createGreenhouse', repeatedInput);

    const result = await context.callFunction('createGreenhouse', repeatedInput);

    expect(result).toEqual(expected);
  });

  it('writes a LogEntry', async () => {
    const context = await createTestContext();

    await context.callFunction('createGreenhouse', input);

    expect(await context.listDocuments('logEntries')).toMatchObject([
      { action: 'createGreenhouse', userName: 'Test owner', targetName: 'Lettuce NFT' },
    ]);
  });

  it.each(['Asia/Atlantis', '+07:00', 'local'])('refuses the timezone %s', async (timezone) => {
    const context = await createTestContext();

    await expect(context.callFunction('createGreenhouse', { ...input, timezone })).rejects.toThrow(
      `"timezone" ${timezone} is not an IANA time zone`,
    );
  });

  it('creates the 200th greenhouse', async () => {
    const context = await createTestContext();
    await storeDocumentCopies(context, 'greenhouses', { orgId: ORG_ID }, 198);

    expect(await context.callFunction('createGreenhouse', input)).toHaveProperty('greenhouseId');
  });

  it('refuses the 201st greenhouse', async () => {
    const context = await createTestContext();
    await storeDocumentCopies(context, 'greenhouses', { orgId: ORG_ID }, 199);

    await expect(context.callFunction('createGreenhouse', input)).rejects.toMatchObject({
      details: { reason: 'greenhouseLimitReached' },
    });
  });
});

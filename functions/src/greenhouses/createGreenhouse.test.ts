import { ORG_ID } from '@/test/builders/organisation';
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
});

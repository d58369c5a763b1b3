import { CODE_CHALLENGE, CODE_VERIFIER } from '@/test/builders/teams';
import { createSignInCodeContext } from '@/test/server/teams';

import { getOutcome } from './callers';

describe('a hosted sign-in code', () => {
  it.each([
    ['its verifier', 'allowed', CODE_VERIFIER],
    ['another verifier', 'permission-denied', 'x'.repeat(43)],
    ['its challenge as the verifier', 'permission-denied', CODE_CHALLENGE],
    ['an empty verifier', 'invalid-argument', ''],
  ])('exchanged with %s is %s', async (_description, expected, codeVerifier) => {
    const { exchangeCode } = await createSignInCodeContext();

    expect(await getOutcome(exchangeCode(codeVerifier))).toBe(expected);
  });

  it('cannot be used again', async () => {
    const { exchangeCode } = await createSignInCodeContext();
    await exchangeCode(CODE_VERIFIER);

    expect(await getOutcome(exchangeCode(CODE_VERIFIER))).toBe('permission-denied');
  });

  it('succeeds for only one of two concurrent exchanges', async () => {
    const { exchangeCode } = await createSignInCodeContext();

    const outcomes = await Promise.all([
      getOutcome(exchangeCode(CODE_VERIFIER)),
      getOutcome(exchangeCode(CODE_VERIFIER)),
    ]);

    expect(outcomes.sort()).toEqual(['allowed', 'permission-denied']);
  });
});

import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { NOW } from '@/test/builders/organisation';
import { CODE_CHALLENGE, CODE_VERIFIER } from '@/test/builders/teams';
import { createSignInCodeContext } from '@/test/server/teams';
import { TestContext } from '@/test/server/testContext';

function decodeTokenPayload(token: string): unknown {
  const [, payload = ''] = token.split('.');
  return JSON.parse(Buffer.from(payload, 'base64url').toString());
}

describe('createSignInCode', () => {
  it('does not store the code itself', async () => {
    const { context, code } = await createSignInCodeContext();

    const [signInCode] = await context.listDocuments('signInCodes');

    expect(JSON.stringify(signInCode)).not.toContain(code);
  });

  it('refuses a codeChallenge that is not a SHA-256 digest', async () => {
    const result = new TestContext().callFunction('createSignInCode', { codeChallenge: 'plain' });

    await expect(result).rejects.toHaveProperty('details.reason', 'invalidInput');
  });

  it('refuses a session without a recent password entry', async () => {
    const context = new TestContext();
    const caller = { ...context.owner, authenticatedAt: NOW - 6 * MINUTE_MS };

    const result = context.callFunction(
      'createSignInCode',
      { codeChallenge: CODE_CHALLENGE },
      caller,
    );

    await expect(result).rejects.toHaveProperty('details.reason', 'recentSignInRequired');
  });
});

describe('exchangeSignInCode', () => {
  it("returns a custom token for the code's user until 60 s have passed", async () => {
    const { context, exchangeCode } = await createSignInCodeContext();
    context.advanceTime(60 * SECOND_MS - 1);

    const { customToken } = await exchangeCode(CODE_VERIFIER);

    expect(decodeTokenPayload(customToken)).toMatchObject({ uid: 'owner' });
  });

  it('refuses the code after 60 s', async () => {
    const { context, exchangeCode } = await createSignInCodeContext();
    context.advanceTime(60 * SECOND_MS);

    const result = exchangeCode(CODE_VERIFIER);

    await expect(result).rejects.toHaveProperty('details.reason', 'signInCodeInvalid');
  });

  it('keeps the code valid after an attempt with a wrong verifier', async () => {
    const { exchangeCode } = await createSignInCodeContext();
    await expect(exchangeCode('x'.repeat(43))).rejects.toThrow('codeVerifier');

    const result = await exchangeCode(CODE_VERIFIER);

    expect(result).toHaveProperty('customToken');
  });

  it('refuses the code of a deleted account', async () => {
    const { context, exchangeCode } = await createSignInCodeContext();
    await context.auth.deleteUser('owner');

    const result = exchangeCode(CODE_VERIFIER);

    await expect(result).rejects.toHaveProperty('details.reason', 'signInCodeInvalid');
  });

  it('refuses the code of a disabled account', async () => {
    const { context, exchangeCode } = await createSignInCodeContext();
    await context.auth.updateUser('owner', { disabled: true });

    const result = exchangeCode(CODE_VERIFIER);

    await expect(result).rejects.toHaveProperty('details.reason', 'signInCodeInvalid');
  });
});

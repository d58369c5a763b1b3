import { createHash, randomBytes } from 'node:crypto';

import { screen } from '@testing-library/react-native';
import type * as Crypto from 'expo-crypto';
import { openAuthSessionAsync, type WebBrowserResultType } from 'expo-web-browser';

import { pressButton } from '@/test/app/interactions';
import { renderShell } from '@/test/app/renderShell';
import { CODE_CHALLENGE, CODE_VERIFIER } from '@/test/builders/teams';

import { createCodeChallenge } from './pkce';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
const openAuthSession = jest.mocked(openAuthSessionAsync);

beforeEach(() => {
  const crypto = jest.requireMock<typeof Crypto>('expo-crypto');
  jest.spyOn(crypto, 'getRandomBytesAsync').mockImplementation(async (count) => randomBytes(count));
  jest.spyOn(crypto, 'digestStringAsync').mockImplementation(async (algorithm, text, options) =>
    createHash(algorithm)
      .update(text)
      .digest(options?.encoding ?? 'hex'),
  );
  openAuthSession.mockReset().mockImplementation(async (pageUrl) => ({
    type: 'success',
    url: `tonkla://sign-in?state=${new URL(pageUrl).searchParams.get('state')}&code=issued-code`,
  }));
});

async function renderSignIn(url = '/sign-in') {
  const app = await renderShell(url, { isSignedIn: false });
  app.backend.setCallResult('exchangeSignInCode', { customToken: 'owner' });
  return app;
}

function startBrowserSignIn() {
  return pressButton('Sign in with the browser');
}

it('derives the code challenge of the example in RFC 7636', async () => {
  expect(await createCodeChallenge(CODE_VERIFIER)).toBe(CODE_CHALLENGE);
});

it('opens the hosted page with only a state and a challenge', async () => {
  await renderSignIn();
  await startBrowserSignIn();
  expect(openAuthSession).toHaveBeenCalledWith(
    expect.stringMatching(
      /^https:\/\/app\.example\.com\/hosted-sign-in\?state=[\w-]{36}&codeChallenge=[\w-]{43}$/,
    ),
    'tonkla://sign-in',
    { preferEphemeralSession: true },
  );
});

it('exchanges the code with the verifier of that challenge', async () => {
  const app = await renderSignIn();
  await startBrowserSignIn();

  const pageUrl = new URL(String(openAuthSession.mock.lastCall?.[0]));
  const exchanges = app.backend.listCallInputs('exchangeSignInCode').map((input) => ({
    code: input.code,
    codeChallenge: createHash('sha256').update(input.codeVerifier).digest('base64url'),
  }));
  expect(exchanges).toEqual([
    { code: 'issued-code', codeChallenge: pageUrl.searchParams.get('codeChallenge') },
  ]);
});

it('signs in and opens the return path', async () => {
  const app = await renderSignIn('/sign-in?returnTo=/alerts');
  await startBrowserSignIn();
  expect(app.getPathname()).toBe('/alerts');
});

it('refuses a redirect with another state', async () => {
  const app = await renderSignIn();
  openAuthSession.mockResolvedValue({ type: 'success', url: 'tonkla://sign-in?state=a&code=b' });
  await startBrowserSignIn();
  expect(screen.getByRole('alert')).toHaveTextContent(/was interrupted/);
  expect(app.backend.listCallInputs('exchangeSignInCode')).toEqual([]);
});

it.each(['cancel', 'dismiss'])('shows no error after the browser result %s', async (type) => {
  await renderSignIn();
  openAuthSession.mockResolvedValue({ type: type as WebBrowserResultType });
  await startBrowserSignIn();
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in with the browser' })).toBeEnabled();
});

it('explains a browser that does not open', async () => {
  await renderSignIn();
  openAuthSession.mockRejectedValue(new Error('No matching browser activity found'));
  await startBrowserSignIn();
  expect(screen.getByRole('alert')).toHaveTextContent(/browser could not be opened/);
});

it('explains an expired code', async () => {
  const app = await renderSignIn();
  app.backend.setCallFailure('exchangeSignInCode', 'signInCodeInvalid');
  await startBrowserSignIn();
  expect(screen.getByRole('alert')).toHaveTextContent(/has expired/);
});

it('asks to start again when the redirect restarted the app', async () => {
  await renderSignIn('/sign-in?state=a&code=b');
  expect(screen.getByRole('alert')).toHaveTextContent(/Start it again/);
});

import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { fillFields, pressButton } from '@/test/app/interactions';
import { renderShell } from '@/test/app/renderShell';
import { CODE_CHALLENGE } from '@/test/builders/teams';

const PAGE_PATH = `/hosted-sign-in?state=0123456789abcdef&codeChallenge=${CODE_CHALLENGE}`;
const REDIRECT_URL = 'tonkla://sign-in?state=0123456789abcdef&code=issued-code';

const openUrl = jest.spyOn(Linking, 'openURL');

beforeEach(() => {
  openUrl.mockReset().mockResolvedValue(undefined);
});

async function renderPage(url = PAGE_PATH, isSignedIn = true) {
  const app = await renderShell(url, { isSignedIn });
  app.backend.setCallResult('createSignInCode', { code: 'issued-code' });
  return app;
}

it('creates no code before the confirmation', async () => {
  const app = await renderPage();
  expect(app.backend.listCallInputs('createSignInCode')).toEqual([]);
});

it('keeps the challenge through sign-in', async () => {
  const app = await renderPage(PAGE_PATH, false);
  fillFields({ Email: 'owner@example.com', Password: '12345678' });
  await pressButton('Sign in');
  await pressButton('Continue to the app');
  expect(app.backend.listCallInputs('createSignInCode')).toEqual([
    { codeChallenge: CODE_CHALLENGE },
  ]);
});

it('redirects to the fixed app URI, whatever the link asks for', async () => {
  await renderPage(`${PAGE_PATH}&redirect_uri=https://example.com&returnTo=/alerts`);
  await pressButton('Continue to the app');
  expect(openUrl.mock.calls).toEqual([[REDIRECT_URL]]);
});

it('signs the browser out', async () => {
  const app = await renderPage();
  await pressButton('Continue to the app');
  expect(app.backend.auth.signOut).toHaveBeenCalledTimes(1);
});

it('repeats a blocked redirect on request', async () => {
  await renderPage();
  await pressButton('Continue to the app');
  await pressButton('Open the app');
  expect(openUrl.mock.calls).toEqual([[REDIRECT_URL], [REDIRECT_URL]]);
});

it('asks an old session for its password', async () => {
  const app = await renderPage();
  app.backend.setCallFailure('createSignInCode', 'recentSignInRequired');
  await pressButton('Continue to the app');

  fillFields({ Password: '12345678' });
  await pressButton('Continue to the app');

  expect(app.backend.auth.reauthenticate).toHaveBeenCalledWith('12345678');
});

it('shows no error when it asks for the password', async () => {
  const app = await renderPage();
  app.backend.setCallFailure('createSignInCode', 'recentSignInRequired');

  await pressButton('Continue to the app');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('keeps the request when the user chooses another account', async () => {
  const app = await renderPage();
  await pressButton('Use another account');
  expect(app.getSearchParams()).toEqual({ returnTo: PAGE_PATH });
});

it.each([
  '',
  '?state=0123456789abcdef',
  `?state=short&codeChallenge=${CODE_CHALLENGE}`,
  '?state=0123456789abcdef&codeChallenge=short',
])('rejects the parameters "%s"', async (parameters) => {
  await renderPage(`/hosted-sign-in${parameters}`);
  expect(screen.getByRole('heading')).toHaveTextContent('This sign-in link does not work');
});

import type { Page } from '@playwright/test';

import { postCallable } from '@/dev/emulators/callableClient';
import { parseSignInCode } from '@/domain/teams/hostedSignIn';
import { CODE_CHALLENGE, CODE_VERIFIER } from '@/test/builders/teams';

import { expect, test } from './support/fixtures';
import { fillFields, getButton } from './support/locators';
import { ENVIRONMENT } from './support/settings';
import { getCustomTokenEmail } from './support/TestUser';

const STATE = '0123456789abcdef';

/** Cancels the next navigation, which would open the phone app, and resolves with its address. */
function interceptNavigation(page: Page) {
  return page.evaluate(
    () =>
      new Promise<string>((resolve) => {
        navigation.addEventListener('navigate', (event) => {
          event.preventDefault();
          resolve(event.destination.url);
        });
      }),
  );
}

test('the hosted page returns a code that signs the app in', async ({ page, organisation }) => {
  const { email, password } = organisation.owner;
  await page.goto(`/hosted-sign-in?state=${STATE}&codeChallenge=${CODE_CHALLENGE}`);
  await fillFields(page, { Email: email, Password: password });
  await getButton(page, 'Sign in').click();
  const confirmButton = getButton(page, 'Continue to the app');
  await confirmButton.waitFor();
  const [redirectUrl] = await Promise.all([interceptNavigation(page), confirmButton.click()]);

  const { customToken } = await postCallable<{ customToken: string }>(
    ENVIRONMENT,
    'exchangeSignInCode',
    { code: parseSignInCode(redirectUrl, STATE), codeVerifier: CODE_VERIFIER },
  );

  expect(await getCustomTokenEmail(customToken)).toBe(email);
});

import type { Page } from '@playwright/test';

import { adminServices } from './support/adminServices';
import { listAuthEmails } from './support/authEmails';
import { expect, test } from './support/fixtures';
import { submitSignUp } from './support/flows';
import { fillFields, getButton } from './support/locators';
import { createUniqueEmail } from './support/TestUser';

/** Chromium logs each request that the Auth emulator refuses. */
const REFUSED_AUTH_REQUEST = /status of 400.*identitytoolkit/;

async function submitCredentials(page: Page, email: string, password: string) {
  await fillFields(page, { Email: email, Password: password });
  await page.keyboard.press('Enter');
}

test('signing up creates an organisation with the user as its Owner', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Create account').click();
  await submitSignUp(page, { 'Farm or school name': 'New Farm', Email: createUniqueEmail() });

  await getButton(page, 'Open menu').click();
  await expect(page.getByText('New Farm · Owner')).toBeVisible();
});

test('signs in with an email typed with spaces and capitals', async ({ page, organisation }) => {
  const { email, password } = organisation.owner;
  await page.goto('/');

  await submitCredentials(page, ` ${email.toUpperCase()} `, password);

  await expect(getButton(page, 'Open menu')).toBeVisible();
});

test('the session survives a reload', async ({ page, organisation }) => {
  await page.goto('/');
  await submitCredentials(page, organisation.owner.email, organisation.owner.password);
  await getButton(page, 'Open menu').waitFor();

  await page.reload();

  await organisation.addGreenhouse({ name: 'Added after the reload' });
  await getButton(page, 'Open menu').click();
  await expect(page.getByRole('navigation').getByText('Added after the reload')).toBeVisible();
});

test('explains a wrong password', async ({ page, organisation, allowConsoleMessage }) => {
  allowConsoleMessage(REFUSED_AUTH_REQUEST);
  await page.goto('/');

  await submitCredentials(page, organisation.owner.email, 'wrong-password');

  await expect(page.getByRole('alert')).toHaveText('Wrong email or password.');
});

test('explains a disabled account', async ({ page, organisation, allowConsoleMessage }) => {
  allowConsoleMessage(REFUSED_AUTH_REQUEST);
  const { userId, email, password } = organisation.owner;
  await adminServices.auth.updateUser(userId, { disabled: true });
  await page.goto('/');

  await submitCredentials(page, email, password);

  await expect(page.getByRole('alert')).toContainText('This account has been disabled');
});

test('a password reset sends a link to the address', async ({ page, organisation }) => {
  const { email } = organisation.owner;
  await page.goto('/');
  await fillFields(page, { Email: email });
  await getButton(page, 'Forgot password?').click();

  await getButton(page, 'Send link').click();

  await page.getByRole('heading', { name: 'Check your email' }).waitFor();
  expect(await listAuthEmails(email)).toMatchObject([{ requestType: 'PASSWORD_RESET' }]);
});

test('signing out leaves nothing about the user in the browser', async ({ page, signIn }) => {
  const { userId } = await signIn();
  await getButton(page, 'Open menu').click();

  await getButton(page, 'Sign out').click();

  await expect(page).toHaveURL('/sign-in');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(userId);
});

import type { Page } from '@playwright/test';

import { listAuthEmails } from './support/authEmails';
import { expect, test } from './support/fixtures';
import { openDrawer, submitSignUp } from './support/flows';
import { fillFields, getButton } from './support/locators';
import { createTestOrganisation } from './support/TestOrganisation';
import { createTestUser, createUniqueEmail } from './support/TestUser';

async function openVerificationLink(page: Page, email: string) {
  await page.getByText('Email sent.').waitFor();
  const [verificationEmail] = await listAuthEmails(email);
  await fetch(String(verificationEmail?.oobLink));
}

test('a new user signs up from the group link, verifies and joins', async ({
  page,
  organisation,
}) => {
  const email = createUniqueEmail();
  await organisation.addInvite(email, 'viewer');
  await page.goto('/invite');
  await getButton(page, 'Create account').click();
  await submitSignUp(page, { Email: email });
  await openVerificationLink(page, email);

  await getButton(page, 'Accept invite').click();

  await expect(await openDrawer(page)).toContainText(/New User.*Test Farm · Viewer/);
});

test('a new user who signs up without the link is offered the invite', async ({
  page,
  organisation,
}) => {
  const email = createUniqueEmail();
  await organisation.addInvite(email, 'operator');
  await page.goto('/sign-up');
  await submitSignUp(page, { Email: email.toUpperCase(), 'Farm or school name': 'Unused Farm' });
  await openVerificationLink(page, email);

  await getButton(page, 'Accept invite').click();

  await expect(await openDrawer(page)).toContainText('Test Farm · Operator');
});

test('a member joins a second organisation from a personal link', async ({
  page,
  organisation,
  signIn,
}) => {
  const school = await createTestOrganisation('Test School');
  const inviteId = await school.addInvite(organisation.owner.email, 'manager');
  await signIn({ path: `/invite/${inviteId}` });

  await getButton(page, 'Accept invite').click();

  await expect(await openDrawer(page)).toContainText('Test School · Manager');
});

test('a member who joins from Settings arrives on the new Dashboard', async ({
  page,
  organisation,
  signIn,
}) => {
  const school = await createTestOrganisation('Test School');
  await school.addGreenhouse({ name: 'Class House' });
  await school.addInvite(organisation.owner.email, 'viewer');
  await signIn({ path: '/settings' });
  await getButton(page, /Test School/).click();

  await getButton(page, 'Accept invite').click();

  await expect(getButton(page, /Class House/)).toBeVisible();
});

test('the switcher opens another organisation', async ({ page, organisation, signIn }) => {
  const school = await createTestOrganisation('Test School');
  await school.addGreenhouse({ name: 'Class House' });
  const inviteId = await school.addInvite(organisation.owner.email, 'viewer');
  await organisation.owner.callFunction('acceptInvite', { inviteId });
  await signIn();
  await openDrawer(page);
  await getButton(page, /Switch organisation/).click();

  await page.getByRole('radio', { name: 'Test School' }).click();

  await expect(page.getByRole('main').getByText('Class House')).toBeVisible();
});

test('the link of someone else opens no invite', async ({ page, organisation, signIn }) => {
  const inviteId = await organisation.addInvite(createUniqueEmail(), 'viewer');

  await signIn({ user: await createTestUser(), path: `/invite/${inviteId}` });

  await expect(page.getByRole('heading')).toHaveText('This invite is for someone else');
});

test('a user with no organisation creates one', async ({ page, signIn }) => {
  await signIn({ user: await createTestUser() });
  await fillFields(page, { 'Farm or school name': 'New Farm' });

  await getButton(page, 'Create organisation').click();

  await expect(await openDrawer(page)).toContainText('New Farm · Owner');
});

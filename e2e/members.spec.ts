import { expect, test } from './support/fixtures';
import { fillFields, getButton } from './support/locators';
import { createUniqueEmail } from './support/TestUser';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('invites ten Viewers to one greenhouse', async ({ page, organisation, signIn }) => {
  await organisation.addGreenhouse();
  await organisation.addGreenhouse({ name: 'Class House' });
  await signIn({ path: '/users' });
  await getButton(page, 'Invite').click();
  const emails = Array.from({ length: 10 }, createUniqueEmail);
  await fillFields(page, { 'Email addresses': emails.join('\n') });
  await page.getByRole('radio', { name: 'Only some' }).click();
  await page.getByRole('checkbox', { name: 'Class House' }).click();

  await getButton(page, 'Create 10 invites').click();

  await getButton(page, 'Done').click();
  await page.getByRole('radio', { name: 'Invites 10' }).click();
  await expect(page.getByRole('main').getByText('Class House')).toHaveCount(10);
});

test('copies one message for several invites', async ({ page, baseURL, signIn }) => {
  await signIn({ path: '/users/invite' });
  await fillFields(page, { 'Email addresses': `${createUniqueEmail()}, ${createUniqueEmail()}` });
  await getButton(page, 'Create 2 invites').click();

  await getButton(page, 'Copy message').click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(new RegExp(`Test Farm[^]+${baseURL}/invite$`));
});

test('revokes an invite', async ({ page, organisation, signIn }) => {
  const email = createUniqueEmail();
  await organisation.addInvite(email, 'viewer');
  await signIn({ path: '/users' });
  await getButton(page, `Revoke: ${email}`).click();

  await getButton(page, 'Revoke invite').click();

  await expect(page.getByRole('heading', { name: 'Only you so far' })).toBeVisible();
});

test('changes the role of a member', async ({ page, organisation, signIn }) => {
  await organisation.addMember('viewer');
  await signIn({ path: '/users' });
  await getButton(page, /Test Viewer/).click();
  await page.getByRole('radio', { name: 'Manager' }).click();

  await getButton(page, 'Save').click();

  await expect(getButton(page, /Test Viewer/)).toContainText('Manager');
});

test('removes a member', async ({ page, organisation, signIn }) => {
  await organisation.addMember('viewer');
  await signIn({ path: '/users' });
  await getButton(page, /Test Viewer/).click();
  await getButton(page, 'Remove member').click();

  await getButton(page, 'Remove').click();

  await expect(page.getByRole('heading', { name: 'Only you so far' })).toBeVisible();
});

test('an Owner who lowers their own role loses the Users screen', async ({
  page,
  organisation,
  signIn,
}) => {
  await organisation.addMember('owner');
  await signIn({ path: '/users' });
  await getButton(page, /\(you\)/).click();
  await page.getByRole('radio', { name: 'Manager' }).click();

  await getButton(page, 'Save').click();

  await expect(page.getByText('Your role is Manager.')).toBeVisible();
});

import type { Page } from '@playwright/test';

import { listEnglishWords } from './scenes/englishWords';
import { adminServices } from './support/adminServices';
import { addEquippedGreenhouse } from './support/controlSetup';
import { expect, test } from './support/fixtures';
import { openDrawer } from './support/flows';
import { fillFields, getButton } from './support/locators';

const TEST_NAMES_PATTERN = /Test (Owner|Farm)|\bTO\b|Melon House|North controller|Exhaust fan/g;
const QUANTITY_PATTERN = /−?[\d,.]+\s*(°C|%|lux|mS\/cm|kPa|dBm)/g;

async function listQuantities(page: Page) {
  const text = await page.getByRole('main').innerText();
  return (text.match(QUANTITY_PATTERN) ?? []).map((quantity) => quantity.replace(/\s/g, ''));
}

async function openFromDrawer(page: Page, name: RegExp) {
  const drawer = await openDrawer(page);
  await drawer.getByText(name).click();
  await expect(page.getByRole('navigation')).toBeHidden();
}

async function switchToThai(page: Page) {
  await page.getByRole('radio', { name: 'ไทย' }).click();
  await expect(page.getByRole('heading', { name: 'ตั้งค่า' })).toBeVisible();
}

test('acceptance check 11: Thai replaces every label and keeps numbers and units', async ({
  page,
  organisation,
  signIn,
}) => {
  await addEquippedGreenhouse(organisation);
  const main = page.getByRole('main');

  async function openGreenhouse() {
    await getButton(page, /^Melon House/).click();
    await expect(page.getByRole('switch', { name: 'Exhaust fan' })).toBeVisible();
    await expect(main.getByText(/kPa/).first()).toBeVisible();
  }

  await signIn();
  await expect(main.getByText('28.5')).toBeVisible();
  const dashboardQuantities = await listQuantities(page);
  expect(dashboardQuantities).toEqual(['28.5°C', '70%', '32,000lux', '45%', '1.80mS/cm']);
  await openGreenhouse();
  const greenhouseQuantities = await listQuantities(page);
  await getButton(page, 'Back').click();

  await openFromDrawer(page, /^Settings$/);
  await switchToThai(page);
  expect(await listEnglishWords(main, TEST_NAMES_PATTERN), 'Settings').toEqual([]);

  await openDrawer(page);
  expect(
    await listEnglishWords(page.getByRole('navigation'), TEST_NAMES_PATTERN),
    'drawer',
  ).toEqual([]);

  await page.getByRole('navigation').getByText('หน้าหลัก').click();
  await expect(page.getByRole('navigation')).toBeHidden();
  await expect(main.getByText('28.5')).toBeVisible();
  expect(await listEnglishWords(main, TEST_NAMES_PATTERN), 'Dashboard').toEqual([]);
  expect(await listQuantities(page)).toEqual(dashboardQuantities);

  await openGreenhouse();
  expect(await listEnglishWords(main, TEST_NAMES_PATTERN), 'Greenhouse detail').toEqual([]);
  expect(await listQuantities(page)).toEqual(greenhouseQuantities);
});

test('sends an alert push in the language chosen in Settings', async ({
  page,
  organisation,
  signIn,
}) => {
  const greenhouseId = await organisation.addGreenhouse();
  const device = await organisation.addPairedDevice(greenhouseId);
  await organisation.owner.callFunction('updateThresholds', {
    greenhouseId,
    thresholds: [{ metric: 'airTempC', min: null, max: 34, enabled: true }],
  });
  const owner = await signIn({ path: '/settings' });
  const userReference = adminServices.firestore.collection('users').doc(owner.userId);

  await switchToThai(page);
  await expect.poll(async () => (await userReference.get()).get('locale')).toBe('th');
  await device.sendReading({ airTempC: 36 });

  await expect.poll(() => owner.listPushes()).toMatchObject([{ title: 'ร้อนเกินไป: 36.0\u00A0°C' }]);
});

test('sends a test push', async ({ page, signIn }) => {
  const owner = await signIn({ path: '/settings' });

  await getButton(page, 'Send a test notification').click();

  await expect(page.getByRole('alert')).toContainText('Test sent');
  expect(await owner.listPushes()).toMatchObject([{ title: 'Notifications are working' }]);
});

test('changes the display name', async ({ page, signIn }) => {
  await signIn({ path: '/settings' });

  await getButton(page, 'Change your name').click();
  await fillFields(page, { 'Your name': 'Head Grower' });
  await page.keyboard.press('Enter');

  await expect(page.getByRole('main').getByText('Head Grower')).toBeVisible();
});

test('shows the version from the app config', async ({ page, signIn }) => {
  await signIn({ path: '/settings' });

  await expect(page.getByText(/^Tonkla version \d+\.\d+\.\d+$/)).toBeVisible();
});

test('lets a Viewer leave the organisation', async ({ page, signIn }) => {
  await signIn({ role: 'viewer', path: '/settings' });

  await getButton(page, 'Leave organisation').click();
  await getButton(page, 'Leave').click();

  await expect(page).toHaveURL('/welcome');
  await expect(page.getByRole('alert')).toContainText('You have left Test Farm');
});

test('refuses to delete an account with a wrong password', async ({
  page,
  signIn,
  allowConsoleMessage,
}) => {
  allowConsoleMessage(/status of 400.*signInWithPassword/);
  await signIn({ role: 'viewer', path: '/settings' });
  await getButton(page, 'Delete account').click();

  await fillFields(page, { 'Your password': 'wrong-password' });
  await getButton(page, 'Delete').click();

  await expect(page.getByText('Wrong password.')).toBeVisible();
});

test('deletes an account', async ({ page, signIn }) => {
  const viewer = await signIn({ role: 'viewer', path: '/settings' });
  await getButton(page, 'Delete account').click();

  await fillFields(page, { 'Your password': viewer.password });
  await getButton(page, 'Delete').click();

  await expect(page).toHaveURL('/sign-in');
  await expect(page.getByRole('alert')).toContainText('Your account has been deleted');
  await expect(adminServices.auth.getUser(viewer.userId)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('lets a last Owner delete the organisation and then the account', async ({ page, signIn }) => {
  const owner = await signIn({ path: '/settings' });

  await getButton(page, 'Delete account').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete organisation' }).click();
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await getButton(page, 'Delete').click();
  await expect(page).toHaveURL('/welcome');
  await getButton(page, 'Delete account').click();
  await fillFields(page, { 'Your password': owner.password });
  await getButton(page, 'Delete').click();

  await expect(page).toHaveURL('/sign-in');
});

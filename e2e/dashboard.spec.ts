import type { Page } from '@playwright/test';

import { MINUTE_MS } from '@/domain/time';

import { expect, test } from './support/fixtures';
import { submitSignUp } from './support/flows';
import { getButton } from './support/locators';
import { createUniqueEmail } from './support/TestUser';

function getCard(page: Page) {
  return getButton(page, /^Melon House, Soil/);
}

test('acceptance check 1: signing up shows an empty Dashboard', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Create account').click();
  await submitSignUp(page, { 'Farm or school name': 'New Farm', Email: createUniqueEmail() });

  await expect(page.getByRole('heading', { name: 'Add your first greenhouse' })).toBeVisible();
});

test('a card shows a new reading without a refresh', async ({ page, organisation, signIn }) => {
  const device = await organisation.addPairedDevice(await organisation.addGreenhouse());
  await signIn();
  await getCard(page).waitFor();

  await device.sendReading({ airTempC: 31.4 });

  await expect(getCard(page)).toContainText('31.4');
});

test('a fresh card stays fresh on a phone that is 10 minutes ahead', async ({
  page,
  organisation,
  signIn,
}) => {
  await organisation.addPairedDevice(await organisation.addGreenhouse());
  await page.clock.install({ time: Date.now() + 10 * MINUTE_MS });

  await signIn();

  await expect(getCard(page)).toContainText('No limits');
});

test('a stale card shows "No data" on a phone that is 10 minutes behind', async ({
  page,
  organisation,
  signIn,
}) => {
  const readingTime = Date.now() - 10 * MINUTE_MS;
  await organisation.addPairedDevice(await organisation.addGreenhouse(), {}, readingTime);
  await page.clock.install({ time: readingTime });

  await signIn();

  await expect(getCard(page)).toContainText('No data');
});

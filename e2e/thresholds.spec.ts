import type { Page } from '@playwright/test';
import { DateTime } from 'luxon';

import { adminServices } from './support/adminServices';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';

const YESTERDAY = DateTime.now().setZone('Asia/Bangkok').minus({ days: 1 }).startOf('day');

const getTimeYesterday = (hour: number, minute = 0) => YESTERDAY.set({ hour, minute }).toMillis();

async function saveLimits(page: Page) {
  await getButton(page, 'Save limits').click();
  await expect(page.getByText('Limits saved')).toBeVisible();
}

async function listLimitAlerts(greenhouseId: string) {
  const { docs } = await adminServices.firestore
    .collection('alerts')
    .where('greenhouseId', '==', greenhouseId)
    .where('kind', '==', 'threshold')
    .get();
  return docs.map((document) => document.data());
}

test('a minimum that is not below the maximum is refused beside its field', async ({
  page,
  organisation,
  signIn,
}) => {
  await signIn({ path: `/greenhouses/${await organisation.addGreenhouse()}/thresholds` });
  await page.getByLabel('Air temp: Minimum').fill('30');
  await page.getByLabel('Air temp: Maximum').fill('30');

  await getButton(page, 'Save limits').click();

  await expect(page.getByLabel('Air temp: Minimum')).toBeFocused();
  await expect(page.getByText('Must be below the maximum.')).toBeInViewport();
});

test('a minimum that is not below the maximum is refused by the server', async ({
  organisation,
}) => {
  const greenhouseId = await organisation.addGreenhouse();

  const call = organisation.owner.callFunction('updateThresholds', {
    greenhouseId,
    thresholds: [{ metric: 'airTempC', min: 30, max: 30, enabled: true }],
  });

  await expect(call).rejects.toThrow('minNotBelowMax');
});

test('a night limit alerts after its delay, within the chosen night hours', async ({
  page,
  organisation,
  signIn,
}) => {
  const greenhouseId = await organisation.addGreenhouse();
  const device = await organisation.addPendingDevice(greenhouseId);
  await signIn({ role: 'manager', path: `/greenhouses/${greenhouseId}/thresholds` });
  await page.getByLabel('Air temp: Maximum').fill('35');
  await page.getByRole('button', { name: 'Air temp: Night limits and delay' }).click();
  await page.getByRole('switch', { name: 'Air temp: Other limits at night' }).click();
  await page.getByRole('textbox', { name: 'Air temp: Night maximum' }).fill('28');
  await page.getByLabel('Air temp: Alert only after').fill('6');
  await getButton(page, 'Change hours').click();
  await page.getByLabel('Night starts').fill('20:00');
  await getButton(page, 'Done').click();
  await saveLimits(page);

  await device.sendReading({ airTempC: 30 }, getTimeYesterday(19, 57));
  for (const minute of [0, 3, 6]) {
    await device.sendReading({ airTempC: 30 }, getTimeYesterday(20, minute));
  }

  expect(await listLimitAlerts(greenhouseId)).toMatchObject([
    { limit: 28, openedAt: getTimeYesterday(20, 6) },
  ]);
});

test('a minimum for light alerts at noon but not at midnight', async ({
  page,
  organisation,
  signIn,
}) => {
  const greenhouseId = await organisation.addGreenhouse();
  const device = await organisation.addPendingDevice(greenhouseId);
  await signIn({ path: `/greenhouses/${greenhouseId}/thresholds` });
  await page.getByLabel('Light: Minimum').pressSequentially('5,000');
  await saveLimits(page);

  await device.sendReading({ lightLux: 0 }, getTimeYesterday(0));
  await device.sendReading({ lightLux: 900 }, getTimeYesterday(12));

  expect(await listLimitAlerts(greenhouseId)).toMatchObject([{ value: 900, limit: 5000 }]);
});

test('a greenhouse without limits gets them from an adjusted crop preset', async ({
  page,
  organisation,
  signIn,
}) => {
  const greenhouseId = await organisation.addGreenhouse();
  await organisation.addPairedDevice(greenhouseId);
  await signIn({ path: `/greenhouses/${greenhouseId}` });

  await getButton(page, 'Set limits').click();
  await page.getByRole('radio', { name: 'Melon' }).click();
  await page.getByLabel('Soil pH: Maximum').fill('7.2');
  await saveLimits(page);

  await expect(page.getByRole('main').getByText('In range 5.6–\u20607.2')).toBeVisible();
  await expect(page.getByText('Limit alerts are off for Melon House')).toBeHidden();
});

import type { Page } from '@playwright/test';

import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { buildAlert } from '@/test/builders/alerts';

import { adminServices } from './support/adminServices';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { EXCLUSIVE_TAG } from './support/settings';
import type { TestOrganisation } from './support/TestOrganisation';

const getAlertRows = (page: Page, name: RegExp) =>
  page.getByRole('main').getByRole('button', { name });

/** The greenhouse has one online device and a humidity maximum of 85. */
async function addMonitoredGreenhouse(organisation: TestOrganisation, name = 'Melon House') {
  const greenhouseId = await organisation.addGreenhouse({ name });
  const device = await organisation.addPairedDevice(greenhouseId);
  await organisation.owner.callFunction('updateThresholds', {
    greenhouseId,
    thresholds: [{ metric: 'airHumidityPct', min: null, max: 85, enabled: true }],
  });
  return { greenhouseId, device };
}

test(
  'acceptance check 4: 9 minutes without a reading grey the card, open an alert and send a push',
  { tag: EXCLUSIVE_TAG },
  async ({ page, organisation, signIn, runJob }) => {
    const greenhouseId = await organisation.addGreenhouse();
    const readingTime = Date.now() - 9 * MINUTE_MS;
    await organisation.addPairedDevice(greenhouseId, {}, readingTime);

    await runJob('runMinuteJob', readingTime + 9 * MINUTE_MS);

    expect(await organisation.owner.listPushes()).toMatchObject([
      { title: 'North controller is offline', data: { greenhouseId } },
    ]);
    await signIn();
    await expect(
      page.getByRole('main').getByRole('button', { name: /^Melon House/ }),
    ).toContainText('No data');
    await page.getByRole('main').getByRole('button', { name: 'Alerts, 1 open' }).click();
    await expect(getAlertRows(page, /^North controller is offline/)).toBeVisible();
  },
);

test('acceptance check 5: humidity 90 opens one alert with a push, and 80 resolves it', async ({
  page,
  organisation,
  signIn,
}) => {
  const greenhouseId = await organisation.addGreenhouse();
  const device = await organisation.addPairedDevice(greenhouseId);
  await signIn({ path: `/greenhouses/${greenhouseId}/thresholds` });
  await page.getByLabel('Humidity: Maximum').fill('85');
  await getButton(page, 'Save limits').click();
  await expect(page).toHaveURL(`/greenhouses/${greenhouseId}`);

  await device.sendReading({ airHumidityPct: 90 });

  expect(await organisation.owner.listPushes()).toMatchObject([
    { title: 'Air too humid: 90\u00A0%', body: 'Melon House · maximum is 85\u00A0%' },
  ]);
  await page.getByRole('main').getByRole('button', { name: 'Alerts, 1 open' }).click();
  await expect(getAlertRows(page, /^Air too humid: 90/)).toHaveCount(1);

  await device.sendReading({ airHumidityPct: 80 });

  await expect(page.getByText('No active alerts')).toBeVisible();
  await page.getByRole('radio', { name: 'Resolved' }).click();
  await expect(getAlertRows(page, /^Air too humid: 90/)).toHaveCount(1);
});

test('an Operator acknowledges an alert with its button', async ({
  page,
  organisation,
  signIn,
}) => {
  const { device } = await addMonitoredGreenhouse(organisation);
  await device.sendReading({ airHumidityPct: 90 });
  await signIn({ role: 'operator', path: '/alerts' });

  await getButton(page, /^Acknowledge: Air too humid/).click();

  await expect(page.getByLabel(/^Acknowledged by You/)).toBeVisible();
});

test('an Operator acknowledges an alert with a swipe', async ({ page, organisation, signIn }) => {
  const { device } = await addMonitoredGreenhouse(organisation);
  await device.sendReading({ airHumidityPct: 90 });
  await signIn({ role: 'operator', path: '/alerts' });
  const row = getAlertRows(page, /^Air too humid/);
  const rowTop = await row.evaluate((element) => element.getBoundingClientRect().top);

  await page.mouse.move(320, rowTop + 20);
  await page.mouse.down();
  await page.mouse.move(120, rowTop + 20, { steps: 10 });
  await page.mouse.up();
  await getButton(page, 'Acknowledge').click();

  await expect(page.getByLabel(/^Acknowledged by You/)).toBeVisible();
});

test('repeats of an alert are one row', async ({ page, organisation, signIn }) => {
  const { device } = await addMonitoredGreenhouse(organisation);
  for (const airHumidityPct of [85.1, 84.9, 85.1, 84.9]) {
    await device.sendReading({ airHumidityPct });
  }

  await signIn({ path: '/alerts?status=resolved' });

  await expect(getButton(page, /^2 times since/)).toBeVisible();
  await expect(getAlertRows(page, /^Air too humid: 85.1/)).toHaveCount(1);
});

test.describe('a restricted member', () => {
  test.beforeEach(async ({ page, organisation, signIn }) => {
    const greenhouseIds = [];
    for (const name of ['Melon House', 'Orchid House']) {
      const { greenhouseId, device } = await addMonitoredGreenhouse(organisation, name);
      await device.sendReading({ airHumidityPct: 90 });
      await device.sendReading({ airHumidityPct: 80 });
      greenhouseIds.push(greenhouseId);
    }
    await signIn({ user: await organisation.addMember('viewer', greenhouseIds), path: '/alerts' });
    await page.getByRole('radio', { name: 'Resolved' }).click();
    await expect(getAlertRows(page, /^Air too humid/)).toHaveText([/Orchid House/, /Melon House/]);
  });

  test('filters resolved alerts by greenhouse', async ({ page }) => {
    await page.getByRole('button', { name: 'Greenhouse: All greenhouses' }).click();
    await page.getByRole('radio', { name: 'Melon House' }).click();

    await expect(getAlertRows(page, /^Air too humid/)).toHaveText([/Melon House/]);
  });

  test('filters resolved alerts by kind', async ({ page }) => {
    await page.getByRole('button', { name: 'Type: All types' }).click();
    await page.getByRole('radio', { name: 'Sensor fault' }).click();

    await expect(page.getByText('No alerts match')).toBeVisible();
  });
});

test('scrolling loads resolved alerts beyond the first page', async ({
  page,
  organisation,
  signIn,
}) => {
  const scope = { orgId: organisation.orgId, greenhouseId: await organisation.addGreenhouse() };
  const batch = adminServices.firestore.batch();
  for (let index = 0; index <= 35; index++) {
    const reference = adminServices.firestore.collection('alerts').doc();
    const resolvedAt = Date.now() - index * DAY_MS;
    const period = { openedAt: resolvedAt - MINUTE_MS, resolvedAt };
    batch.set(
      reference,
      buildAlert({ ...scope, ...period, id: reference.id, status: 'resolved', value: 35 + index }),
    );
  }
  await batch.commit();
  await signIn({ path: '/alerts?status=resolved' });
  await getAlertRows(page, /^Too hot: 35/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await getAlertRows(page, /^Too hot: 70/).count()).toBe(1);
  }).toPass();
});

test('a new alert is announced and leads to its greenhouse', async ({
  page,
  organisation,
  signIn,
}) => {
  const { greenhouseId, device } = await addMonitoredGreenhouse(organisation);
  await signIn();
  await expect(page.getByRole('main').getByRole('button', { name: /^Melon House/ })).toBeVisible();

  await device.sendReading({ airHumidityPct: 90 });
  await page
    .getByRole('alert')
    .getByRole('button', { name: /^Air too humid: 90/ })
    .click();

  await expect(page).toHaveURL(`/greenhouses/${greenhouseId}`);
});

import type { Locator, Page } from '@playwright/test';

import { getLocalDate } from '@/domain/history/ranges';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import { adminServices } from './support/adminServices';
import { addHeatRule } from './support/controlSetup';
import { test as baseTest, expect } from './support/fixtures';
import { getButton } from './support/locators';
import type { TestDevice } from './support/TestDevice';

const TIMEZONE = 'Asia/Bangkok';

function getAirTempC(ageMs: number) {
  if (ageMs > 10 * DAY_MS) return 10;
  if (ageMs > 2 * DAY_MS) return 15;
  return ageMs > 12 * HOUR_MS ? 20 : 30;
}

const test = baseTest.extend<{ greenhouse: { path: string; device: TestDevice } }>({
  greenhouse: async ({ organisation }, provide) => {
    const now = Date.now();
    const values = { airTempC: 30, airHumidityPct: 70, lightLux: 10_000 };
    const greenhouseId = await organisation.addGreenhouse();
    const device = await organisation.addPairedDevice(greenhouseId, values);
    await organisation.storeHistory(
      greenhouseId,
      device,
      { startTime: now - 14 * DAY_MS, endTime: now },
      (ts) => ({
        ...values,
        airTempC: getAirTempC(now - ts),
      }),
    );
    await provide({ path: `/greenhouses/${greenhouseId}`, device });
  },
});

function getGroup(page: Page, name: string | RegExp) {
  return page.getByRole('group', { name });
}

/** Playwright has no touch drag, so this sends one through the DevTools protocol. */
async function sendTouchDrag(target: Locator, distance: { x: number; y: number }) {
  const centre = await target.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
  const session = await target.page().context().newCDPSession(target.page());
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [centre] });
  for (const fraction of [0.25, 0.5, 0.75, 1]) {
    const point = { x: centre.x + fraction * distance.x, y: centre.y + fraction * distance.y };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

for (const [range, expectedMin] of [
  ['24 h', '20.0'],
  ['7 d', '15.0'],
  ['30 d', '10.0'],
]) {
  test(`the ${range} range has its own statistics`, async ({ page, greenhouse, signIn }) => {
    await signIn({ role: 'viewer', path: `${greenhouse.path}/history` });

    await page.getByRole('radio', { name: range }).click();

    await expect(getGroup(page, `Min ${expectedMin} °C`)).toBeVisible();
  });
}

test('a custom range survives a reload', async ({ page, greenhouse, signIn }) => {
  await signIn({ path: `${greenhouse.path}/history` });

  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByLabel('From').fill(getLocalDate(Date.now() - 6 * DAY_MS, TIMEZONE));
  await page
    .getByLabel('To', { exact: true })
    .fill(getLocalDate(Date.now() - 4 * DAY_MS, TIMEZONE));
  await getButton(page, 'Apply').click();
  await page.waitForURL(/range=/);
  await page.reload();

  await expect(getGroup(page, 'Max 15.0 °C')).toBeVisible();
});

test('a custom range of 91 days is refused with its reason', async ({
  page,
  greenhouse,
  signIn,
}) => {
  await signIn({ path: `${greenhouse.path}/history` });

  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByLabel('From').fill(getLocalDate(Date.now() - 90 * DAY_MS, TIMEZONE));

  await expect(page.getByRole('alert')).toHaveText('Choose 90 days or fewer.');
  await expect(getButton(page, 'Apply')).toBeDisabled();
});

const SCRUB_ACTIONS = {
  touch: (chart: Locator) => sendTouchDrag(chart, { x: -100, y: 0 }),
  keyboard: (chart: Locator) => chart.press('Home'),
  mouse: (chart: Locator) => chart.hover({ position: { x: 30, y: 100 } }),
};
for (const [inputName, scrubBack] of Object.entries(SCRUB_ACTIONS)) {
  test(`the chart is scrubbed by ${inputName}`, async ({ page, greenhouse, signIn }) => {
    await signIn({ path: `${greenhouse.path}/history` });
    const chart = page.getByRole('slider', { name: 'Air temp chart' });
    await expect(chart).toHaveAttribute('aria-valuetext', /^30.0/);

    await scrubBack(chart);

    await expect(chart).toHaveAttribute('aria-valuetext', /^20.0/);
  });
}

test('the End key returns the chart to the latest reading', async ({
  page,
  greenhouse,
  signIn,
}) => {
  await signIn({ path: `${greenhouse.path}/history` });
  const chart = page.getByRole('slider', { name: 'Air temp chart' });
  await chart.press('Home');

  await chart.press('End');

  await expect(chart).toHaveAttribute('aria-valuetext', /^30.0/);
});

test('a vertical drag on the chart scrolls the page', async ({ page, greenhouse, signIn }) => {
  await page.setViewportSize({ width: 390, height: 460 });
  await signIn({ path: `${greenhouse.path}/history` });

  await sendTouchDrag(page.getByRole('slider'), { x: -10, y: -200 });

  await expect(page.getByText('Times are in Bangkok time')).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Latest' })).toBeHidden();
});

test('a new reading appears on the open chart', async ({ page, greenhouse, signIn }) => {
  await signIn({ path: `${greenhouse.path}/history` });
  await expect(getGroup(page, 'Max 30.0 °C')).toBeVisible();

  await greenhouse.device.sendReading({ airTempC: 36.5 });

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /^36.5/);
});

test('a run bar shows how long a rule ran the fan', async ({ page, organisation, signIn }) => {
  const startTime = Date.now() - 3 * HOUR_MS;
  const stopTime = startTime + 90 * MINUTE_MS;
  const greenhouseId = await organisation.addGreenhouse();
  const device = await organisation.addPairedDevice(greenhouseId, {}, startTime - MINUTE_MS);
  const equipmentId = await organisation.addEquipment(device);
  // A run cannot start before the equipment was added.
  await adminServices.firestore.doc(`equipment/${equipmentId}`).update({ stateSince: startTime });
  await addHeatRule(organisation, greenhouseId, equipmentId);
  for (const [time, airTempC] of [
    [startTime, 33],
    [stopTime, 29],
  ]) {
    await device.sendReading({ airTempC }, time);
    await device.executeCommands('done', time);
  }

  await signIn({ role: 'viewer', path: `/greenhouses/${greenhouseId}/history` });

  await expect(getGroup(page, 'Exhaust fan: Ran 1 h 30 min').getByTestId('run-bar')).toBeVisible();
});

test('VPD on Greenhouse detail leads to its history', async ({ page, greenhouse, signIn }) => {
  await signIn({ path: greenhouse.path });

  await page.getByRole('button', { name: 'VPD 1.27 kPa Dew point 23.9 °C' }).click();
  await getButton(page, 'VPD history').click();

  await expect(getGroup(page, 'Max 1.27 kPa')).toBeVisible();
});

test('a day of 10,000 lux has a DLI of 16.0', async ({ page, greenhouse, signIn }) => {
  await signIn({ path: greenhouse.path });

  await page.getByRole('button', { name: 'Light today' }).click();

  await expect(getGroup(page, /^\w{3} \d+ \w+ 16.0\smol.m²$/)).toHaveCount(6);
});

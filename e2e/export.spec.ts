import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';

import { DAY_MS, HOUR_MS } from '@/domain/time';

import { adminServices } from './support/adminServices';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import type { TestOrganisation } from './support/TestOrganisation';

async function addGreenhouseWithHistory(
  organisation: TestOrganisation,
  name: string,
  durationMs: number,
) {
  const endTime = Date.now();
  const startTime = endTime - durationMs;
  const greenhouseId = await organisation.addGreenhouse({ name });
  const device = await organisation.addPairedDevice(greenhouseId, {}, startTime);
  await organisation.storeHistory(greenhouseId, device, { startTime, endTime }, () => ({
    soilPh: null,
  }));
}

async function downloadCsv(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  const text = await readFile(await download.path(), 'utf8');
  return { fileName: download.suggestedFilename(), rows: parse(text) };
}

test('acceptance check 10: a Manager exports 24 hours as a CSV, which is logged', async ({
  page,
  organisation,
  signIn,
}) => {
  await addGreenhouseWithHistory(organisation, 'Melon House', 23 * HOUR_MS);
  const manager = await signIn({ role: 'manager', path: '/export' });

  await page.getByRole('radio', { name: '24 h' }).click();
  const { rows } = await downloadCsv(page, 'Export CSV');

  expect(rows).toHaveLength(461);
  expect(rows[0].join()).toBe(
    '\uFEFFgreenhouse,device,timestamp,airTempC,airHumidityPct,soilMoisturePct,soilPh,soilEcMsCm,lightLux',
  );
  expect(rows[1].join()).toMatch(
    /^Melon House,North controller,[\d-]+T[\d:.]+\+07:00,28.5,70,45,,1.8,32000$/,
  );
  const logEntries = await adminServices.firestore
    .collection('logEntries')
    .where('userId', '==', manager.userId)
    .where('action', '==', 'exportReadings')
    .get();
  expect(logEntries.size).toBe(1);
});

test('a 365-day export in Thai has every reading and a Thai file name', async ({
  page,
  organisation,
  signIn,
}) => {
  await addGreenhouseWithHistory(organisation, 'โรงเรือน ผักน้ำ', 40 * DAY_MS);
  await signIn({ locale: 'th', path: '/export' });

  await page.getByRole('radio', { name: 'เลือกเอง' }).click();
  await page.getByRole('button', { name: '365 วันล่าสุด' }).click();
  const { fileName, rows } = await downloadCsv(page, 'ส่งออก CSV');

  expect(rows.length).toBe(19_201);
  expect(fileName).toMatch(/^โรงเรือน-ผักน้ำ_20\d\d-\d\d-\d\d_20\d\d-\d\d-\d\d\.csv$/);
});

test('an export of an empty range reports that it has no readings', async ({
  page,
  organisation,
  signIn,
}) => {
  await organisation.addGreenhouse();
  await signIn({ path: '/export' });

  await getButton(page, 'Export CSV').click();

  await expect(page.getByText('No readings in this period')).toBeVisible();
});

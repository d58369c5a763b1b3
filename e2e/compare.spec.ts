import { DAY_MS } from '@/domain/time';

import { expect, test } from './support/fixtures';

test('acceptance check 9: light over 7 days has a line and statistics for each greenhouse', async ({
  page,
  organisation,
  signIn,
}) => {
  const now = Date.now();
  const range = { startTime: now - 6 * DAY_MS, endTime: now };
  for (const [name, maxLux] of Object.entries({ 'Melon House': 60_000, 'Lettuce NFT': 24_000 })) {
    const greenhouseId = await organisation.addGreenhouse({ name });
    const device = await organisation.addPairedDevice(greenhouseId, {}, range.startTime);
    await organisation.storeHistory(greenhouseId, device, range, (_ts, index) => ({
      lightLux: index % 480 < 120 ? maxLux : 0,
    }));
  }
  await signIn({ role: 'viewer' });

  await page.getByRole('main').getByRole('button', { name: 'Compare' }).click();
  await page.getByRole('radio', { name: 'Light' }).click();
  await page.getByRole('radio', { name: '7 d' }).click();

  const getCells = (name: string) => page.getByRole('row', { name }).getByRole('cell');
  await expect(page.getByTestId('chart-line')).toHaveCount(2);
  await expect(getCells('Melon House')).toHaveText(['0', '15,000', '60,000']);
  await expect(getCells('Lettuce NFT')).toHaveText(['0', '6,000', '24,000']);
});

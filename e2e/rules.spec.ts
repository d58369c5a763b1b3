import { DAY_MS } from '@/domain/time';

import { addEquippedGreenhouse } from './support/controlSetup';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';

test('acceptance check 6: a fan rule with hysteresis is on at 33, on at 31 and off at 29', async ({
  page,
  organisation,
  signIn,
}) => {
  const { path, device } = await addEquippedGreenhouse(organisation);
  await signIn({ role: 'manager', path });
  await getButton(page, 'Rules').click();
  await getButton(page, 'Add rule').click();
  await page.getByRole('textbox', { name: 'Value' }).fill('32');
  await page.getByRole('textbox', { name: 'Hysteresis' }).fill('2');
  await getButton(page, 'Save rule').click();
  await expect(page.getByText('On when air temp is above 32 °C')).toBeVisible();
  await getButton(page, 'Back').click();
  const toggle = page.getByRole('switch', { name: 'Exhaust fan', exact: true });

  await device.sendReading({ airTempC: 33 });
  expect(await device.executeCommands()).toMatchObject([{ channel: 1, action: 'on' }]);
  await expect(page.getByText(/On since .+ · air temp above\s32\s°C/)).toBeVisible();

  await device.sendReading({ airTempC: 31 });
  expect(await device.executeCommands()).toEqual([]);
  await expect(getButton(page, /^Air temp 31\.0/)).toBeVisible();
  await expect(toggle).toBeChecked();

  await device.sendReading({ airTempC: 29 });
  expect(await device.executeCommands()).toMatchObject([{ channel: 1, action: 'off' }]);
  await expect(page.getByText(/Off since .+ · air temp below\s30\s°C/)).toBeVisible();
  await expect(toggle).not.toBeChecked();
});

test('starts equipment when a schedule that covers the present is saved', async ({
  page,
  organisation,
  signIn,
}) => {
  const { path, device } = await addEquippedGreenhouse(organisation);
  await signIn({ path: `${path}/rules` });
  await getButton(page, 'Add schedule').click();
  await page.getByLabel('From', { exact: true }).fill('00:00');
  await page.getByLabel('To', { exact: true }).fill('00:00');

  await getButton(page, 'Save schedule').click();

  await expect(page.getByRole('switch', { name: 'Exhaust fan: On all day' })).toBeChecked();
  expect(await device.pollCommands()).toMatchObject([{ channel: 1, action: 'on' }]);
});

test('stops equipment when its schedule is deleted', async ({ page, organisation, signIn }) => {
  const { path, greenhouseId, device, equipmentId } = await addEquippedGreenhouse(organisation);
  await organisation.owner.callFunction('saveSchedule', {
    greenhouseId,
    equipmentId,
    enabled: true,
    activeFrom: '00:00',
    activeTo: '00:00',
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    cycle: null,
  });
  await device.executeCommands();
  await signIn({ path: `${path}/rules` });
  await getButton(page, /^Exhaust fan/).click();
  await getButton(page, 'Delete schedule').click();

  await getButton(page, 'Delete').click();

  await expect(page.getByText('No rules yet')).toBeVisible();
  expect(await device.pollCommands()).toMatchObject([{ channel: 1, action: 'off' }]);
});

test('previews a typed limit on the stored readings', async ({ page, organisation, signIn }) => {
  const greenhouseId = await organisation.addGreenhouse();
  const device = await organisation.addPendingDevice(greenhouseId);
  const startTime = Date.now() - 4 * DAY_MS;
  const range = { startTime, endTime: startTime + 3 * DAY_MS };
  // Each day of 480 readings starts with two hot hours.
  await organisation.storeHistory(greenhouseId, device, range, (_ts, index) => ({
    airTempC: index % 480 < 40 ? 31.5 : 25,
  }));
  await device.sendReading();
  await organisation.addEquipment(device);
  await signIn({ path: `/greenhouses/${greenhouseId}/rules/new` });
  await expect(page.getByText('Last 7 days: would not have run')).toBeVisible();

  await page.getByRole('textbox', { name: 'Value' }).fill('31');

  await expect(page.getByText('Last 7 days: would have run 3 times, 6 h in all')).toBeVisible();
});

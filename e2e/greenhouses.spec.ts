import { adminServices } from './support/adminServices';
import { addEquippedGreenhouse } from './support/controlSetup';
import { expect, test } from './support/fixtures';
import { fillFields, getButton } from './support/locators';
import type { TestDevice } from './support/TestDevice';

test('acceptance check 3: a rejected pH shows "—" and the other metrics update', async ({
  page,
  organisation,
  signIn,
}) => {
  const greenhouseId = await organisation.addGreenhouse();
  const device = await organisation.addPairedDevice(greenhouseId);
  await signIn({ path: `/greenhouses/${greenhouseId}` });
  await getButton(page, /^Soil pH 6.4/).waitFor();

  await device.sendReading({ soilPh: 15, airTempC: 30.2 });

  await expect(getButton(page, /^Soil pH/)).toContainText(/—.*Impossible value: 15/);
  await expect(getButton(page, /^Air temp/)).toContainText('30.2');
});

test('an Owner changes the name, growing type and time zone', async ({
  page,
  organisation,
  signIn,
}) => {
  const greenhouseId = await organisation.addGreenhouse({ timezone: 'Europe/Amsterdam' });
  await signIn({ path: `/greenhouses/${greenhouseId}` });
  await getButton(page, 'Edit greenhouse').click();
  await fillFields(page, { Name: 'Lettuce NFT' });
  await page.getByRole('radio', { name: 'Hydroponic' }).click();
  await getButton(page, 'Time zone: Amsterdam').click();
  await fillFields(page, { Search: 'กรุงเทพ' });
  await page.getByRole('radio', { name: 'Bangkok' }).click();

  await getButton(page, 'Save').click();

  await page.getByRole('heading', { name: 'Lettuce NFT' }).waitFor();
  const greenhouse = await adminServices.firestore.doc(`greenhouses/${greenhouseId}`).get();
  expect(greenhouse.data()).toMatchObject({
    name: 'Lettuce NFT',
    type: 'hydroponic',
    timezone: 'Asia/Bangkok',
  });
});

test.describe('deleting a greenhouse with a running fan', () => {
  let device: TestDevice;

  test.beforeEach(async ({ page, organisation, signIn }) => {
    const setup = await addEquippedGreenhouse(organisation);
    const { greenhouseId, equipmentId } = setup;
    device = setup.device;
    await organisation.owner.callFunction('switchEquipment', { equipmentId, action: 'on' });
    await device.executeCommands();
    await signIn({ path: `/greenhouses/${greenhouseId}` });
    await getButton(page, 'Edit greenhouse').click();
    await getButton(page, 'Delete greenhouse').click();
    await page.getByText('Still on: Exhaust fan').waitFor();
  });

  test('turns the fan off first', async ({ page }) => {
    await getButton(page, 'Delete').click();

    await expect.poll(() => device.executeCommands()).toMatchObject([{ action: 'off' }]);
  });

  test('ends on the Dashboard once the fan is off', async ({ page }) => {
    await getButton(page, 'Delete').click();

    await expect.poll(() => device.executeCommands()).toHaveLength(1);

    await expect(page.getByRole('heading', { name: 'Add your first greenhouse' })).toBeVisible();
  });
});

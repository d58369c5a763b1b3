import { MINUTE_MS } from '@/domain/time';

import { addEquippedGreenhouse } from './support/controlSetup';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { EXCLUSIVE_TAG } from './support/settings';

const PUMP = { name: 'Drip pump', kind: 'pump' } as const;

test(
  'acceptance check 7: a command that no device collects reverts after 6 minutes',
  { tag: EXCLUSIVE_TAG },
  async ({ page, organisation, signIn, runJob }) => {
    const { path, device } = await addEquippedGreenhouse(organisation, PUMP);
    await page.clock.install();
    await signIn({ role: 'operator', path });
    const toggle = page.getByRole('switch', { name: 'Drip pump' });
    await toggle.click();
    await expect(page.getByText('Switching on… waiting for the device')).toBeVisible();
    await expect(toggle).toBeChecked();

    await page.clock.fastForward(6 * MINUTE_MS);
    await runJob('runMinuteJob', Date.now() + 6 * MINUTE_MS);

    await expect(page.getByText('Device did not respond', { exact: true })).toBeVisible();
    await expect(toggle).not.toBeChecked();
    expect(await device.pollCommands()).toEqual([]);
  },
);

test('shows a manual switch as on once the device confirms it', async ({
  page,
  organisation,
  signIn,
}) => {
  const { path, device } = await addEquippedGreenhouse(organisation, PUMP);
  await signIn({ role: 'operator', path });
  await page.getByRole('switch', { name: 'Drip pump' }).click();
  await expect(page.getByText('Switching on… waiting for the device')).toBeVisible();

  await device.executeCommands();

  await expect(page.getByText(/On since .+ · by Test Operator/)).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Manual' })).toBeChecked();
});

test('leaves only "off" for the device after a quick on and off', async ({
  page,
  organisation,
  signIn,
}) => {
  const { path, device } = await addEquippedGreenhouse(organisation, PUMP);
  await signIn({ path });

  await page.getByRole('switch', { name: 'Drip pump' }).dblclick();

  await expect(page.getByText('Switching off… waiting for the device')).toBeVisible();
  expect(await device.pollCommands()).toMatchObject([{ channel: 1, action: 'off' }]);
});

test('gives the device the duration of a timed run and counts it down', async ({
  page,
  organisation,
  signIn,
}) => {
  const { path, device } = await addEquippedGreenhouse(organisation, PUMP);
  await signIn({ path });

  await page.getByRole('button', { name: 'Turn on Drip pump for 5 min' }).click();

  await expect(page.getByText('Switching on… waiting for the device')).toBeVisible();
  expect(await device.executeCommands()).toMatchObject([{ action: 'on', durationSeconds: 300 }]);
  await expect(page.getByText('5 min left')).toBeVisible();
});

test('adds equipment on a free channel', async ({ page, organisation, signIn }) => {
  const { path, device } = await addEquippedGreenhouse(organisation, PUMP);
  await signIn({ path });
  await getButton(page, 'Add equipment').click();
  await page.getByRole('radio', { name: 'LED light' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Grow lights');
  await page.getByRole('radio', { name: 'Channel 5' }).click();

  await getButton(page, 'Save equipment').click();

  await page.getByRole('switch', { name: 'Grow lights' }).click();
  await expect.poll(() => device.pollCommands()).toMatchObject([{ channel: 5, action: 'on' }]);
});

test('stops a running pump before removing it', async ({ page, organisation, signIn }) => {
  const { path, device, equipmentId } = await addEquippedGreenhouse(organisation, PUMP);
  await organisation.owner.callFunction('switchEquipment', { equipmentId, action: 'on' });
  await device.executeCommands();
  await signIn({ path });
  await getButton(page, 'Edit Drip pump').click();
  await getButton(page, 'Remove equipment').click();
  await expect(page.getByText('Still on: Drip pump')).toBeVisible();

  await getButton(page, 'Remove').click();

  await expect.poll(() => device.executeCommands()).toMatchObject([{ action: 'off' }]);
  await expect(page.getByText('No equipment yet')).toBeVisible();
});

import { MINUTE_MS } from '@/domain/time';
import { buildLogEntry } from '@/test/builders/teams';

import { adminServices } from './support/adminServices';
import { addHeatRule } from './support/controlSetup';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import type { TestOrganisation } from './support/TestOrganisation';

/** An Operator runs the pump, and a rule starts the fan. */
async function recordSwitches(organisation: TestOrganisation) {
  const greenhouseId = await organisation.addGreenhouse();
  const device = await organisation.addPairedDevice(greenhouseId, { airTempC: 33 });
  const fanId = await organisation.addEquipment(device);
  const pumpId = await organisation.addEquipment(device, {
    name: 'Drip pump',
    kind: 'pump',
    channel: 2,
  });
  const operator = await organisation.addMember('operator');
  await operator.callFunction('switchEquipment', {
    equipmentId: pumpId,
    action: 'on',
    durationMin: 15,
  });
  await addHeatRule(organisation, greenhouseId, fanId);
  return { greenhouseId, operator };
}

test('shows who ran the pump, after the member and the greenhouse are gone', async ({
  page,
  organisation,
  signIn,
}) => {
  const { greenhouseId, operator } = await recordSwitches(organisation);
  await operator.callFunction('leaveOrganisation', { orgId: organisation.orgId });
  await organisation.owner.callFunction('deleteGreenhouse', { greenhouseId });
  await signIn({ path: '/usage-log' });

  await page.getByRole('checkbox', { name: 'Manual switches' }).click();

  await expect(page.getByRole('article')).toHaveText([
    /Test Operator turned on Drip pump for 15\smin/,
  ]);
});

test('names the rule of an automatic switch', async ({ page, organisation, signIn }) => {
  await recordSwitches(organisation);
  await signIn({ path: '/usage-log' });

  await getButton(page, 'User: Everyone').click();
  await page.getByRole('radio', { name: 'Automatic' }).click();

  await expect(page.getByRole('article')).toHaveText([
    /A rule turned on Exhaust fan.*On when air temp is above\s32\s°C/,
  ]);
});

test('keeps the user and type filters after a reload', async ({ page, organisation, signIn }) => {
  await recordSwitches(organisation);
  await signIn({ path: '/usage-log' });
  await getButton(page, 'User: Everyone').click();
  await page.getByRole('radio', { name: 'Test Owner' }).click();
  await getButton(page, 'Type: All types').click();
  await page.getByRole('radio', { name: 'Equipment' }).click();
  await expect(page).toHaveURL(/type=equipment/);

  await page.reload();

  await expect(page.getByRole('article')).toHaveText([
    /Test Owner added Drip pump/,
    /Test Owner added Exhaust fan/,
  ]);
});

test('loads older pages while the list is scrolled', async ({ page, organisation, signIn }) => {
  const { firestore } = adminServices;
  const batch = firestore.batch();
  for (let index = 1; index <= 100; index += 1) {
    const reference = firestore.collection('logEntries').doc();
    const fields = {
      id: reference.id,
      orgId: organisation.orgId,
      targetName: `Device ${index}`,
      ts: Date.now() - index * MINUTE_MS,
    };
    batch.set(reference, buildLogEntry({ action: 'createDevice', detail: {} }, fields));
  }
  await batch.commit();
  await signIn({ path: '/usage-log' });

  await expect(async () => {
    await page.getByRole('article').last().scrollIntoViewIfNeeded();
    expect(await page.getByText('Device 100', { exact: true }).isVisible()).toBe(true);
  }).toPass();
});

test('scrolls the options of a filter in a small window', async ({ page, signIn }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await signIn({ path: '/usage-log' });
  await getButton(page, 'Type: All types').click();
  await page.getByRole('radio', { name: 'Equipment' }).hover();

  await page.mouse.wheel(0, 1000);

  await expect(page.getByRole('dialog').getByRole('radio').last()).toBeInViewport();
});

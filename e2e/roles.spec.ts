import { addEquippedGreenhouse } from './support/controlSetup';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';

test('acceptance check 8: a Viewer has disabled toggles, and no Rules or Export', async ({
  page,
  organisation,
  signIn,
}) => {
  const { path } = await addEquippedGreenhouse(organisation);

  await signIn({ role: 'viewer', path });

  await expect(page.getByRole('switch', { name: 'Exhaust fan' })).toBeDisabled();
  await expect(getButton(page, /^(History|Rules|Thresholds|Export)$/)).toHaveText([/History/]);
});

test('acceptance check 8: Firestore refuses a direct write by a Viewer', async ({
  organisation,
}) => {
  const { equipmentId } = await addEquippedGreenhouse(organisation);
  const viewer = await organisation.addMember('viewer');

  const response = await viewer.writeField(`equipment/${equipmentId}`, 'state', 'on');

  expect(await response.json()).toMatchObject({ error: { status: 'PERMISSION_DENIED' } });
});

test("Firestore accepts a Viewer's direct write of their own language", async ({
  organisation,
}) => {
  const viewer = await organisation.addMember('viewer');

  const response = await viewer.writeField(`users/${viewer.userId}`, 'locale', 'th');

  expect(response.status).toBe(200);
});

test('acceptance check 8: the server refuses a switch by a Viewer', async ({ organisation }) => {
  const { equipmentId } = await addEquippedGreenhouse(organisation);
  const viewer = await organisation.addMember('viewer');

  const response = viewer.callFunction('switchEquipment', { equipmentId, action: 'on' });

  await expect(response).rejects.toThrow(/403.*permissionDenied/);
});

for (const [role, path] of [
  ['viewer', '/export'],
  ['operator', '/greenhouses/new'],
  ['manager', '/users'],
] as const) {
  test(`a deep link to ${path} is refused for the role ${role}`, async ({ page, signIn }) => {
    await signIn({ role, path });

    await expect(page.getByRole('heading', { name: 'You do not have access' })).toBeVisible();
  });
}

test('a deep link does not open a greenhouse that is not shared', async ({
  page,
  organisation,
  signIn,
}) => {
  const user = await organisation.addMember('manager', [await organisation.addGreenhouse()]);
  const otherGreenhouseId = await organisation.addGreenhouse({ name: 'Orchid House' });

  await signIn({ user, path: `/greenhouses/${otherGreenhouseId}` });

  await expect(page.getByRole('heading', { name: 'Greenhouse not found' })).toBeVisible();
});

test.describe('in the open app of an Operator', () => {
  let member: { orgId: string; userId: string };

  test.beforeEach(async ({ page, organisation, signIn }) => {
    const { path } = await addEquippedGreenhouse(organisation);
    const fastPollingResponse = page.waitForResponse(/requestFastPolling/);
    const { userId } = await signIn({ role: 'operator', path });
    member = { orgId: organisation.orgId, userId };
    await fastPollingResponse;
    await page.getByRole('switch', { name: 'Exhaust fan', disabled: false }).waitFor();
  });

  test('a change to Viewer disables the toggles', async ({ page, organisation }) => {
    await organisation.owner.callFunction('updateMember', {
      ...member,
      role: 'viewer',
      greenhouseIds: [],
    });

    await expect(page.getByRole('switch', { name: 'Exhaust fan' })).toBeDisabled();
  });

  test('a change of access closes the greenhouse', async ({ page, organisation }) => {
    const greenhouseIds = [await organisation.addGreenhouse({ name: 'Orchid House' })];

    await organisation.owner.callFunction('updateMember', {
      ...member,
      role: 'operator',
      greenhouseIds,
    });

    await expect(page.getByText('This greenhouse is no longer available')).toBeVisible();
  });

  test('a removal opens Welcome', async ({ page, organisation }) => {
    await organisation.owner.callFunction('removeMember', member);

    await expect(page.getByRole('heading', { name: 'Set up your farm or school' })).toBeVisible();
  });
});

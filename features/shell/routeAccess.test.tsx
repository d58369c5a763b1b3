import { screen } from '@testing-library/react-native';

import type { Role } from '@/domain/permissions';
import { advanceTime } from '@/test/app/phone';
import { renderApp } from '@/test/app/renderApp';
import { buildMember } from '@/test/app/renderUsers';
import { getRouteUrl, listRoutes } from '@/test/app/routes';
import { buildEquipment, buildSensorRule } from '@/test/builders/control';
import { buildDevice } from '@/test/builders/devices';

const ALL_ROLES: Role[] = ['viewer', 'operator', 'manager', 'owner'];
const MANAGER_AND_OWNER: Role[] = ['manager', 'owner'];
const OWNER_ONLY: Role[] = ['owner'];

const EXPECTED_ROLES_BY_ROUTE = {
  index: ALL_ROLES,
  alerts: ALL_ROLES,
  compare: ALL_ROLES,
  settings: ALL_ROLES,
  'greenhouses/[greenhouseId]/index': ALL_ROLES,
  'greenhouses/[greenhouseId]/history': ALL_ROLES,
  export: MANAGER_AND_OWNER,
  'greenhouses/[greenhouseId]/thresholds': MANAGER_AND_OWNER,
  'greenhouses/[greenhouseId]/rules/index': MANAGER_AND_OWNER,
  'greenhouses/[greenhouseId]/rules/new': MANAGER_AND_OWNER,
  'greenhouses/[greenhouseId]/rules/new-schedule': MANAGER_AND_OWNER,
  'greenhouses/[greenhouseId]/rules/[ruleId]': MANAGER_AND_OWNER,
  'greenhouses/[greenhouseId]/devices/[deviceId]': MANAGER_AND_OWNER,
  'greenhouses/new': OWNER_ONLY,
  'greenhouses/[greenhouseId]/edit': OWNER_ONLY,
  'greenhouses/[greenhouseId]/devices/new': OWNER_ONLY,
  'greenhouses/[greenhouseId]/equipment/new': OWNER_ONLY,
  'greenhouses/[greenhouseId]/equipment/[equipmentId]': OWNER_ONLY,
  'users/index': OWNER_ONLY,
  'users/invite': OWNER_ONLY,
  'usage-log': OWNER_ONLY,
};

/** Opens `route` by deep link as a Viewer, then raises the role one step at a time. */
async function listPermittedRoles(route: string) {
  const app = await renderApp(getRouteUrl(route), {
    role: 'viewer',
    documents: {
      devices: [buildDevice()],
      equipment: [buildEquipment()],
      rules: [buildSensorRule()],
    },
  });
  const permittedRoles = [];
  for (const role of ALL_ROLES) {
    await app.setDocuments({ memberships: [buildMember('viewer', role)] });
    await advanceTime(0);
    if (screen.queryByText('You do not have access') === null) permittedRoles.push(role);
  }
  return permittedRoles;
}

it('has a row for every route of a member', () => {
  expect(listRoutes('(drawer)/(stack)')).toEqual(Object.keys(EXPECTED_ROLES_BY_ROUTE).sort());
});

it.each(Object.entries(EXPECTED_ROLES_BY_ROUTE))('opens %s for %j', async (route, expected) => {
  expect(await listPermittedRoles(route)).toEqual(expected);
});

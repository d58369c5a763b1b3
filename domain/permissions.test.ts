import { canAccessGreenhouse, hasPermission, ROLES } from './permissions';

describe('hasPermission', () => {
  it.each([
    ['viewGreenhouse', ['owner', 'manager', 'operator', 'viewer']],
    ['switchEquipment', ['owner', 'manager', 'operator']],
    ['acknowledgeAlerts', ['owner', 'manager', 'operator']],
    ['editThresholds', ['owner', 'manager']],
    ['editRules', ['owner', 'manager']],
    ['calibrateDevices', ['owner', 'manager']],
    ['exportReadings', ['owner', 'manager']],
    ['manageGreenhouses', ['owner']],
    ['manageDevices', ['owner']],
    ['manageEquipment', ['owner']],
    ['manageMembers', ['owner']],
    ['manageOrganisation', ['owner']],
    ['viewUsageLog', ['owner']],
  ] as const)('grants %s to %j', (permission, expected) => {
    expect(ROLES.filter((role) => hasPermission(role, permission))).toEqual(expected);
  });
});

describe('canAccessGreenhouse', () => {
  it('grants every greenhouse when greenhouseIds is empty', () => {
    expect(canAccessGreenhouse({ role: 'viewer', greenhouseIds: [] }, 'north')).toBe(true);
  });

  it('grants a listed greenhouse', () => {
    expect(canAccessGreenhouse({ role: 'viewer', greenhouseIds: ['north'] }, 'north')).toBe(true);
  });

  it('denies an unlisted greenhouse', () => {
    expect(canAccessGreenhouse({ role: 'manager', greenhouseIds: ['south'] }, 'north')).toBe(false);
  });

  it('ignores the greenhouseIds of an Owner', () => {
    expect(canAccessGreenhouse({ role: 'owner', greenhouseIds: ['south'] }, 'north')).toBe(true);
  });
});

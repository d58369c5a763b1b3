/** From most to least privileged. */
export const ROLES = ['owner', 'manager', 'operator', 'viewer'] as const;
export type Role = (typeof ROLES)[number];

const MINIMUM_ROLES = {
  viewGreenhouse: 'viewer',
  switchEquipment: 'operator',
  acknowledgeAlerts: 'operator',
  editThresholds: 'manager',
  editRules: 'manager',
  calibrateDevices: 'manager',
  exportReadings: 'manager',
  manageGreenhouses: 'owner',
  manageDevices: 'owner',
  manageEquipment: 'owner',
  manageMembers: 'owner',
  manageOrganisation: 'owner',
  viewUsageLog: 'owner',
} as const satisfies Record<string, Role>;

export type Permission = keyof typeof MINIMUM_ROLES;

export interface MemberAccess {
  role: Role;
  /** Empty means every greenhouse of the organisation. */
  greenhouseIds: string[];
}

export function isRoleAtLeast(role: Role, minimumRole: Role): boolean {
  return ROLES.indexOf(role) <= ROLES.indexOf(minimumRole);
}

export function hasPermission(role: Role, permission: Permission): boolean {
  return isRoleAtLeast(role, MINIMUM_ROLES[permission]);
}

export function canAccessAllGreenhouses({ role, greenhouseIds }: MemberAccess): boolean {
  return role === 'owner' || greenhouseIds.length === 0;
}

export function canAccessGreenhouse(access: MemberAccess, greenhouseId: string): boolean {
  return canAccessAllGreenhouses(access) || access.greenhouseIds.includes(greenhouseId);
}

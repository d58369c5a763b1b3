import type { IconName } from '@/components/Icon';
import type { Permission } from '@/domain/permissions';
import type { TranslationKey } from '@/i18n/createI18n';

export interface TopLevelRoute {
  path: string;
  labelKey: TranslationKey;
  icon: IconName;
  permission: Permission;
}

/** In the drawer's order. */
export const TOP_LEVEL_ROUTES = [
  { path: '/', labelKey: 'navigation.dashboard', icon: 'home', permission: 'viewGreenhouse' },
  {
    path: '/alerts',
    labelKey: 'navigation.alerts',
    icon: 'notifications',
    permission: 'viewGreenhouse',
  },
  {
    path: '/compare',
    labelKey: 'navigation.compare',
    icon: 'git-compare',
    permission: 'viewGreenhouse',
  },
  {
    path: '/export',
    labelKey: 'navigation.export',
    icon: 'download',
    permission: 'exportReadings',
  },
  { path: '/users', labelKey: 'navigation.users', icon: 'people', permission: 'manageMembers' },
  { path: '/usage-log', labelKey: 'navigation.usageLog', icon: 'time', permission: 'viewUsageLog' },
  {
    path: '/settings',
    labelKey: 'navigation.settings',
    icon: 'settings',
    permission: 'viewGreenhouse',
  },
] as const satisfies TopLevelRoute[];

export function isTopLevelPath(pathname: string): boolean {
  return TOP_LEVEL_ROUTES.some(({ path }) => path === pathname);
}

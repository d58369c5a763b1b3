import { usePathname } from 'expo-router';
import { Drawer } from 'expo-router/drawer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertAnnouncer } from '@/features/alerts/AlertAnnouncer';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useTheme } from '@/hooks/useTheme';

import { MemberGuard } from '../MemberGuard';
import { MemberSubscriptions } from '../MemberSubscriptions';
import { NavigationDrawer } from './NavigationDrawer';
import { isTopLevelPath } from './topLevelRoutes';

const DRAWER_WIDTH = 280;

export function DrawerLayout(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const pathname = usePathname();
  const isPermanent = useBreakpoint() === 'desktop';

  return (
    <MemberGuard>
      <Drawer
        drawerContent={({ navigation }) => (
          <NavigationDrawer permanent={isPermanent} onClose={navigation.closeDrawer} />
        )}
        screenOptions={{
          headerShown: false,
          drawerType: isPermanent ? 'permanent' : 'front',
          drawerStyle: {
            width: DRAWER_WIDTH,
            backgroundColor: colors.drawer,
            borderRightWidth: 0,
            borderTopRightRadius: 0,
            borderBottomRightRadius: 0,
          },
          overlayColor: colors.backdrop,
          overlayAccessibilityLabel: t('navigation.closeMenu'),
          // On a pushed screen, a swipe from the edge goes back.
          swipeEnabled: isTopLevelPath(pathname),
        }}
      />
      <MemberSubscriptions />
      <AlertAnnouncer />
    </MemberGuard>
  );
}

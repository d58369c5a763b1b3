import { router, usePathname } from 'expo-router';
import { useDrawerStatus } from 'expo-router/drawer';
import { StatusBar } from 'expo-status-bar';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { hasPermission } from '@/domain/permissions';
import { useOpenAlertCount } from '@/hooks/useGreenhouseData';
import { useScrollIndicator } from '@/hooks/useScrollIndicator';
import { useMembership } from '@/hooks/useSession';
import { useSignOut } from '@/hooks/useSignOut';
import { useTheme } from '@/hooks/useTheme';

import { DrawerAccount } from './DrawerAccount';
import { DrawerGreenhouses } from './DrawerGreenhouses';
import { DrawerRow } from './DrawerRow';
import { TOP_LEVEL_ROUTES, type TopLevelRoute } from './topLevelRoutes';

const [DASHBOARD_ROUTE, ...OTHER_ROUTES] = TOP_LEVEL_ROUTES;

function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { signOut, isPending } = useSignOut();
  return (
    <DrawerRow
      label={t('navigation.signOut')}
      color="drawerDanger"
      leading={<Icon name="log-out" size={22} color="drawerDanger" />}
      trailing={isPending && <ActivityIndicator aria-hidden color={colors.drawerDanger} />}
      disabled={isPending}
      onPress={signOut}
    />
  );
}

interface NavigationDrawerProps {
  permanent: boolean;
  onClose: () => void;
}

export function NavigationDrawer({
  permanent,
  onClose,
}: NavigationDrawerProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const pathname = usePathname();
  const { role } = useMembership();
  const openAlertCount = useOpenAlertCount();
  const isOpen = useDrawerStatus() === 'open';
  const indicatorProps = useScrollIndicator(isOpen);

  const openPath = useCallback(
    (path: string) => {
      onClose();
      if (path === pathname) return;
      // The Dashboard stays under every other screen, so that Android's back button returns to it.
      if (pathname === '/') router.navigate(path);
      else router.dismissTo(path);
    },
    [onClose, pathname],
  );

  function renderRoute({ path, labelKey, icon }: TopLevelRoute): ReactElement {
    const count = path === '/alerts' ? openAlertCount : 0;
    return (
      <DrawerRow
        key={path}
        label={t(labelKey)}
        aria-label={count > 0 ? t('navigation.alertsWithCount', { count }) : t(labelKey)}
        current={path === pathname || pathname.startsWith(`${path}/`)}
        leading={<Icon name={icon} size={22} color="drawerText" />}
        trailing={<CountBadge count={count} />}
        onPress={() => openPath(path)}
      />
    );
  }

  const isHidden = !permanent && !isOpen;
  // The Tab key would reach the rows of a closed drawer. A phone needs them for the opening swipe.
  if (isHidden && Platform.OS === 'web') return null;
  return (
    <View
      role="navigation"
      aria-label={t('navigation.menu')}
      aria-hidden={isHidden}
      style={[styles.drawer, { paddingLeft: insets.left }]}
    >
      {!permanent && isOpen && <StatusBar style="light" />}
      <View style={{ height: insets.top, backgroundColor: colors.drawerShade }} />
      <ScrollView {...indicatorProps} bounces={false} contentContainerStyle={styles.content}>
        <DrawerAccount onNavigate={openPath} />
        {renderRoute(DASHBOARD_ROUTE)}
        <DrawerGreenhouses onNavigate={openPath} />
        {OTHER_ROUTES.filter(({ permission }) => hasPermission(role, permission)).map(renderRoute)}
        {/* In a short window, a fixed footer would look like the end of the menu. */}
        <View
          style={[
            styles.footer,
            { borderColor: colors.drawerDivider, paddingBottom: insets.bottom },
          ]}
        >
          <SignOutRow />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  drawer: { flex: 1 },
  content: { flexGrow: 1 },
  footer: { marginTop: 'auto', borderTopWidth: 1 },
});

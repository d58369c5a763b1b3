import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/Pill';
import { MAX_WIDTH, SPACING } from '@/constants/theme';
import { usePermission } from '@/hooks/useSession';

export function DashboardShortcuts(): ReactElement {
  const { t } = useTranslation();
  const canAddGreenhouse = usePermission('manageGreenhouses');
  const canExport = usePermission('exportReadings');
  return (
    <View testID="dashboard-shortcuts" style={styles.row}>
      <Pill
        label={t('navigation.compare')}
        icon="git-compare"
        shortcutColor="shortcutGreen"
        style={styles.pill}
        onPress={() => router.navigate('/compare')}
      />
      {canAddGreenhouse ? (
        <Pill
          label={t('dashboard.shortcuts.greenhouse')}
          aria-label={t('greenhouses.add')}
          icon="add-circle"
          shortcutColor="shortcutOrange"
          style={styles.pill}
          onPress={() => router.navigate('/greenhouses/new')}
        />
      ) : (
        <Pill
          label={t('dashboard.shortcuts.alerts')}
          icon="notifications"
          shortcutColor="shortcutOrange"
          style={styles.pill}
          onPress={() => router.navigate('/alerts')}
        />
      )}
      {canExport && (
        <Pill
          label={t('dashboard.shortcuts.export')}
          icon="download"
          shortcutColor="shortcutBlue"
          style={styles.pill}
          onPress={() => router.navigate('/export')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins offset the touch area around the pills.
  row: {
    maxWidth: MAX_WIDTH.dialog,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
  pill: { flexGrow: 1, minWidth: '28%' },
});

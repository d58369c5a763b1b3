import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { getGreenhousePath } from '@/constants/paths';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { hasPermission, type Permission } from '@/domain/permissions';
import { useMembership } from '@/hooks/useSession';

const MIN_BUTTON_WIDTH = 66;
/** In a narrower window each button is sized by its label, because the longest fills an equal share. */
const MIN_EQUAL_BUTTONS_WINDOW_WIDTH = 340;

interface GreenhouseAction {
  name: 'history' | 'rules' | 'thresholds' | 'export';
  icon: IconName;
  permission: Permission;
  path: string;
}

function listActions(greenhouseId: string): GreenhouseAction[] {
  return [
    {
      name: 'history',
      icon: 'stats-chart',
      permission: 'viewGreenhouse',
      path: getGreenhousePath(greenhouseId, 'history'),
    },
    {
      name: 'rules',
      icon: 'flash',
      permission: 'editRules',
      path: getGreenhousePath(greenhouseId, 'rules'),
    },
    {
      name: 'thresholds',
      icon: 'options',
      permission: 'editThresholds',
      path: getGreenhousePath(greenhouseId, 'thresholds'),
    },
    {
      name: 'export',
      icon: 'download',
      permission: 'exportReadings',
      path: `/export?greenhouseId=${greenhouseId}`,
    },
  ];
}

export function GreenhouseActions({ greenhouseId }: { greenhouseId: string }): ReactElement {
  const { t } = useTranslation();
  const { role } = useMembership();
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width < MIN_EQUAL_BUTTONS_WINDOW_WIDTH ? 'auto' : MIN_BUTTON_WIDTH * fontScale;
  const actions = listActions(greenhouseId).filter(({ permission }) =>
    hasPermission(role, permission),
  );
  const isSingleAction = actions.length === 1;

  return (
    <View style={styles.row}>
      {actions.map(({ name, icon, path }) => (
        <Card
          key={name}
          padded={false}
          aria-label={t(`greenhouses.actions.${name}`)}
          onPress={() => router.navigate(path)}
          style={[styles.button, { flexBasis }, isSingleAction && styles.wideButton]}
        >
          <Icon name={icon} size={18} color="primary" />
          <Text variant={isSingleAction ? 'label' : 'caption'} weight="semibold">
            {t(`greenhouses.actions.${name}`)}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE + SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.row,
  },
  wideButton: { flexDirection: 'row', gap: SPACING.sm },
});

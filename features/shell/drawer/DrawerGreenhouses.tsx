import { usePathname } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { ColorName } from '@/constants/theme';
import { getGreenhouseFreshness } from '@/domain/greenhouses/freshness';
import { groupBy } from '@/domain/groupBy';
import { getQueryData } from '@/hooks/queries/queryState';
import { useDevices, useGreenhouses, useUnresolvedAlerts } from '@/hooks/useGreenhouseData';
import { useNow } from '@/hooks/useNow';
import { useTheme } from '@/hooks/useTheme';

import { DrawerRow } from './DrawerRow';

/** A longer list starts collapsed, so that it does not push the other items out of view. */
const MAX_EXPANDED_GREENHOUSE_COUNT = 5;

const DOT_COLORS = {
  normal: 'drawerDotSuccess',
  alert: 'drawerDotError',
  noData: 'drawerDotNeutral',
} satisfies Record<string, ColorName>;

type GreenhouseStatus = keyof typeof DOT_COLORS;

interface GreenhouseRowProps {
  path: string;
  name: string;
  status: GreenhouseStatus;
  current: boolean;
  onNavigate: (path: string) => void;
}

const GreenhouseRow = memo(function GreenhouseRow({
  path,
  name,
  status,
  current,
  onNavigate,
}: GreenhouseRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const statusLabel = t(`navigation.greenhouseStatus.${status}`);
  return (
    <DrawerRow
      nested
      label={name}
      aria-label={`${name}, ${statusLabel}`}
      current={current}
      leading={<View style={[styles.dot, { backgroundColor: colors[DOT_COLORS[status]] }]} />}
      trailing={
        <Text variant="caption" color={current ? 'drawerText' : 'drawerTextSecondary'}>
          {statusLabel}
        </Text>
      }
      onPress={() => onNavigate(path)}
    />
  );
});

export function DrawerGreenhouses({
  onNavigate,
}: Pick<GreenhouseRowProps, 'onNavigate'>): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const pathname = usePathname();
  const now = useNow();
  const greenhouses = getQueryData(useGreenhouses()) ?? [];
  const alerts = getQueryData(useUnresolvedAlerts()) ?? [];
  const devicesByGreenhouse = groupBy(
    getQueryData(useDevices()) ?? [],
    (device) => device.greenhouseId,
  );
  const [chosenExpansion, setChosenExpansion] = useState<boolean | null>(null);
  const isExpanded = chosenExpansion ?? greenhouses.length <= MAX_EXPANDED_GREENHOUSE_COUNT;

  function getStatus(greenhouseId: string): GreenhouseStatus {
    const freshness = getGreenhouseFreshness(devicesByGreenhouse.get(greenhouseId) ?? [], now);
    if (freshness.status !== 'fresh') return 'noData';
    return alerts.some((alert) => alert.greenhouseId === greenhouseId) ? 'alert' : 'normal';
  }

  if (greenhouses.length === 0) return null;
  return (
    <>
      <DrawerRow
        label={t('navigation.greenhouses')}
        aria-expanded={isExpanded}
        leading={<Icon name="leaf" size={22} color="drawerText" />}
        trailing={
          <Icon name={isExpanded ? 'chevron-down' : 'chevron-forward'} color="drawerText" />
        }
        onPress={() => setChosenExpansion(!isExpanded)}
      />
      {isExpanded && (
        <View style={{ backgroundColor: colors.drawerShade }}>
          {greenhouses.map(({ id, name }) => (
            <GreenhouseRow
              key={id}
              path={`/greenhouses/${id}`}
              name={name}
              status={getStatus(id)}
              current={`${pathname}/`.startsWith(`/greenhouses/${id}/`)}
              onNavigate={onNavigate}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ dot: { width: 10, height: 10, borderRadius: 5 } });

import { usePathname } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { getGreenhousePath } from '@/constants/paths';
import type { ColorName } from '@/constants/theme';
import { needsAttention, type GreenhouseStatus } from '@/domain/greenhouses/greenhouseStatus';
import { getQueryData } from '@/hooks/queries/queryState';
import { useGreenhouses } from '@/hooks/useGreenhouseData';
import { useGreenhouseStatuses } from '@/hooks/useGreenhouseStatuses';
import { useTheme } from '@/hooks/useTheme';

import { DrawerRow } from './DrawerRow';

/** A longer list starts collapsed, so that it does not push the other items out of view. */
const MAX_EXPANDED_GREENHOUSE_COUNT = 5;

const DOT_COLORS = {
  normal: 'drawerDotSuccess',
  alert: 'drawerDotError',
  noData: 'drawerDotNeutral',
  noLimits: 'drawerDotNeutral',
  unknown: 'drawerDotNeutral',
} satisfies Record<string, ColorName>;

type DotStatus = keyof typeof DOT_COLORS;

const NO_DATA_STATUSES: GreenhouseStatus[] = ['noDevices', 'noReadings', 'stale'];

/** `status` is undefined while the statuses load, and after their query has failed. */
function getDotStatus(status: GreenhouseStatus | undefined): DotStatus {
  if (status === undefined) return 'unknown';
  if (NO_DATA_STATUSES.includes(status)) return 'noData';
  if (status === 'noLimits') return 'noLimits';
  return needsAttention(status) ? 'alert' : 'normal';
}

interface GreenhouseRowProps {
  path: string;
  name: string;
  status: DotStatus;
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
  const statusLabel = status === 'unknown' ? null : t(`navigation.greenhouseStatus.${status}`);
  return (
    <DrawerRow
      nested
      label={name}
      aria-label={statusLabel === null ? name : `${name}, ${statusLabel}`}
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
  const greenhouses = getQueryData(useGreenhouses()) ?? [];
  const statuses = getQueryData(useGreenhouseStatuses());
  const [chosenExpansion, setChosenExpansion] = useState<boolean | null>(null);
  const isExpanded = chosenExpansion ?? greenhouses.length <= MAX_EXPANDED_GREENHOUSE_COUNT;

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
              path={getGreenhousePath(id)}
              name={name}
              status={getDotStatus(statuses?.get(id))}
              current={`${pathname}/`.startsWith(`${getGreenhousePath(id)}/`)}
              onNavigate={onNavigate}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ dot: { width: 10, height: 10, borderRadius: 5 } });

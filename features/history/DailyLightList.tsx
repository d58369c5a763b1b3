import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import type { Greenhouse } from '@/domain/greenhouses/types';
import type { DailyLight } from '@/domain/history/dailyLight';
import { useFormatters } from '@/hooks/useFormatters';
import { useRefreshQueries } from '@/hooks/useLiveQuery';
import { useTheme } from '@/hooks/useTheme';
import { appendUnit } from '@/i18n/numberFormat';

import { DLI_UNIT, formatDli, useDailyLight } from './useDailyLight';

const LIST_RANGE = { kind: '7d' } as const;
const ROW_COUNT = 7;
const ROW_HEIGHT = 28;
const BAR_HEIGHT = 10;

interface DailyLightRowProps {
  label: string;
  day: DailyLight;
  /** The integral that fills the bar. */
  maxDliMolM2: number;
}

function DailyLightRow({ label, day, maxDliMolM2 }: DailyLightRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const accessibleName = `${label} ${appendUnit(formatDli(day.dliMolM2), DLI_UNIT)}`;
  const fillStyle = {
    width: `${(100 * (day.dliMolM2 ?? 0)) / maxDliMolM2}%` as const,
    backgroundColor: day.hasMissingData ? colors.outline : colors.warningAccent,
  };
  return (
    <View
      accessible
      role="group"
      aria-label={
        day.hasMissingData
          ? `${accessibleName}, ${t('history.climate.missingData')}`
          : accessibleName
      }
      style={styles.row}
    >
      <Text variant="caption" color="textSecondary" style={{ width: 72 * fontScale }}>
        {label}
      </Text>
      <View style={[styles.bar, styles.flexible, { backgroundColor: colors.surfaceMuted }]}>
        <View style={[styles.bar, fillStyle]} />
      </View>
      <View style={[styles.value, { width: 56 * fontScale }]}>
        {day.hasMissingData && <Icon name="warning" size={14} color="warning" />}
        <Text variant="label">{formatDli(day.dliMolM2)}</Text>
      </View>
    </View>
  );
}

interface DailyLightListProps {
  greenhouse: Greenhouse;
  deviceId: string;
}

export function DailyLightList({ greenhouse, deviceId }: DailyLightListProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday, formatDayMonth } = useFormatters();
  const refreshQueries = useRefreshQueries();
  const state = useDailyLight(greenhouse, deviceId, LIST_RANGE);

  if (state.status === 'loading') {
    return (
      <SkeletonGroup>
        <Skeleton height={ROW_COUNT * ROW_HEIGHT} />
      </SkeletonGroup>
    );
  }
  if (state.status === 'error') {
    const action = { label: t('common.retry'), onPress: refreshQueries };
    return <Notice kind="warning" message={t(`errors.${state.reason}`)} action={action} />;
  }

  const days = [...state.data].reverse();
  const maxDliMolM2 = Math.max(1, ...days.map((day) => day.dliMolM2 ?? 0));
  const formatDay = ({ startTime }: DailyLight): string =>
    `${formatWeekday(startTime, greenhouse.timezone)} ${formatDayMonth(startTime, greenhouse.timezone)}`;
  return (
    <View>
      {days.map((day, index) => (
        <DailyLightRow
          key={day.date}
          label={index === 0 ? t('common.today') : formatDay(day)}
          day={day}
          maxDliMolM2={maxDliMolM2}
        />
      ))}
      {days.some((day) => day.hasMissingData) && (
        <View aria-hidden style={styles.row}>
          <Icon name="warning" size={14} color="warning" />
          <Text variant="caption" color="textSecondary" style={styles.flexible}>
            {t('history.climate.missingData')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  bar: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  flexible: { flex: 1 },
  value: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
});

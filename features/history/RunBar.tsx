import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CHART_PADDING } from '@/components/charts/chartLayout';
import { EquipmentIcon } from '@/components/EquipmentIcon';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import type { Equipment } from '@/domain/control/equipment/types';
import { listRunBars } from '@/domain/history/runBars';
import { sumDurationsMs } from '@/domain/periods';
import type { TimeRange } from '@/domain/time';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';

/** The narrowest bar is this part of the track, about 2 px on a phone. */
const MIN_BAR_FRACTION = 1 / 150;
const MIN_BAR_OPACITY = 0.35;
const TRACK_HEIGHT = 10;

interface RunBarProps {
  equipment: Equipment;
  /** The runs inside `range`, in time order. */
  periods: TimeRange[];
  range: TimeRange;
}

/** When one piece of equipment ran, on the time axis of the chart above it. */
export function RunBar({ equipment, periods, range }: RunBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDuration } = useFormatters();
  const isLargeText = useIsLargeText();
  const rangeMs = range.endTime - range.startTime;
  const runText =
    periods.length === 0
      ? t('history.runs.none')
      : t('history.runs.duration', { duration: formatDuration(sumDurationsMs(periods), 'hours') });

  return (
    <View accessible role="group" aria-label={`${equipment.name}: ${runText}`} style={styles.row}>
      <View style={styles.icon}>
        <EquipmentIcon kind={equipment.kind} isRunning={false} size={28} />
      </View>
      <View style={styles.body}>
        <View style={!isLargeText && styles.labelRow}>
          <Text variant="caption" numberOfLines={1} style={!isLargeText && styles.name}>
            {equipment.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {runText}
          </Text>
        </View>
        <View style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
          {listRunBars(periods, rangeMs * MIN_BAR_FRACTION).map((bar) => (
            <View
              key={bar.startTime}
              testID="run-bar"
              style={[
                styles.bar,
                {
                  left: `${(100 * (bar.startTime - range.startTime)) / rangeMs}%`,
                  width: `${(100 * (bar.endTime - bar.startTime)) / rangeMs}%`,
                  opacity: MIN_BAR_OPACITY + (1 - MIN_BAR_OPACITY) * bar.runFraction,
                  backgroundColor: colors.success,
                },
              ]}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', paddingRight: CHART_PADDING.right },
  icon: { width: CHART_PADDING.left },
  body: { flex: 1, gap: 2 },
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  name: { flex: 1, minWidth: 72 },
  track: { height: TRACK_HEIGHT, borderRadius: 3, overflow: 'hidden' },
  bar: { position: 'absolute', height: TRACK_HEIGHT, borderRadius: 2 },
});

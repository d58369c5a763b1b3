import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createLinearScale } from '@/components/charts/linearScale';
import { Text } from '@/components/Text';
import { SPACING, type ColorName } from '@/constants/theme';
import type { EpochMs, TimeRange } from '@/domain/time';
import { useTheme } from '@/hooks/useTheme';

const BAR_HEIGHT = 12;
/** About two pixels on a phone, so that a short run stays visible. */
const MIN_PERIOD_PERCENT = 0.6;

interface PeriodBarProps {
  periods: TimeRange[];
  range: TimeRange;
  /** Spread evenly from the start of `range` to its end. */
  tickLabels: string[];
  markerTime?: EpochMs;
  color?: ColorName;
}

/** Hidden from screen readers, because the text beside it gives the same facts. */
export function PeriodBar({
  periods,
  range,
  tickLabels,
  markerTime,
  color = 'success',
}: PeriodBarProps): ReactElement {
  const { colors } = useTheme();
  const getPercent = createLinearScale([range.startTime, range.endTime], [0, 100]);
  const rectangles = periods.map(({ startTime, endTime }) => {
    const left = Math.min(getPercent(startTime), 100 - MIN_PERIOD_PERCENT);
    const right = Math.max(getPercent(endTime), left + MIN_PERIOD_PERCENT);
    return `M${left.toFixed(2)} 0v1H${right.toFixed(2)}V0z`;
  });

  return (
    <View aria-hidden style={styles.container}>
      <View style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
        <Svg width="100%" height={BAR_HEIGHT} viewBox="0 0 100 1" preserveAspectRatio="none">
          <Path d={rectangles.join('')} fill={colors[color]} />
        </Svg>
      </View>
      {markerTime !== undefined && (
        <View
          style={[
            styles.marker,
            {
              left: `${getPercent(markerTime)}%`,
              backgroundColor: colors.text,
              borderColor: colors.surface,
            },
          ]}
        />
      )}
      <View style={styles.ticks}>
        {tickLabels.map((label, index) => (
          <Text
            key={label}
            variant="caption"
            color="textSecondary"
            style={[
              styles.tick,
              index === 0 && styles.firstTick,
              index === tickLabels.length - 1 && styles.lastTick,
            ]}
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  track: { height: BAR_HEIGHT, borderRadius: 4, overflow: 'hidden' },
  marker: {
    position: 'absolute',
    top: -4,
    width: 5,
    height: BAR_HEIGHT + 8,
    marginLeft: -2.5,
    borderWidth: 1,
    borderRadius: 3,
  },
  ticks: { flexDirection: 'row' },
  tick: { flex: 2, textAlign: 'center' },
  firstTick: { flex: 1, textAlign: 'left' },
  lastTick: { flex: 1, textAlign: 'right' },
});

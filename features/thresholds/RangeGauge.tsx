import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { Text } from '@/components/Text';
import { SPACING, TONES, type Tone } from '@/constants/theme';
import type { Limits } from '@/domain/alerts/types';
import { useTheme } from '@/hooks/useTheme';

import { getGaugeLayout } from './gaugeLayout';

const TRACK_HEIGHT = 6;
/** The marker is a narrow bar, because a round one looks like the thumb of a slider. */
const MARKER_WIDTH = 8;
const MARKER_HEIGHT = 20;

interface RangeGaugeProps {
  limits: Limits;
  value: number | null;
  /** States in words what the drawing shows. */
  label: string;
  tone: Tone;
}

function formatPercentage(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

export function RangeGauge({ limits, value, label, tone }: RangeGaugeProps): ReactElement {
  const { colors } = useTheme();
  const { band, valuePosition } = getGaugeLayout(limits, value);

  return (
    <View style={styles.gauge}>
      {/* The spacers keep the label above the marker and inside the card. */}
      <View style={styles.labelRow}>
        <View style={{ flexGrow: valuePosition }} />
        <Text variant="caption" weight="semibold" color={TONES[tone].content} style={styles.label}>
          {label}
        </Text>
        <View style={{ flexGrow: 1 - valuePosition }} />
      </View>
      <View aria-hidden style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
        {band && (
          <View
            style={[
              styles.band,
              {
                left: formatPercentage(band.start),
                right: formatPercentage(1 - band.end),
                backgroundColor: colors.brandGreen,
              },
            ]}
          />
        )}
        {value !== null && (
          <View
            style={[
              styles.marker,
              {
                left: formatPercentage(valuePosition),
                backgroundColor: colors[TONES[tone].accent],
                borderColor: colors.surface,
              },
            ]}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { gap: SPACING.sm, marginBottom: SPACING.xs },
  labelRow: { flexDirection: 'row' },
  label: { flexShrink: 1 },
  track: { height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2 },
  band: { position: 'absolute', top: 0, bottom: 0, borderRadius: TRACK_HEIGHT / 2, opacity: 0.5 },
  marker: {
    position: 'absolute',
    top: (TRACK_HEIGHT - MARKER_HEIGHT) / 2,
    width: MARKER_WIDTH,
    height: MARKER_HEIGHT,
    marginLeft: -MARKER_WIDTH / 2,
    borderRadius: MARKER_WIDTH / 2,
    borderWidth: 2,
  },
});

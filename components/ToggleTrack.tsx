import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { OPACITY, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface ToggleTrackProps {
  isOn: boolean;
  isDimmed: boolean;
}

/** The drawing of a toggle. The platforms' own switches differ in size and shape. */
export function ToggleTrack({ isOn, isDimmed }: ToggleTrackProps): ReactElement {
  const { colors } = useTheme();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <View
      style={[
        styles.track,
        { backgroundColor: isOn ? colors.brandGreen : colors.toggleOff },
        isDimmed && styles.dimmed,
      ]}
    >
      <Animated.View style={[styles.thumb, { backgroundColor: colors.onAccent }, thumbPosition]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: RADIUS.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE / 2 },
  dimmed: { opacity: OPACITY.disabled },
});

import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { useTheme } from '@/hooks/useTheme';

const BADGE_SIZE = 72;
const RING_SIZE = 112;

/** A check mark that springs in once, with haptic feedback. */
export function ConnectedBadge(): ReactElement {
  const { colors } = useTheme();
  const badgeScale = useSharedValue(0.3);
  const ringScale = useSharedValue(0.3);
  const badgeStyle = useAnimatedStyle(() => ({ transform: [{ scale: badgeScale.get() }] }));
  const ringStyle = useAnimatedStyle(() => ({ transform: [{ scale: ringScale.get() }] }));

  useEffect(() => {
    badgeScale.set(withSpring(1, { duration: 500, dampingRatio: 0.5 }));
    ringScale.set(withTiming(1, { duration: 700 }));
    void notificationAsync(NotificationFeedbackType.Success);
  }, [badgeScale, ringScale]);

  return (
    <View style={styles.container}>
      <Animated.View
        style={[styles.ring, { backgroundColor: colors.successContainer }, ringStyle]}
      />
      <Animated.View style={[styles.badge, { backgroundColor: colors.success }, badgeStyle]}>
        <Icon name="checkmark-sharp" size={44} color="onPrimary" />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', width: RING_SIZE, height: RING_SIZE, borderRadius: RING_SIZE / 2 },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

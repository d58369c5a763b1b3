import { useEffect, type ReactElement } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

const BLADE_PATH = 'M11 9.2C8.8 7.2 8.4 2 12.6 2c3.6 0 4.8 3.2 2.6 4.7-1.2.8-2 1.4-2.3 2.5z';
const BLADE_ANGLES_DEG = [0, 90, 180, 270];
const REVOLUTION_MS = 1800;

interface FanIconProps {
  size: number;
  color: string;
  isRunning: boolean;
}

/** Reanimated skips the rotation under the system's reduced motion setting. */
export function FanIcon({ size, color, isRunning }: FanIconProps): ReactElement {
  const angleDeg = useSharedValue(0);
  const rotation = useAnimatedStyle(() => ({ transform: [{ rotate: `${angleDeg.get()}deg` }] }));

  useEffect(() => {
    if (!isRunning) return undefined;
    const timing = { duration: REVOLUTION_MS, easing: Easing.linear };
    angleDeg.set(withRepeat(withTiming(angleDeg.get() + 360, timing), -1));
    return () => cancelAnimation(angleDeg);
  }, [angleDeg, isRunning]);

  return (
    <Animated.View style={rotation}>
      <Svg width={size} height={size} viewBox="0 0 24 24" fill={color}>
        {BLADE_ANGLES_DEG.map((angle) => (
          <Path key={angle} d={BLADE_PATH} transform={`rotate(${angle} 12 12)`} />
        ))}
        <Circle cx={12} cy={12} r={2.2} fill="none" stroke={color} strokeWidth={1.8} />
      </Svg>
    </Animated.View>
  );
}

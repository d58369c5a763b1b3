import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  View,
  type AccessibilityProps,
  type PressableStateCallbackType,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

import { OPACITY, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { getSpaceKeyProps } from './spaceKey';

/** True inside a swiped row, where a browser reports the end of a mouse drag as a click. */
export const PressSuppressedContext = createContext(false);

interface TouchableProps extends AccessibilityProps, Pick<ViewProps, 'onLayout' | 'testID'> {
  onPress: () => void;
  disabled?: boolean;
  /** Use `opacity` where the touch target is larger than the visible shape. */
  feedback?: 'ripple' | 'opacity';
  rippleColor?: ColorName;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

interface StateLayerProps extends PressableStateCallbackType {
  color: string;
}

/** Tints a pressed or hovered control. Android draws its own ripple. */
function StateLayer({ color, pressed, hovered }: StateLayerProps): ReactElement | null {
  if (Platform.OS === 'android' || !(pressed || hovered)) return null;
  return (
    <View
      style={[styles.stateLayer, { backgroundColor: color }, !pressed && styles.hoveredLayer]}
    />
  );
}

/** The base of every control: a role, press feedback and keyboard operation. */
export function Touchable({
  role = 'button',
  feedback = 'ripple',
  rippleColor = 'ripple',
  onPress,
  style,
  children,
  ...otherProps
}: TouchableProps): ReactElement {
  const { colors } = useTheme();
  const isPressSuppressed = useContext(PressSuppressedContext);
  const isCheckable = otherProps['aria-checked'] !== undefined && !otherProps.disabled;
  const pressableProps = {
    ...otherProps,
    ...(isCheckable && getSpaceKeyProps(onPress)),
    role,
    onPress: () => {
      if (!isPressSuppressed) onPress();
    },
  };

  if (feedback === 'opacity') {
    return (
      <Pressable
        {...pressableProps}
        style={({ pressed, hovered }) => [
          style,
          hovered && styles.hovered,
          pressed && styles.pressed,
        ]}
      >
        {children}
      </Pressable>
    );
  }
  // Paper's TouchableRipple would add Paper's default icon font, 1.3 MB, to every bundle.
  return (
    <Pressable
      {...pressableProps}
      android_ripple={{ color: colors[rippleColor], foreground: true }}
      style={[styles.focusRing, styles.clipped, style]}
    >
      {(state) => (
        <>
          {children}
          <StateLayer {...state} color={colors[rippleColor]} />
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // An inset focus ring is not clipped by a parent with `overflow: hidden`.
  focusRing: { outlineOffset: -2 },
  hovered: { filter: 'brightness(0.97)' },
  pressed: { opacity: OPACITY.pressed },
  clipped: { overflow: 'hidden' },
  stateLayer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  hoveredLayer: { opacity: 0.5 },
});

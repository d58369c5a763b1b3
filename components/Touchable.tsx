import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type AccessibilityProps,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { OPACITY } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { getSpaceKeyProps } from './spaceKey';

/** True inside a swiped row, where a browser reports the end of a mouse drag as a click. */
export const PressSuppressedContext = createContext(false);

interface TouchableProps extends AccessibilityProps, Pick<ViewProps, 'onLayout' | 'testID'> {
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  /** Use `opacity` where the touch target is larger than the visible shape. */
  feedback?: 'ripple' | 'opacity';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a role, press feedback and keyboard operation. */
export function Touchable({
  role = 'button',
  feedback = 'ripple',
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
        style={({ pressed }) => [styles.focusRing, style, pressed && styles.pressed]}
      >
        {children}
      </Pressable>
    );
  }
  return (
    <TouchableRipple
      {...pressableProps}
      borderless
      background={{ color: colors.ripple, foreground: true }}
      rippleColor={colors.ripple}
      underlayColor={colors.ripple}
      style={[styles.focusRing, style]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  // An inset focus ring is not clipped by a parent with `overflow: hidden`.
  focusRing: { outlineOffset: -2 },
  pressed: { opacity: OPACITY.pressed },
});

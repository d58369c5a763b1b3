import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityProps, type ViewProps } from 'react-native';

import { MIN_TOUCH_SIZE, OPACITY, RADIUS, SPACING, type ColorName } from '@/constants/theme';
import { useIsOnSurface } from '@/hooks/useContentColor';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PillProps extends AccessibilityProps, Pick<ViewProps, 'style' | 'onLayout'> {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  selected?: boolean;
  /** Makes the pill a raised, coloured shortcut. */
  shortcutColor?: Extract<ColorName, `shortcut${string}`>;
  disabled?: boolean;
}

function getPillColors(
  { shortcutColor, selected }: Pick<PillProps, 'shortcutColor' | 'selected'>,
  isOnSurface: boolean,
): Record<'fill' | 'content', ColorName> {
  if (shortcutColor) return { fill: shortcutColor, content: 'onAccent' };
  if (selected) return { fill: 'primary', content: 'onPrimary' };
  return { fill: isOnSurface ? 'surfaceMuted' : 'surface', content: 'text' };
}

export function Pill({
  label,
  icon,
  trailingIcon,
  selected = false,
  shortcutColor,
  style,
  ...touchableProps
}: PillProps): ReactElement {
  const { colors, shadows } = useTheme();
  const { fill, content } = getPillColors({ shortcutColor, selected }, useIsOnSurface());
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      feedback="opacity"
      style={[styles.target, touchableProps.disabled && styles.disabled, style]}
    >
      <View
        style={[
          styles.pill,
          { backgroundColor: colors[fill] },
          shortcutColor && [styles.shortcut, { boxShadow: shadows.control }],
        ]}
      >
        {icon && <Icon name={icon} size={16} color={content} />}
        <Text
          variant={shortcutColor ? 'caption' : 'bodySmall'}
          weight={selected || shortcutColor ? 'semibold' : 'regular'}
          color={content}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={content} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
    outlineOffset: 1,
  },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
  shortcut: { minHeight: 40, paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1 },
  disabled: { opacity: OPACITY.disabled },
});

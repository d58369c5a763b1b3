import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, OPACITY, RADIUS, SPACING, type ColorName } from '@/constants/theme';
import { useContentColor } from '@/hooks/useContentColor';
import { useGuardedPress } from '@/hooks/useGuardedPress';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant =
  'primary' | 'outline' | 'text' | 'destructive' | 'destructiveOutline' | 'destructiveText';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { content: ColorName; fill?: ColorName; border?: ColorName }
> = {
  primary: { content: 'onPrimary', fill: 'primary' },
  outline: { content: 'primary', fill: 'surface', border: 'primary' },
  text: { content: 'primary' },
  destructive: { content: 'onPrimary', fill: 'error' },
  destructiveOutline: { content: 'error', fill: 'surface', border: 'error' },
  destructiveText: { content: 'error' },
};

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows progress and ignores presses. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** A smaller label and padding, for actions inside rows and headers. */
  compact?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading = false,
  disabled = false,
  compact = false,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { content, fill, border } = VARIANT_COLORS[variant];
  const contentColor = useContentColor(content);
  const { handlePress, isPending } = useGuardedPress(onPress);
  const isBusy = loading || isPending;

  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      feedback={fill ? 'ripple' : 'opacity'}
      onPress={handlePress}
      style={[
        styles.button,
        compact && (fill ? styles.compactFilled : styles.compactText),
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        isBusy && styles.busy,
        disabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={contentColor} />}
      {!isBusy && icon && <Icon name={icon} size={compact ? 16 : 20} color={content} />}
      <Text
        variant={compact ? 'label' : 'subheading'}
        weight={fill ? 'bold' : 'semibold'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  compactFilled: { gap: SPACING.xs, paddingHorizontal: SPACING.md },
  compactText: { gap: SPACING.xs, paddingHorizontal: 0, outlineOffset: SPACING.xs },
  busy: { gap: SPACING.sm },
  disabled: { opacity: OPACITY.disabled },
  label: { flexShrink: 1 },
});

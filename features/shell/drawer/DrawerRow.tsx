import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE, SPACING, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface DrawerRowProps extends AccessibilityProps {
  label: string;
  leading: ReactNode;
  trailing?: ReactNode;
  color?: ColorName;
  /** The row leads to the screen that is open. */
  current?: boolean;
  /** The row is inside the expanded group. */
  nested?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** Browsers read `aria-current`; VoiceOver and TalkBack read the selected state. */
const CURRENT_PAGE_PROPS = { 'aria-current': 'page', accessibilityState: { selected: true } };

export function DrawerRow({
  label,
  leading,
  trailing,
  color = 'drawerText',
  current = false,
  nested = false,
  ...touchableProps
}: DrawerRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      {...(current && CURRENT_PAGE_PROPS)}
      {...touchableProps}
      rippleColor="drawerRipple"
      style={[
        styles.row,
        nested && styles.nestedRow,
        current && { backgroundColor: colors.drawerActive },
      ]}
    >
      <View style={styles.leading}>{leading}</View>
      <Text
        variant={nested ? 'bodySmall' : 'body'}
        weight={current ? 'bold' : 'regular'}
        color={color}
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </Text>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.xl,
  },
  nestedRow: { gap: SPACING.sm, paddingLeft: SPACING.xxl },
  leading: { width: 24, alignItems: 'center' },
  label: { flex: 1 },
});

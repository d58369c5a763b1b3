import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING, type ColorName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text, type TextProps } from './Text';

export interface StatusLineProps extends Pick<TextProps, 'weight'> {
  icon: IconName;
  text: string;
  color?: ColorName;
  /** A smaller icon and gap, for a tile or a row's subtitle. */
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function StatusLine({
  icon,
  text,
  color = 'textSecondary',
  weight,
  compact = false,
  style,
}: StatusLineProps): ReactElement {
  return (
    <View style={[styles.line, { gap: compact ? SPACING.xs : SPACING.sm }, style]}>
      <Icon
        name={icon}
        size={compact ? 14 : 16}
        color={color}
        style={{ marginTop: compact ? 2 : 1 }}
      />
      <Text variant="caption" weight={weight} color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  text: { flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { SPACING, type ColorName } from '@/constants/theme';

interface StatusLineProps {
  icon: IconName;
  text: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function StatusLine({
  icon,
  text,
  color = 'textSecondary',
  style,
}: StatusLineProps): ReactElement {
  return (
    <View style={[styles.line, style]}>
      <Icon name={icon} size={16} color={color} style={styles.icon} />
      <Text variant="caption" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACING.sm },
  icon: { marginTop: 1 },
  text: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text, type TextProps } from '@/components/Text';
import { SPACING, TONES, type Tone } from '@/constants/theme';

export interface StatusLineProps extends Pick<TextProps, 'weight'> {
  icon: IconName;
  text: string;
  tone?: Tone;
}

/** A small icon and caption in the colour of `tone`. */
export function StatusLine({
  icon,
  text,
  tone = 'neutral',
  weight,
}: StatusLineProps): ReactElement {
  const color = TONES[tone].content;
  return (
    <View style={styles.line}>
      <Icon name={icon} size={14} color={color} style={styles.icon} />
      <Text variant="caption" weight={weight} color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACING.xs },
  icon: { marginTop: 2 },
  text: { flexShrink: 1 },
});

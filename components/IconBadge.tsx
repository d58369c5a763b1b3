import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  /** An icon name, or a drawing that sets its own size and colour. */
  icon: IconName | ReactElement;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted circle. */
export function IconBadge({ icon, tone = 'primary', size = 40 }: IconBadgeProps): ReactElement {
  const { colors } = useTheme();
  const { content, container } = TONES[tone];
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View aria-hidden style={[styles.badge, shape, { backgroundColor: colors[container] }]}>
      {typeof icon === 'string' ? <Icon name={icon} size={size * 0.55} color={content} /> : icon}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});

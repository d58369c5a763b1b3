import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Logo } from './Logo';

export interface IllustrationProps {
  /** Drawn inside the greenhouse, in place of the seedling. */
  icon?: IconName;
  tone?: Tone;
}

/** The logo's greenhouse on a tinted circle. */
export function Illustration({ icon, tone = 'success' }: IllustrationProps): ReactElement {
  return (
    <IconBadge
      size={132}
      tone={tone}
      icon={
        <View style={styles.drawing}>
          <Logo size={88} hasSeedling={icon === undefined} />
          {icon && <Icon name={icon} size={32} color={TONES[tone].content} style={styles.icon} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  drawing: { marginBottom: 8 },
  icon: { position: 'absolute', top: 35, left: 28 },
});

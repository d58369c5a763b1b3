import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AVATAR_COLORS } from '@/constants/theme';
import { getInitials } from '@/i18n/initials';

import { Text } from './Text';

interface AvatarProps {
  /** A display name or an email address. */
  name: string;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

function getAvatarColor(name: string): string | undefined {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length];
}

export function Avatar({ name, size = 40, style }: AvatarProps): ReactElement {
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View
      aria-hidden
      style={[styles.avatar, shape, { backgroundColor: getAvatarColor(name) }, style]}
    >
      <Text
        weight="bold"
        color="onAccent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.6 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});

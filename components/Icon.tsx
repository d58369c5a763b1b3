import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useContentColor } from '@/hooks/useContentColor';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** Hidden from screen readers: the adjacent text or the parent's label carries the meaning. */
export function Icon({ name, size = 20, color = 'text', style }: IconProps): ReactElement {
  const contentColor = useContentColor(color);
  return <Ionicons aria-hidden name={name} size={size} color={contentColor} style={style} />;
}

import type { ReactElement, ReactNode } from 'react';
import { Platform, type TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import type { ColorName } from '@/constants/theme';
import {
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from '@/constants/typography';
import { useContentColor } from '@/hooks/useContentColor';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  children: ReactNode;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const contentColor = useContentColor(color);
  return (
    <PaperText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_VARIANTS[variant],
        { color: contentColor },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        align && { textAlign: align },
        style,
        // iOS does not scale a line height, so a frame that rounds below it shrinks the text to 4 pt.
        textProps.adjustsFontSizeToFit && Platform.OS === 'ios' && { lineHeight: undefined },
      ]}
      {...textProps}
    />
  );
}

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

/** React Native's types lack this CSS property. */
const BALANCED_WRAP_STYLE: object | undefined = Platform.select({
  web: { textWrapStyle: 'balance' },
});
const BALANCED_WRAP_PROPS: NativeTextProps | undefined = Platform.select({
  android: { textBreakStrategy: 'balanced' },
  ios: { lineBreakStrategyIOS: 'push-out' },
});

/** Headings and centred text wrap evenly, so that the last line is not one short word. */
export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const contentColor = useContentColor(color);
  const isBalanced = align === 'center' || textProps.role === 'heading';
  return (
    <PaperText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...(isBalanced && BALANCED_WRAP_PROPS)}
      style={[
        TEXT_VARIANTS[variant],
        { color: contentColor },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        align && { textAlign: align },
        isBalanced && BALANCED_WRAP_STYLE,
        style,
        // iOS does not scale a line height, so a frame that rounds below it shrinks the text to 4 pt.
        textProps.adjustsFontSizeToFit && Platform.OS === 'ios' && { lineHeight: undefined },
      ]}
      {...textProps}
    />
  );
}

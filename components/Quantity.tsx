import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import type { ColorName } from '@/constants/theme';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useContentColor } from '@/hooks/useContentColor';
import { appendUnit, MISSING_VALUE } from '@/i18n/numberFormat';

import { Text } from './Text';

const SIZE_VARIANTS = {
  small: { value: 'subheading', unit: 'caption' },
  medium: { value: 'title', unit: 'caption' },
  large: { value: 'display', unit: 'bodySmall' },
} as const;

export interface QuantityProps {
  /** A formatted number, or MISSING_VALUE. */
  text: string;
  unit: string;
  size?: keyof typeof SIZE_VARIANTS;
  color?: ColorName;
}

/** A bold value and its light unit on one line. It fades in when `text` changes. */
export function Quantity({ text, unit, size = 'medium', color }: QuantityProps): ReactElement {
  const { t } = useTranslation();
  const unitColor = useContentColor('textSecondary');
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const previousText = useRef(text);

  useEffect(() => {
    if (previousText.current === text) return;
    previousText.current = text;
    opacity.set(withSequence(withTiming(0.5, { duration: 0 }), withTiming(1, { duration: 400 })));
  }, [opacity, text]);

  const variants = SIZE_VARIANTS[size];
  // The unit sets no line height: on Android it would apply to the whole line and clip the value.
  const { fontFamily, fontSize } = TEXT_VARIANTS[variants.unit];
  const isMissing = text === MISSING_VALUE;
  return (
    <Animated.View style={[styles.container, fadeStyle]}>
      <Text
        {...(isMissing && { role: 'img', 'aria-label': t('common.noValue') })}
        variant={variants.value}
        weight="bold"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {text}
        {!isMissing && (
          <NativeText style={{ fontFamily, fontSize, color: unitColor }}>
            {appendUnit('', unit)}
          </NativeText>
        )}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, maxWidth: '100%' },
});

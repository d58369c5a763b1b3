import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, Platform, StyleSheet, useWindowDimensions } from 'react-native';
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

type QuantitySize = keyof typeof SIZE_VARIANTS;

/** A long value takes the next smaller size in a narrow window, where it would be cut off. */
const SMALLER_SIZES = { small: 'small', medium: 'small', large: 'medium' } as const;

/** The narrowest window whose tiles fit `text` and a unit at `size`. */
function getMinWindowWidth(text: string, size: QuantitySize): number {
  if (text.length >= '200,000'.length) return 375;
  return size === 'large' && text.length >= '20,000'.length ? 340 : 0;
}

export interface QuantityProps {
  /** A formatted number, or MISSING_VALUE. */
  text: string;
  unit: string;
  size?: QuantitySize;
  color?: ColorName;
  /** False for a value that follows the user's finger. */
  animated?: boolean;
}

/** A bold value and its light unit on one line. It fades in when `text` changes. */
export function Quantity({
  text,
  unit,
  size = 'medium',
  color,
  animated = true,
}: QuantityProps): ReactElement {
  const { t } = useTranslation();
  const { width: windowWidth } = useWindowDimensions();
  const unitColor = useContentColor('textSecondary');
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const previousText = useRef(text);

  useEffect(() => {
    if (!animated || previousText.current === text) return;
    previousText.current = text;
    opacity.set(withSequence(withTiming(0.5, { duration: 0 }), withTiming(1, { duration: 400 })));
  }, [animated, opacity, text]);

  const isTooWide = windowWidth < getMinWindowWidth(text, size);
  const variants = SIZE_VARIANTS[isTooWide ? SMALLER_SIZES[size] : size];
  const { lineHeight } = TEXT_VARIANTS[SIZE_VARIANTS[size].value];
  const { fontFamily, fontSize } = TEXT_VARIANTS[variants.unit];
  const isMissing = text === MISSING_VALUE;
  return (
    <Animated.View style={[styles.container, { minHeight: lineHeight }, fadeStyle]}>
      <Text
        {...(isMissing && { role: 'img', 'aria-label': t('common.noValue') })}
        variant={variants.value}
        weight="bold"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{ lineHeight }}
      >
        {text}
        {!isMissing && (
          <NativeText style={[styles.unit, { fontFamily, fontSize, color: unitColor }]}>
            {appendUnit('', unit)}
          </NativeText>
        )}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, maxWidth: '100%', justifyContent: 'center' },
  // An inherited line height makes the line taller on the web; a nested one clips it on Android.
  unit: Platform.select({ web: { lineHeight: 0 }, default: {} }),
});

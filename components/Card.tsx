import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { OnSurfaceContext } from '@/hooks/useContentColor';
import { useTheme } from '@/hooks/useTheme';

import { Touchable } from './Touchable';

export interface CardProps
  extends AccessibilityProps, Pick<ViewProps, 'style' | 'onLayout' | 'testID'> {
  /** Makes the whole card one button, which must not contain other controls. */
  onPress?: () => void;
  /** False removes the padding and the gap between children. */
  padded?: boolean;
  children: ReactNode;
}

export function Card({ onPress, padded = true, style, ...viewProps }: CardProps): ReactElement {
  const { colors, shadows } = useTheme();
  const cardStyle = [
    styles.card,
    padded && styles.padded,
    { backgroundColor: colors.surface, boxShadow: shadows.card },
    style,
  ];
  return (
    <OnSurfaceContext value>
      {onPress ? (
        <Touchable {...viewProps} onPress={onPress} style={cardStyle} />
      ) : (
        <View {...viewProps} style={cardStyle} />
      )}
    </OnSurfaceContext>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
  padded: { padding: SPACING.lg, gap: SPACING.md },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TONES, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Card, type CardProps } from './Card';

const ACCENT_WIDTH = 5;

interface AccentCardProps extends CardProps {
  tone: Tone;
}

/** A row or tile whose left edge shows its status. */
export function AccentCard({
  tone,
  padded = true,
  style,
  children,
  ...cardProps
}: AccentCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Card {...cardProps} padded={false} style={[styles.card, padded && styles.padded, style]}>
      {children}
      <View style={[styles.accent, { backgroundColor: colors[TONES[tone].accent] }]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.row },
  padded: { paddingVertical: SPACING.sm, paddingLeft: SPACING.lg, paddingRight: SPACING.md },
  accent: { position: 'absolute', top: 0, bottom: 0, left: 0, width: ACCENT_WIDTH },
});

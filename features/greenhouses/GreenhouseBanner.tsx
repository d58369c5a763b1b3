import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { MAX_TITLE_FONT_SCALE } from '@/constants/typography';
import type { GreenhouseType } from '@/domain/greenhouses/types';
import { useTheme } from '@/hooks/useTheme';

import { GreenhouseDrawing } from './GreenhouseDrawing';

interface GreenhouseBannerProps {
  type: GreenhouseType;
  title: string;
  subtitle: string;
  /** False makes the banner grey. */
  hasData?: boolean;
  /** Status chips, rendered above the drawing. */
  children?: ReactNode;
}

export function GreenhouseBanner({
  type,
  title,
  subtitle,
  hasData = true,
  children,
}: GreenhouseBannerProps): ReactElement {
  const { bannerGradients } = useTheme();
  return (
    <LinearGradient
      testID="greenhouse-banner"
      colors={bannerGradients[hasData ? type : 'noData']}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.banner}
    >
      <View style={styles.titleRow}>
        <Text
          variant="title"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          color="onAccent"
          numberOfLines={3}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={styles.chips}>{children}</View>
      </View>
      <View style={styles.subtitleRow}>
        <Text variant="caption" color="onAccent" style={styles.subtitle}>
          {subtitle}
        </Text>
        <View aria-hidden style={styles.drawing}>
          <GreenhouseDrawing type={type} />
        </View>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: { paddingTop: SPACING.md, paddingLeft: SPACING.lg, paddingRight: SPACING.md },
  // The chips move above a title that needs their space.
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
  chips: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    marginLeft: 'auto',
    marginBottom: SPACING.xs,
  },
  subtitleRow: { flexDirection: 'row', gap: SPACING.sm },
  subtitle: { flexShrink: 1, minWidth: '45%', marginBottom: SPACING.md },
  // The drawing gets only the width that the subtitle leaves, so it is never behind text.
  drawing: { flex: 1, height: 36, alignSelf: 'flex-end' },
});

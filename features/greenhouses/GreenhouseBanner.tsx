import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import type { GreenhouseType } from '@/domain/greenhouses/types';
import { useTheme } from '@/hooks/useTheme';

import { DRAWING_HEIGHT, GreenhouseDrawing } from './GreenhouseDrawing';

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
      <View style={styles.titles}>
        <Text variant="title" color="onAccent" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="caption" color="onAccent">
          {subtitle}
        </Text>
      </View>
      <View style={styles.sideColumn}>
        <View style={styles.chips}>{children}</View>
        <View aria-hidden style={styles.drawing}>
          <GreenhouseDrawing type={type} />
        </View>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  titles: { flexShrink: 1, justifyContent: 'center', paddingVertical: SPACING.md },
  // The drawing gets only the width that the titles leave, so it is never behind text.
  sideColumn: {
    flexGrow: 1,
    minWidth: 96,
    maxWidth: '55%',
    marginLeft: 'auto',
    paddingBottom: DRAWING_HEIGHT,
  },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  drawing: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});

import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { MAX_TITLE_FONT_SCALE } from '@/constants/typography';
import { useGoBack } from '@/hooks/useGoBack';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AlertsButton } from './AlertsButton';
import { ScreenFrame } from './ScreenFrame';

interface PushedScreenProps {
  title: string;
  /** Text, or a component that returns text, so that a ticking age renders only itself. */
  subtitle?: ReactNode;
  /** Replaces the bell. Null leaves the corner empty. */
  action?: ReactNode;
  /** A `ScreenScrollView` or a `ScreenList`, and any dialogs. */
  children: ReactNode;
}

function BackButton(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return <IconButton icon="chevron-back" size={26} label={t('common.back')} onPress={goBack} />;
}

/** Aligns a text button in `action` with the page margin, as an icon's own padding does. */
export const TEXT_ACTION_STYLE = { paddingHorizontal: SPACING.sm };

export function PushedScreen({
  title,
  subtitle,
  action = <AlertsButton />,
  children,
}: PushedScreenProps): ReactElement {
  const isLargeText = useIsLargeText();
  const [actionWidth, setActionWidth] = useState(MIN_TOUCH_SIZE);
  const header = (
    <>
      {/* Corners of equal width centre the title. Large text needs that width for the title. */}
      <View style={!isLargeText && { minWidth: actionWidth }}>
        <BackButton />
      </View>
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          align="center"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary" align="center" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      <View
        onLayout={({ nativeEvent }) => setActionWidth(nativeEvent.layout.width)}
        style={styles.actionSlot}
      >
        {action}
      </View>
    </>
  );
  return (
    <ScreenFrame title={title} header={header}>
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  // With a smaller line height, browsers show the Thai tone marks of a truncated third line.
  title: { lineHeight: 29, paddingHorizontal: SPACING.xs },
  actionSlot: { minWidth: MIN_TOUCH_SIZE },
});

import { useNavigation } from 'expo-router';
import { DrawerActions } from 'expo-router/react-navigation';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { MAX_TITLE_FONT_SCALE } from '@/constants/typography';
import { useBreakpoint } from '@/hooks/useBreakpoint';

import { AlertsButton } from './AlertsButton';
import { ScreenHeadingContext } from './ScreenBody';
import { ScreenFrame } from './ScreenFrame';

interface TopLevelScreenProps {
  title: string;
  subtitle?: string;
  /** Rendered above the title. */
  shortcuts?: ReactNode;
  /** Rendered beside the title. */
  action?: ReactNode;
  /** A `ScreenScrollView` or a `ScreenList`, and any dialogs. */
  children: ReactNode;
}

function TopLevelHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDrawerPermanent = useBreakpoint() === 'desktop';
  return (
    <>
      <View style={styles.menuSlot}>
        {!isDrawerPermanent && (
          <IconButton
            icon="menu"
            size={30}
            label={t('navigation.openMenu')}
            onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
          />
        )}
      </View>
      <View style={styles.brand}>
        <Logo size={34} />
        <Text variant="title">{t('common.appName')}</Text>
      </View>
      <AlertsButton />
    </>
  );
}

export function TopLevelScreen({
  title,
  subtitle,
  shortcuts,
  action,
  children,
}: TopLevelScreenProps): ReactElement {
  const heading = (
    <>
      {shortcuts}
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="display"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="bodySmall" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </View>
        {action}
      </View>
    </>
  );
  return (
    <ScreenFrame title={title} header={<TopLevelHeader />}>
      <ScreenHeadingContext value={heading}>{children}</ScreenHeadingContext>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  menuSlot: { width: MIN_TOUCH_SIZE },
  brand: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    // The title's line height already leaves space below it.
    marginBottom: -SPACING.xs,
  },
  titles: { flexGrow: 1, flexBasis: '55%' },
  title: { textTransform: 'uppercase' },
});

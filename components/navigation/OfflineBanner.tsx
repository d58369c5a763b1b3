import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { PAGE_MARGIN, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTheme } from '@/hooks/useTheme';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  // Every screen in the stack has a banner, and only one of them may announce it.
  const isVisible = useIsFocused() && !isOnline;
  useAnnouncement(isVisible ? t('errors.offline') : undefined);

  if (!isVisible) return null;
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors.inverseSurface }]}>
      <Icon name="cloud-offline" size={18} color="onInverseSurface" />
      <Text variant="bodySmall" color="onInverseSurface" style={styles.message}>
        {t('errors.offline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: PAGE_MARGIN,
    marginBottom: SPACING.xs,
  },
  message: { flexShrink: 1 },
});

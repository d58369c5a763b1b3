import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Logo } from '@/components/Logo';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** Continues the splash screen while the session loads and the layout to show is still unknown. */
export function LoadingScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <Logo size={116} />
      <ActivityIndicator aria-label={t('common.loading')} color={colors.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
});

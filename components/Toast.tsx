import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { MAX_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import type { ToastOptions } from '@/hooks/useToast';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

const ICONS = {
  success: { name: 'checkmark-circle', color: 'inverseSuccess' },
  error: { name: 'alert-circle', color: 'inverseError' },
  info: { name: 'information-circle', color: 'inversePrimary' },
} as const;

interface ToastProps extends ToastOptions {
  onDismiss: () => void;
}

export function Toast({ message, kind = 'success', onDismiss }: ToastProps): ReactElement {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  useAnnouncement(message);

  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      style={[styles.toast, { backgroundColor: colors.inverseSurface, boxShadow: shadows.overlay }]}
    >
      <Icon {...ICONS[kind]} />
      <Text role="alert" variant="bodySmall" color="onInverseSurface" style={styles.message}>
        {message}
      </Text>
      <IconButton
        icon="close"
        label={t('common.dismiss')}
        size={18}
        color="onInverseSurface"
        onPress={onDismiss}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '100%',
    maxWidth: MAX_WIDTH.dialog,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.row,
  },
  message: { flex: 1, margin: SPACING.md },
});

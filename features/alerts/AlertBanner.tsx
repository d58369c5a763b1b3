import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MAX_WIDTH, MIN_TOUCH_SIZE, PAGE_MARGIN, RADIUS, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import type { AlertText } from '@/i18n/alertText';

/** Leaves the header uncovered. An in-flow banner would move pump toggles under a finger. */
const TOP_OFFSET = MIN_TOUCH_SIZE + SPACING.md;

interface AlertBannerProps extends AlertText {
  icon: IconName;
  onPress: () => void;
  onDismiss: () => void;
}

export function AlertBanner({
  icon,
  title,
  body,
  onPress,
  onDismiss,
}: AlertBannerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  useAnnouncement(`${title}, ${body}`);

  return (
    <View style={[styles.overlay, { top: top + TOP_OFFSET, left, right }]}>
      <Animated.View
        role="alert"
        entering={FadeInUp.duration(180)}
        style={[styles.banner, { backgroundColor: colors.badge, boxShadow: shadows.overlay }]}
      >
        <Touchable feedback="opacity" onPress={onPress} style={styles.link}>
          <Icon name={icon} size={24} color="onAccent" />
          <View style={styles.texts}>
            <Text weight="bold" color="onAccent" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" color="onAccent" numberOfLines={2}>
              {body}
            </Text>
          </View>
          <Text variant="label" color="onAccent" style={styles.linkLabel}>
            {t('alerts.announcement.view')}
          </Text>
        </Touchable>
        <IconButton
          icon="close"
          label={t('alerts.announcement.dismiss')}
          size={20}
          color="onAccent"
          onPress={onDismiss}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    alignItems: 'flex-end',
    paddingHorizontal: PAGE_MARGIN,
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: MAX_WIDTH.dialog,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.row,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.md,
  },
  texts: { flex: 1 },
  linkLabel: { textDecorationLine: 'underline' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACING, TONES } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { OnSurfaceContext } from '@/hooks/useContentColor';
import { useTheme } from '@/hooks/useTheme';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const KINDS = {
  info: { tone: TONES.primary, icon: 'information-circle' },
  success: { tone: TONES.success, icon: 'checkmark-circle' },
  warning: { tone: TONES.warning, icon: 'warning' },
  error: { tone: TONES.error, icon: 'alert-circle' },
} as const;

interface NoticeProps {
  kind?: keyof typeof KINDS;
  title?: string;
  message: string;
  icon?: IconName;
  action?: ButtonProps;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  kind = 'info',
  title,
  message,
  icon = KINDS[kind].icon,
  action,
  style,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { content, container } = KINDS[kind].tone;
  const isError = kind === 'error';
  useAnnouncement(isError ? message : undefined);

  return (
    <OnSurfaceContext value>
      <View style={[styles.notice, { backgroundColor: colors[container] }, style]}>
        <Icon name={icon} color={content} />
        <View style={styles.body}>
          {title !== undefined && <Text variant="label">{title}</Text>}
          <Text role={isError ? 'alert' : undefined} variant="bodySmall">
            {message}
          </Text>
          {action && <Button variant="text" compact style={styles.action} {...action} />}
        </View>
      </View>
    </OnSurfaceContext>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.row },
  body: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-start',
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.md,
  },
});

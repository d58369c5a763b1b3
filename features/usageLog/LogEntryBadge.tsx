import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Icon, type IconName } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { TONES, type Tone } from '@/constants/theme';
import type { LogEntry, LogTargetType } from '@/domain/usageLog/types';
import { useTheme } from '@/hooks/useTheme';

const OVERLAY_SIZE = 18;

export const TARGET_TYPE_ICONS: Record<LogTargetType, IconName> = {
  equipment: 'power',
  rule: 'flash',
  threshold: 'options',
  alert: 'notifications',
  export: 'download',
  greenhouse: 'leaf',
  device: 'hardware-chip',
  member: 'person',
  invite: 'mail',
  organisation: 'business',
};

function getEntryAppearance(entry: LogEntry): { icon: IconName; tone: Tone } {
  switch (entry.action) {
    case 'switchEquipment':
    case 'switchAutomatically':
      return { icon: 'power', tone: entry.detail.action === 'on' ? 'success' : 'neutral' };
    case 'rejectMetricValue':
      return { icon: 'warning', tone: 'warning' };
    default:
      return { icon: TARGET_TYPE_ICONS[entry.targetType], tone: 'primary' };
  }
}

/** Only a person's entry has an avatar, so it stands out among the automatic ones. */
export function LogEntryBadge({ entry }: { entry: LogEntry }): ReactElement {
  const { colors } = useTheme();
  const { icon, tone } = getEntryAppearance(entry);
  if (entry.userName === null) return <IconBadge icon={icon} tone={tone} />;

  return (
    <View>
      <Avatar name={entry.userName} />
      <View style={[styles.overlay, { backgroundColor: colors.surface }]}>
        <IconBadge
          icon={<Icon name={icon} size={12} color={TONES[tone].content} />}
          tone={tone}
          size={OVERLAY_SIZE}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', right: -8, bottom: -8, padding: 2, borderRadius: OVERLAY_SIZE },
});

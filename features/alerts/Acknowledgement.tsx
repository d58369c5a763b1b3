import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import type { Alert } from '@/domain/alerts/types';
import { MINUTE_MS } from '@/domain/time';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { useMembership } from '@/hooks/useSession';

interface AcknowledgementProps {
  alert: Alert;
  timezone: string;
}

/** Who acknowledged the alert and when, if anyone did. */
export function Acknowledgement({
  alert: { ackBy, ackByName, ackAt },
  timezone,
}: AcknowledgementProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const { userId } = useMembership();
  const now = useNow(MINUTE_MS);
  if (ackAt === null) return null;

  const name = ackBy === userId ? t('alerts.you') : ackByName;
  const time = formatRecentTime(ackAt, timezone, now);
  return (
    <View
      accessible
      role="note"
      aria-label={t('alerts.acknowledgedBy', { name, time })}
      style={styles.row}
    >
      <Icon name="checkmark-done" size={16} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {t('alerts.acknowledgement', { name, time })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1 },
});

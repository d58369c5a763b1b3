import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DisclosureButton } from '@/components/DisclosureButton';
import { Divider } from '@/components/Divider';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import type { AlertGroup } from '@/domain/alerts/groupRepeatedAlerts';
import { MINUTE_MS } from '@/domain/time';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { formatViolatingValue } from '@/i18n/alertText';

interface AlertRepeatsProps {
  group: AlertGroup;
  timezone: string;
}

export function AlertRepeats({ group, timezone }: AlertRepeatsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatRecentTime } = useFormatters();
  const now = useNow(MINUTE_MS);
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <Divider />
      <DisclosureButton
        icon="repeat"
        label={t('alerts.repeats', {
          count: group.alerts.length,
          time: formatRecentTime(group.earliestAlert.openedAt, timezone, now),
        })}
        expanded={isExpanded}
        onChange={setIsExpanded}
      />
      {isExpanded &&
        group.alerts.map((alert) => (
          <View key={alert.id} accessible style={styles.row}>
            <Text variant="caption" color="textSecondary" style={styles.cell}>
              {formatRecentTime(alert.openedAt, timezone, now)}
            </Text>
            {alert.kind === 'threshold' && (
              <Text variant="caption" weight="semibold">
                {formatViolatingValue(alert)}
              </Text>
            )}
            <Text variant="caption" color="textSecondary" align="right" style={styles.cell}>
              {alert.resolvedAt === null
                ? t('alerts.ongoing')
                : formatDuration(alert.resolvedAt - alert.openedAt)}
            </Text>
          </View>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingLeft: SPACING.xxl,
    paddingBottom: SPACING.md,
  },
  cell: { flex: 1 },
});

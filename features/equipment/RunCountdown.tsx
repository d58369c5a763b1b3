import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ProgressBar';
import { StatusLine } from '@/components/StatusLine';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { MINUTE_MS, SECOND_MS, type TimeRange } from '@/domain/time';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';

interface RunCountdownProps extends TimeRange {
  timezone: string;
}

export function RunCountdown({ startTime, endTime, timezone }: RunCountdownProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatRecentTime } = useFormatters();
  const now = useNow(SECOND_MS);
  const remainingMs = endTime - now;
  if (remainingMs <= 0) {
    return (
      <StatusLine icon="hourglass-outline" color="warning" text={t('equipment.timedRun.ended')} />
    );
  }

  // Rounding up lets a 5-minute run start at "5 min left".
  const stepMs = remainingMs > MINUTE_MS ? MINUTE_MS : SECOND_MS;
  const duration = formatDuration(Math.ceil(remainingMs / stepMs) * stepMs);
  const remainingText = t('equipment.timedRun.remaining', { duration });
  return (
    <View style={styles.countdown}>
      <View style={styles.labels}>
        <Text variant="label" color="success">
          {remainingText}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('equipment.timedRun.endsAt', { time: formatRecentTime(endTime, timezone, now) })}
        </Text>
      </View>
      <ProgressBar
        label={remainingText}
        tone="success"
        progress={remainingMs / (endTime - startTime)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { gap: SPACING.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import type { Alert } from '@/domain/alerts/types';
import { hasFreshReading } from '@/domain/devices/deviceStatus';
import type { Device } from '@/domain/devices/types';
import { getMetricValue } from '@/domain/metrics';
import { MINUTE_MS, type EpochMs } from '@/domain/time';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { formatViolatingValue } from '@/i18n/alertText';

interface AlertTimingProps {
  alert: Alert;
  /** Undefined for a removed device. */
  device: Device | undefined;
  timezone: string;
}

/** Null unless the value has changed from the one in the title, which opened the alert. */
function formatCurrentValue(alert: Alert, device: Device, now: EpochMs): string | null {
  if (alert.kind !== 'threshold' || alert.status === 'resolved') return null;
  if (device.latestReading === null || !hasFreshReading(device, now)) return null;

  const value = getMetricValue(device.latestReading, alert.metric);
  if (value === null) return null;
  const valueText = formatViolatingValue({ ...alert, value });
  return valueText === formatViolatingValue(alert) ? null : valueText;
}

export function AlertTiming({ alert, device, timezone }: AlertTimingProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatRecentTime } = useFormatters();
  const now = useNow();

  function describePeriod({ status, openedAt, resolvedAt }: Alert): string {
    if (resolvedAt !== null) {
      return t('alerts.resolvedAfter', {
        time: formatRecentTime(resolvedAt, timezone, now),
        duration: formatDuration(resolvedAt - openedAt),
      });
    }
    if (status === 'acknowledged') {
      return t('alerts.since', { time: formatRecentTime(openedAt, timezone, now) });
    }
    if (now - openedAt < MINUTE_MS) return t('alerts.justOpened');
    return t('alerts.openFor', { duration: formatDuration(now - openedAt) });
  }

  const value = device ? formatCurrentValue(alert, device, now) : null;
  return (
    <Text variant="caption" color="textSecondary" style={styles.text}>
      {describePeriod(alert)}
      {value !== null && ` · ${t('alerts.currentValue', { value })}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});

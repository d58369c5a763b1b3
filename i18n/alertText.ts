import type { TFunction } from 'i18next';

import { getViolationDecimals } from '@/domain/alerts/metricStatus';
import type { Alert, AlertCause, ThresholdCause } from '@/domain/alerts/types';
import type { GreenhouseSettings, GreenhouseType } from '@/domain/greenhouses/types';
import { METRICS } from '@/domain/metrics';

import { formatTime } from './dateFormat';
import { appendUnit, formatLimitWithUnit, formatNumber } from './numberFormat';

export interface AlertText {
  title: string;
  body: string;
}

/** An Alert, or the `detail` of its log entry together with the device's name. */
type AlertSubject = AlertCause & Pick<Alert, 'deviceName'>;

export function formatViolatingValue({
  metric,
  value,
  limit,
}: Pick<ThresholdCause, 'metric' | 'value' | 'limit'>): string {
  const decimals = getViolationDecimals(metric, value, limit);
  return appendUnit(formatNumber(value, decimals), METRICS[metric].unit);
}

export function formatAlertTitle(
  t: TFunction,
  alert: AlertSubject,
  greenhouseType: GreenhouseType = 'soil',
): string {
  const context = greenhouseType === 'hydroponic' ? greenhouseType : undefined;
  switch (alert.kind) {
    case 'threshold':
      return t(`push.threshold.title.${alert.metric}.${alert.bound}`, {
        context,
        value: formatViolatingValue(alert),
      });
    case 'offline':
      return t(alert.isClockWrong ? 'push.wrongClock.title' : 'push.offline.title', {
        deviceName: alert.deviceName,
      });
    case 'sensorFault':
      return t(`push.sensorFault.title.${alert.metric}`, { context });
    case 'equipmentFault':
      return t(`push.equipmentFault.title.${alert.failedAction}`, {
        equipmentName: alert.equipmentName,
      });
  }
}

function formatAlertDetail(t: TFunction, alert: AlertSubject, timezone: string): string {
  switch (alert.kind) {
    case 'threshold':
      return t(`push.threshold.detail.${alert.bound}`, {
        limit: formatLimitWithUnit(alert.metric, alert.limit),
      });
    case 'offline':
      return alert.isClockWrong
        ? t('push.wrongClock.detail')
        : t('push.offline.detail', { time: formatTime(alert.lastReadingAt, timezone) });
    case 'sensorFault':
      return t('push.sensorFault.detail', { deviceName: alert.deviceName });
    case 'equipmentFault':
      return t(`push.equipmentFault.detail.${alert.failedAction}`);
  }
}

/** The text of an alert, in its push and in the Alerts list. */
export function formatAlertText(
  t: TFunction,
  alert: AlertSubject,
  { name, type, timezone }: GreenhouseSettings,
): AlertText {
  return {
    title: formatAlertTitle(t, alert, type),
    body: `${name} · ${formatAlertDetail(t, alert, timezone)}`,
  };
}

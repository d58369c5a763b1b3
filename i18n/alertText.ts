import type { TFunction } from 'i18next';
import { DateTime } from 'luxon';

import { getViolationDecimals } from '@/domain/alerts/metricStatus';
import type { Alert, AlertCause, ThresholdCause } from '@/domain/alerts/types';
import type { Greenhouse } from '@/domain/greenhouses/types';
import { METRICS, type MetricKey } from '@/domain/metrics';

export interface AlertText {
  title: string;
  body: string;
}

/** An Alert, or the `detail` of its log entry together with the device's name. */
type AlertSubject = AlertCause & Pick<Alert, 'deviceName'>;

function formatQuantity(metric: MetricKey, value: number, decimals?: number): string {
  const text = value.toLocaleString('en-US', {
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
  return `${text} ${METRICS[metric].unit}`.trim();
}

function formatViolation({ metric, value, limit }: ThresholdCause): string {
  return formatQuantity(metric, value, getViolationDecimals(metric, value, limit));
}

export function formatAlertTitle(t: TFunction<'push'>, alert: AlertSubject): string {
  const { deviceName } = alert;
  switch (alert.kind) {
    case 'threshold':
      return t(`threshold.title.${alert.metric}.${alert.bound}`, { value: formatViolation(alert) });
    case 'offline':
      return t(alert.isClockWrong ? 'wrongClock.title' : 'offline.title', { deviceName });
    case 'sensorFault':
      return t(`sensorFault.title.${alert.metric}`);
    case 'equipmentFault':
      return t(`equipmentFault.title.${alert.failedAction}`, {
        equipmentName: alert.equipmentName,
      });
  }
}

function formatAlertDetail(t: TFunction<'push'>, alert: AlertSubject, timezone: string): string {
  switch (alert.kind) {
    case 'threshold':
      return t(`threshold.detail.${alert.bound}`, {
        limit: formatQuantity(alert.metric, alert.limit),
      });
    case 'offline': {
      if (alert.isClockWrong) return t('wrongClock.detail');
      const time = DateTime.fromMillis(alert.lastReadingAt, { zone: timezone, locale: 'en' });
      return t('offline.detail', { time: time.toFormat('HH:mm') });
    }
    case 'sensorFault':
      return t('sensorFault.detail', { deviceName: alert.deviceName });
    case 'equipmentFault':
      return t(`equipmentFault.detail.${alert.failedAction}`);
  }
}

/** The text of an alert, in its push and in the Alerts list. */
export function formatAlertText(
  t: TFunction<'push'>,
  alert: AlertSubject,
  { name, timezone }: Pick<Greenhouse, 'name' | 'timezone'>,
): AlertText {
  return {
    title: formatAlertTitle(t, alert),
    body: `${name} · ${formatAlertDetail(t, alert, timezone)}`,
  };
}

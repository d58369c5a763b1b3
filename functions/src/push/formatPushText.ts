import type { Alert } from '@/domain/alerts/types';
import { READING_INTERVAL_MS } from '@/domain/devices/deviceStatus';
import type { Greenhouse } from '@/domain/greenhouses/types';
import type { Locale } from '@/domain/teams/types';
import type { EpochMs } from '@/domain/time';
import { formatAlertText, type AlertText } from '@/i18n/alertText';
import { formatTime } from '@/i18n/dateFormat';

import { getPushTranslator } from './pushTranslator';

/** A deferred push states the time of its value, which is no longer the latest reading's. */
export function formatPushText(
  locale: Locale,
  alert: Alert,
  greenhouse: Greenhouse,
  now: EpochMs,
): AlertText {
  const t = getPushTranslator(locale);
  const text = formatAlertText(t, alert, greenhouse);
  if (alert.kind !== 'threshold' || now - alert.openedAt < READING_INTERVAL_MS) return text;

  const time = formatTime(alert.openedAt, greenhouse.timezone);
  return { ...text, body: `${text.body} · ${t('push.threshold.measuredAt', { time })}` };
}

import type { TFunction } from 'i18next';

import type { Alert } from '@/domain/alerts/types';
import type { Greenhouse } from '@/domain/greenhouses/types';
import { formatAlertTitle, type AlertText } from '@/i18n/alertText';
import { formatLimitWithUnit } from '@/i18n/numberFormat';

/** An alert's own text is in the present tense ("is offline"), which is false once it resolves. */
export function formatResolvedAlertText(
  t: TFunction,
  alert: Alert,
  { name, type }: Greenhouse,
): AlertText {
  const { deviceName } = alert;
  switch (alert.kind) {
    case 'threshold': {
      const limit = formatLimitWithUnit(alert.metric, alert.limit);
      const detail = t(`alerts.resolved.limit.${alert.bound}`, { limit });
      return { title: formatAlertTitle(t, alert, type), body: `${name} · ${detail}` };
    }
    case 'offline': {
      const cause = alert.isClockWrong ? 'wrongClock' : 'offline';
      return { title: t(`alerts.resolved.${cause}`, { deviceName }), body: name };
    }
    case 'sensorFault': {
      const context = type === 'hydroponic' ? type : undefined;
      const metric = t(`metrics.namesInSentence.${alert.metric}`, { context });
      return {
        title: t('alerts.resolved.sensorFault', { metric }),
        body: `${name} · ${deviceName}`,
      };
    }
    case 'equipmentFault':
      return { title: formatAlertTitle(t, alert, type), body: `${name} · ${deviceName}` };
  }
}

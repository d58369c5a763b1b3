import type { IconName } from '@/components/Icon';
import { METRIC_ICONS } from '@/components/MetricIcon';
import type { Tone } from '@/constants/theme';
import type { Alert } from '@/domain/alerts/types';

export function getAlertIcon(alert: Alert): IconName {
  switch (alert.kind) {
    case 'threshold':
      return METRIC_ICONS[alert.metric].filled;
    case 'offline':
      return alert.isClockWrong ? 'time' : 'cloud-offline';
    case 'sensorFault':
      return 'pulse';
    case 'equipmentFault':
      return 'power';
  }
}

export function getAlertTone({ status, kind }: Alert): Tone {
  if (status === 'resolved') return 'success';
  if (status === 'acknowledged') return 'warning';
  // Matches the grey "No data" card of the Dashboard.
  return kind === 'offline' ? 'neutral' : 'error';
}

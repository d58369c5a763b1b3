import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { getGreenhousePath } from '@/constants/paths';
import type { Device } from '@/domain/devices/types';
import type { Greenhouse } from '@/domain/greenhouses/types';
import { listHistoryDevices } from '@/domain/history/historyDevices';
import type { MetricKey } from '@/domain/metrics';
import { useFormatters } from '@/hooks/useFormatters';
import { usePermission } from '@/hooks/useSession';

interface NoReadingsProps {
  greenhouse: Greenhouse;
  devices: readonly Device[];
  metric: MetricKey;
}

/** The empty chart, with the next step for its cause. */
export function NoReadings({ greenhouse, devices, metric }: NoReadingsProps): ReactElement {
  const { t } = useTranslation();
  const { getMetricNameInSentence } = useFormatters();
  const canAddDevice = usePermission('manageDevices');
  const addDeviceAction = {
    label: t('devices.add'),
    onPress: () => router.navigate(getGreenhousePath(greenhouse.id, 'devices/new')),
  };

  function getMessage(): string {
    if (listHistoryDevices(devices, metric).length > 0) return t('history.empty.message');
    if (devices.every(({ lastSeenAt }) => lastSeenAt === null)) return t('history.empty.noDevice');
    return t('history.empty.noSensor', {
      metric: getMetricNameInSentence(metric, greenhouse.type),
    });
  }

  return (
    <EmptyState
      icon="analytics-outline"
      tone="primary"
      title={t('history.empty.title')}
      message={getMessage()}
      action={canAddDevice && devices.length === 0 ? addDeviceAction : undefined}
    />
  );
}

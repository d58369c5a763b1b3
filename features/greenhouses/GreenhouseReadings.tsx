import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import type { Threshold } from '@/domain/alerts/types';
import type { Device } from '@/domain/devices/types';
import type { Greenhouse } from '@/domain/greenhouses/types';
import { AlertSetupNotice } from '@/features/alerts/AlertSetupNotice';
import { MicrosiemensNotice } from '@/features/devices/MicrosiemensNotice';
import { ClimateCard } from '@/features/history/ClimateCard';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePermission } from '@/hooks/useSession';

import { MetricTiles } from './MetricTiles';

export interface GreenhouseReadingsProps {
  greenhouse: Greenhouse;
  devices: Device[];
  thresholds: Threshold[];
}

function SetupState({ greenhouse, devices }: GreenhouseReadingsProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const canManageDevices = usePermission('manageDevices');
  const status = devices.length === 0 ? 'noDevices' : 'noReadings';
  const addAction = {
    label: t('devices.add'),
    disabled: !isOnline,
    onPress: () => router.navigate(`/greenhouses/${greenhouse.id}/devices/new`),
  };
  return (
    <EmptyState
      icon={status === 'noDevices' ? 'hardware-chip-outline' : 'hourglass-outline'}
      tone="primary"
      title={t(`greenhouses.${status}.title`)}
      message={t(`greenhouses.${status}.${canManageDevices ? 'ownerMessage' : 'memberMessage'}`)}
      action={canManageDevices && status === 'noDevices' ? addAction : undefined}
    />
  );
}

export function GreenhouseReadings(props: GreenhouseReadingsProps): ReactElement {
  const { greenhouse, devices } = props;
  if (devices.every((device) => device.latestReading === null)) return <SetupState {...props} />;
  return (
    <>
      <AlertSetupNotice greenhouse={greenhouse} />
      <MetricTiles {...props} />
      {devices.map((device) => (
        <MicrosiemensNotice key={device.id} device={device} />
      ))}
      <ClimateCard greenhouse={greenhouse} />
    </>
  );
}

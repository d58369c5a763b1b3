import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { getGreenhousePath } from '@/constants/paths';
import type { Threshold } from '@/domain/alerts/types';
import type { Device } from '@/domain/devices/types';
import { getSetupStatus, type SetupStatus } from '@/domain/greenhouses/freshness';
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

function SetupState({
  greenhouse,
  status,
}: {
  greenhouse: Greenhouse;
  status: SetupStatus;
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const canManageDevices = usePermission('manageDevices');
  const addAction = {
    label: t('devices.add'),
    disabled: !isOnline,
    onPress: () => router.navigate(getGreenhousePath(greenhouse.id, 'devices/new')),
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
  const setupStatus = getSetupStatus(devices);
  if (setupStatus !== null) return <SetupState greenhouse={greenhouse} status={setupStatus} />;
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

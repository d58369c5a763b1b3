import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { getGreenhousePath } from '@/constants/paths';
import type { Threshold } from '@/domain/alerts/types';
import type { Device } from '@/domain/devices/types';
import {
  getGreenhouseFreshness,
  getSetupStatus,
  type SetupStatus,
} from '@/domain/greenhouses/freshness';
import type { Greenhouse } from '@/domain/greenhouses/types';
import { AlertSetupNotice } from '@/features/alerts/AlertSetupNotice';
import { MicrosiemensNotice } from '@/features/devices/MicrosiemensNotice';
import { ClimateCard } from '@/features/history/ClimateCard';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';
import { usePermission } from '@/hooks/useSession';

import { MetricTiles } from './MetricTiles';

export interface GreenhouseReadingsProps {
  greenhouse: Greenhouse;
  devices: Device[];
  thresholds: Threshold[];
}

function SetupState({
  greenhouse,
  devices,
  status,
}: GreenhouseReadingsProps & { status: SetupStatus }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const canManageDevices = usePermission('manageDevices');
  const [firstDevice] = devices;
  const path = getGreenhousePath(greenhouse.id, `devices/${firstDevice?.id ?? 'new'}`);
  const ownerAction = {
    label: t(firstDevice ? 'greenhouses.noReadings.action' : 'devices.add'),
    disabled: !isOnline,
    onPress: () => router.navigate(path),
  };
  return (
    <EmptyState
      icon={status === 'noDevices' ? 'hardware-chip-outline' : 'hourglass-outline'}
      tone="primary"
      title={t(`greenhouses.${status}.title`)}
      message={t(`greenhouses.${status}.${canManageDevices ? 'ownerMessage' : 'memberMessage'}`)}
      action={canManageDevices ? ownerAction : undefined}
    />
  );
}

/** Hidden while the phone is offline, because the controller may then still be sending readings. */
function StaleReadingsNotice({ devices }: { devices: Device[] }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const freshness = getGreenhouseFreshness(devices, useNow());
  if (!isOnline || freshness.status !== 'stale') return null;
  return (
    <Notice
      kind="warning"
      icon="cloud-offline"
      title={t('greenhouses.stale.title')}
      message={t('greenhouses.stale.message')}
    />
  );
}

export function GreenhouseReadings(props: GreenhouseReadingsProps): ReactElement {
  const { greenhouse, devices } = props;
  const setupStatus = getSetupStatus(devices);
  if (setupStatus !== null) return <SetupState {...props} status={setupStatus} />;
  return (
    <>
      <StaleReadingsNotice devices={devices} />
      <AlertSetupNotice greenhouse={greenhouse} />
      <MetricTiles {...props} />
      {devices.map((device) => (
        <MicrosiemensNotice key={device.id} device={device} />
      ))}
      <ClimateCard greenhouse={greenhouse} />
    </>
  );
}

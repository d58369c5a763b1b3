import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { GreenhouseGuard } from '@/components/navigation/GreenhouseGuard';
import { PushedScreen } from '@/components/navigation/PushedScreen';
import { QueryFallback } from '@/components/navigation/QueryFallback';
import { ScreenScrollView } from '@/components/navigation/ScreenBody';
import { getGreenhousePath } from '@/constants/paths';
import type { Greenhouse } from '@/domain/greenhouses/types';
import { getQueryData } from '@/hooks/queries/queryState';
import { useDevices } from '@/hooks/useGreenhouseData';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRemoval, type Removal } from '@/hooks/useRemoval';
import { usePermission } from '@/hooks/useSession';

import { CalibrationSection } from './CalibrationSection';
import { DeviceSkeleton } from './DeviceSkeleton';
import { DeviceStatusCard } from './DeviceStatusCard';
import type { DeviceProps } from './LatestValues';
import { ManageDeviceSection } from './ManageDeviceSection';
import { MicrosiemensNotice } from './MicrosiemensNotice';
import { MissingDeviceScreen } from './MissingDeviceScreen';
import { PairingScreen } from './PairingScreen';
import { usePairingCode } from './usePairingCode';

function DeviceDetail({
  greenhouse,
  device,
  removal,
}: DeviceProps & { removal: Removal }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const canManage = usePermission('manageDevices');
  const { issuedCode, renewCode } = usePairingCode();
  const startPairing = (): Promise<void> => renewCode(device.id);

  if (issuedCode !== null && canManage) {
    return (
      <PairingScreen
        title={t('devices.pairing.screenTitle')}
        greenhouse={greenhouse}
        issuedCode={issuedCode}
        renewCode={renewCode}
      />
    );
  }
  return (
    <PushedScreen title={t('devices.title')} subtitle={greenhouse.name}>
      <ScreenScrollView width="form" refreshable>
        <DeviceStatusCard greenhouse={greenhouse} device={device} />
        {canManage && device.status === 'pending' && (
          <Button
            label={t('devices.pairing.getCode')}
            disabled={!isOnline}
            onPress={startPairing}
          />
        )}
        <MicrosiemensNotice device={device} />
        <CalibrationSection greenhouse={greenhouse} device={device} />
        {canManage && (
          <ManageDeviceSection device={device} removal={removal} onPair={startPairing} />
        )}
      </ScreenScrollView>
    </PushedScreen>
  );
}

function DeviceContent({ greenhouse }: { greenhouse: Greenhouse }): ReactElement | null {
  const { t } = useTranslation();
  const { deviceId } = useLocalSearchParams<{ deviceId: string }>();
  const state = useDevices(greenhouse.id);
  const device = getQueryData(state)?.find(({ id }) => id === deviceId);
  const removal = useRemoval(
    'removeDevice',
    { deviceId },
    {
      isListed: device !== undefined,
      successMessage: t('devices.removal.done'),
      returnPath: getGreenhousePath(greenhouse.id),
    },
  );

  if (removal.isComplete) return null;
  if (device) {
    return (
      <DeviceDetail key={device.id} greenhouse={greenhouse} device={device} removal={removal} />
    );
  }
  if (state.status === 'ready') return <MissingDeviceScreen />;
  return (
    <PushedScreen title={t('devices.title')} subtitle={greenhouse.name}>
      <ScreenScrollView width="form">
        <QueryFallback state={state} skeleton={<DeviceSkeleton />} />
      </ScreenScrollView>
    </PushedScreen>
  );
}

export function DeviceScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <GreenhouseGuard
      permission="calibrateDevices"
      title={t('devices.title')}
      skeleton={<DeviceSkeleton />}
    >
      {(greenhouse) => <DeviceContent greenhouse={greenhouse} />}
    </GreenhouseGuard>
  );
}

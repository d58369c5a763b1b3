import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { PushedScreen } from '@/components/navigation/PushedScreen';
import { ScreenScrollView } from '@/components/navigation/ScreenBody';
import { Notice } from '@/components/Notice';
import { getIssuedCodeState } from '@/domain/devices/pairing';
import type { Greenhouse } from '@/domain/greenhouses/types';
import { SECOND_MS } from '@/domain/time';
import { getQueryData } from '@/hooks/queries/queryState';
import { useDevicesIncludingRemoved } from '@/hooks/useGreenhouseData';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';

import { MissingDeviceScreen } from './MissingDeviceScreen';
import { PairingInstructions } from './PairingInstructions';
import { PairingSuccess } from './PairingSuccess';
import type { IssuedCode } from './usePairingCode';

interface PairingScreenProps {
  title: string;
  greenhouse: Greenhouse;
  issuedCode: IssuedCode;
  renewCode: (deviceId: string) => Promise<void>;
}

/** Follows one pairing code from its issue to the first reading or the timeout. */
export function PairingScreen({
  title,
  greenhouse,
  issuedCode: { deviceId, pairingCode, issuedAt },
  renewCode,
}: PairingScreenProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const devices = getQueryData(useDevicesIncludingRemoved(greenhouse.id)) ?? [];
  const device = devices.find(({ id }) => id === deviceId) ?? null;
  const state = getIssuedCodeState(device, issuedAt, useNow(SECOND_MS));
  // `waitingForReading` follows a secret rotation, which also revokes the code.
  const isCodeInvalid = state.status === 'timedOut' || state.status === 'waitingForReading';

  if (device !== null && device.removedAt !== null) return <MissingDeviceScreen />;
  return (
    <PushedScreen title={title} subtitle={device?.name ?? greenhouse.name} action={null}>
      <ScreenScrollView width="form">
        {device?.clockWarning && (
          <Notice
            kind="warning"
            icon="time"
            title={device.name}
            message={t(`devices.clockWarning.${device.clockWarning}`)}
          />
        )}
        {state.status === 'waitingForCode' && (
          <PairingInstructions
            deviceId={deviceId}
            pairingCode={pairingCode}
            remainingMs={state.remainingMs}
          />
        )}
        {state.status === 'connected' && device !== null && (
          <PairingSuccess greenhouse={greenhouse} device={device} />
        )}
        {isCodeInvalid && !isOnline && (
          <EmptyState
            icon="cloud-offline-outline"
            tone="neutral"
            title={t('devices.pairing.expired')}
            message={t('devices.pairing.waitingOffline')}
          />
        )}
        {isCodeInvalid && isOnline && (
          <EmptyState
            icon="time-outline"
            tone="warning"
            title={t('devices.pairing.timedOut.title')}
            message={t('devices.pairing.timedOut.message')}
            action={{ label: t('common.retry'), onPress: () => renewCode(deviceId) }}
          />
        )}
      </ScreenScrollView>
    </PushedScreen>
  );
}

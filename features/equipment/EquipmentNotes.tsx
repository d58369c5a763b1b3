import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { StatusLine } from '@/components/StatusLine';
import { isPossiblyRunning } from '@/domain/control/commands';
import type { ControlSnapshot } from '@/domain/control/controlSnapshot';
import type { Equipment } from '@/domain/control/types';
import { getObservedDeviceStatus } from '@/domain/devices/deviceStatus';
import { useIsOnline } from '@/hooks/useIsOnline';

import { isDeviceFailure, isUnansweredStart, type SwitchProgress } from './useEquipmentSwitch';

interface EquipmentNotesProps {
  equipment: Equipment;
  snapshot: ControlSnapshot;
  progress: SwitchProgress;
  /** Null when the user cannot switch, or can command off with the toggle. */
  onTurnOff: (() => void) | null;
}

/** Says when the shown state cannot be trusted: after a failed command, or with the device offline. */
export function EquipmentNotes({
  equipment,
  snapshot,
  progress,
  onTurnOff,
}: EquipmentNotesProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const device = snapshot.devices.find(({ id }) => id === equipment.deviceId);
  const deviceStatus = device && getObservedDeviceStatus(device, snapshot.now, isOnline);
  const hasFailed = isDeviceFailure(progress);
  const mayBeRunning = (hasFailed && isPossiblyRunning(equipment)) || isUnansweredStart(progress);

  return (
    <>
      {mayBeRunning && (
        <Notice
          kind="warning"
          message={t('equipment.mayBeRunning')}
          action={onTurnOff ? { label: t('equipment.turnOff'), onPress: onTurnOff } : undefined}
        />
      )}
      {hasFailed && equipment.mode === 'auto' && (
        <StatusLine icon="refresh" text={t('equipment.retriesAutomatically')} />
      )}
      {(deviceStatus === 'offline' || deviceStatus === 'pending') && (
        <StatusLine
          icon="cloud-offline-outline"
          color="warning"
          text={t(`equipment.deviceStatus.${deviceStatus}`, { deviceName: device?.name })}
        />
      )}
    </>
  );
}

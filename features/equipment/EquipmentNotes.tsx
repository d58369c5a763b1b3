import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { StatusLine } from '@/components/StatusLine';
import type { Equipment } from '@/domain/control/equipment/types';
import type { ControlSnapshot } from '@/domain/control/evaluation/controlSnapshot';
import { getObservedDeviceStatus } from '@/domain/devices/deviceStatus';
import { useIsOnline } from '@/hooks/useIsOnline';

import { isDeviceFailure, mayBeRunningAfterFailure, type SwitchProgress } from './switchProgress';

interface EquipmentNotesProps {
  equipment: Equipment;
  snapshot: ControlSnapshot;
  progress: SwitchProgress;
  /** Null when the user cannot switch, or can command off with the toggle. */
  onTurnOff: (() => void) | null;
}

/** Warns about a failed switch, a device that is not online, and a pump that nothing will stop. */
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
  const { kind, mode, state, runEndsAt } = equipment;
  const isUntimedPumpRun =
    kind === 'pump' && mode === 'manual' && state === 'on' && runEndsAt === null;

  return (
    <>
      {mayBeRunningAfterFailure(equipment, progress) && (
        <Notice
          kind="warning"
          message={t('equipment.mayBeRunning')}
          action={onTurnOff ? { label: t('equipment.turnOff'), onPress: onTurnOff } : undefined}
        />
      )}
      {isUntimedPumpRun && progress.status === 'idle' && (
        <Notice kind="warning" icon="infinite" message={t('equipment.untimedPumpRun')} />
      )}
      {isDeviceFailure(progress) && mode === 'auto' && (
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

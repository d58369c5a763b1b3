import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { needsMicrosiemensConversion, UNIT_CONVERSIONS } from '@/domain/devices/calibration';
import type { Device } from '@/domain/devices/types';
import { useCallable } from '@/hooks/useCallable';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePermission } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';

/** Offers the unit conversion to a member who may calibrate, when EC values look like µS/cm. */
export function MicrosiemensNotice({ device }: { device: Device }): ReactElement | null {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const canCalibrate = usePermission('calibrateDevices');
  const calibrateDevice = useCallable('calibrateDevice');

  async function saveConversion(): Promise<void> {
    const calibration = UNIT_CONVERSIONS.soilEcMsCm;
    const result = await calibrateDevice.call({
      deviceId: device.id,
      metric: 'soilEcMsCm',
      calibration,
    });
    if (result.status !== 'success') return;
    showToast({ message: t('devices.calibration.saved') });
  }

  if (!canCalibrate || !needsMicrosiemensConversion(device)) return null;
  return (
    <Notice
      kind="warning"
      message={t('devices.calibration.microsiemens.message', { name: device.name })}
      action={{
        label: t('devices.calibration.microsiemens.action'),
        disabled: !isOnline,
        onPress: saveConversion,
      }}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RenameDialog } from '@/components/RenameDialog';
import type { Device } from '@/domain/devices/types';
import { useCallable } from '@/hooks/useCallable';

interface RenameDeviceDialogProps {
  device: Device;
  onDismiss: () => void;
}

export function RenameDeviceDialog({ device, onDismiss }: RenameDeviceDialogProps): ReactElement {
  const { t } = useTranslation();
  const renameDevice = useCallable('renameDevice', { showsErrorToast: false });
  return (
    <RenameDialog
      title={t('devices.manage.renameTitle')}
      label={t('devices.name')}
      initialName={device.name}
      error={renameDevice.errorMessage}
      onSave={(name) => renameDevice.call({ deviceId: device.id, name })}
      onDismiss={onDismiss}
    />
  );
}

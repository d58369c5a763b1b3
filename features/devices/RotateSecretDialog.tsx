import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/Dialog';
import { CopyField } from '@/components/form/CopyField';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { formatDeviceCode } from '@/domain/devices/deviceCodes';
import type { Device } from '@/domain/devices/types';
import { useCallable } from '@/hooks/useCallable';
import { useServices } from '@/hooks/useServices';

interface RotateSecretDialogProps {
  device: Device;
  onDismiss: () => void;
}

/** Both steps render the same Dialog instance, because iOS cannot present two in succession. */
export function RotateSecretDialog({ device, onDismiss }: RotateSecretDialogProps): ReactElement {
  const { t } = useTranslation();
  const { settings } = useServices();
  const { call, isPending, errorMessage } = useCallable('rotateDeviceSecret', {
    showsErrorToast: false,
  });
  const [deviceSecret, setDeviceSecret] = useState<string | null>(null);

  async function rotateSecret(): Promise<void> {
    const result = await call({ deviceId: device.id });
    if (result.status === 'success') setDeviceSecret(result.output.deviceSecret);
  }

  function dismissUnlessPending(): void {
    if (!isPending) onDismiss();
  }

  if (deviceSecret === null) {
    return (
      <Dialog
        visible
        title={t('devices.secret.confirmTitle')}
        error={errorMessage ?? undefined}
        onDismiss={dismissUnlessPending}
        actions={[
          {
            label: t('common.cancel'),
            variant: 'outline',
            disabled: isPending,
            onPress: onDismiss,
          },
          { label: t('devices.secret.confirm'), variant: 'destructive', onPress: rotateSecret },
        ]}
      >
        <Text color="textSecondary">
          {t('devices.secret.confirmMessage', { name: device.name })}
        </Text>
      </Dialog>
    );
  }
  return (
    <Dialog
      visible
      title={t('devices.secret.title')}
      onDismiss={onDismiss}
      actions={[{ label: t('common.done'), onPress: onDismiss }]}
    >
      <Notice kind="warning" message={t('devices.secret.shownOnce')} />
      <CopyField testID="device-secret" label={t('devices.secret.label')} value={deviceSecret} />
      <CopyField label={t('devices.pairing.deviceId')} value={formatDeviceCode(device.id)} />
      <CopyField label={t('devices.pairing.serverAddress')} value={settings.deviceApiUrl} />
    </Dialog>
  );
}

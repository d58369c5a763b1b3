import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useAppForm } from '@/components/form/useAppForm';
import type { Device } from '@/domain/devices/types';
import { normaliseName, validateName } from '@/domain/names';
import { useCallable } from '@/hooks/useCallable';
import { useToast } from '@/hooks/useToast';

interface RenameDeviceDialogProps {
  device: Device;
  onDismiss: () => void;
}

export function RenameDeviceDialog({ device, onDismiss }: RenameDeviceDialogProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const renameDevice = useCallable('renameDevice', { showsErrorToast: false });
  const form = useAppForm({
    defaultValues: { name: device.name },
    onSubmit: async ({ value }) => {
      const result = await renameDevice.call({
        deviceId: device.id,
        name: normaliseName(value.name),
      });
      if (result.status !== 'success') return;
      onDismiss();
      showToast({ kind: 'success', message: t('common.saved') });
    },
  });

  return (
    <ConfirmDialog
      visible
      title={t('devices.manage.renameTitle')}
      confirmLabel={t('common.save')}
      error={renameDevice.errorMessage ?? undefined}
      onConfirm={() => form.handleSubmit()}
      onDismiss={onDismiss}
    >
      <form.AppField name="name" validators={{ onChange: ({ value }) => validateName(value) }}>
        {(field) => <field.TextField label={t('devices.name')} autoComplete="off" submitOnReturn />}
      </form.AppField>
    </ConfirmDialog>
  );
}

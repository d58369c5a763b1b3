import { useSelector } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { useAppForm } from '@/components/form/useAppForm';
import { GreenhouseGuard } from '@/components/navigation/GreenhouseGuard';
import { PushedScreen } from '@/components/navigation/PushedScreen';
import { ScreenScrollView } from '@/components/navigation/ScreenBody';
import { useUnsavedChangesGuard } from '@/components/navigation/useUnsavedChangesGuard';
import type { Greenhouse } from '@/domain/greenhouses/types';
import { normaliseName, validateName } from '@/domain/names';
import { useIsOnline } from '@/hooks/useIsOnline';

import { PairingScreen } from './PairingScreen';
import { usePairingCode } from './usePairingCode';

function DeviceNameForm({ onSubmit }: { onSubmit: (name: string) => Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const form = useAppForm({
    defaultValues: { name: '' },
    onSubmit: ({ value }) => onSubmit(normaliseName(value.name)),
  });
  const hasChanges = useSelector(form.store, (state) => !state.isDefaultValue);
  const { discardDialog } = useUnsavedChangesGuard(hasChanges);

  return (
    <form.AppForm>
      <EmptyState
        icon="hardware-chip-outline"
        tone="primary"
        title={t('devices.intro.title')}
        message={t('devices.intro.message')}
      >
        <form.AppField name="name" validators={{ onChange: ({ value }) => validateName(value) }}>
          {(field) => (
            <field.TextField
              label={t('devices.name')}
              placeholder={t('devices.intro.namePlaceholder')}
              autoComplete="off"
              submitOnReturn
            />
          )}
        </form.AppField>
      </EmptyState>
      <form.SubmitButton label={t('devices.pairing.getCode')} disabled={!isOnline} />
      {discardDialog}
    </form.AppForm>
  );
}

function AddDeviceSteps({ greenhouse }: { greenhouse: Greenhouse }): ReactElement {
  const { t } = useTranslation();
  const { issuedCode, createDevice, renewCode } = usePairingCode();

  if (issuedCode !== null) {
    return (
      <PairingScreen
        title={t('devices.add')}
        greenhouse={greenhouse}
        issuedCode={issuedCode}
        renewCode={renewCode}
      />
    );
  }
  return (
    <PushedScreen title={t('devices.add')} subtitle={greenhouse.name} action={null}>
      <ScreenScrollView width="form">
        <DeviceNameForm onSubmit={(name) => createDevice(greenhouse.id, name)} />
      </ScreenScrollView>
    </PushedScreen>
  );
}

export function AddDeviceScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <GreenhouseGuard permission="manageDevices" title={t('devices.add')}>
      {(greenhouse) => <AddDeviceSteps greenhouse={greenhouse} />}
    </GreenhouseGuard>
  );
}

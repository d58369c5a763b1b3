import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import type { Greenhouse } from '@/domain/greenhouses/types';
import { RemovalDialog } from '@/features/equipment/RemovalDialog';
import { getQueryData } from '@/hooks/queries/queryState';
import { useDevices, useEquipment } from '@/hooks/useGreenhouseData';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Removal } from '@/hooks/useRemoval';

interface DeleteGreenhouseButtonProps {
  greenhouse: Greenhouse;
  removal: Removal;
}

export function DeleteGreenhouseButton({
  greenhouse,
  removal,
}: DeleteGreenhouseButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const deviceNames = (getQueryData(useDevices(greenhouse.id)) ?? []).map(({ name }) => name);
  const equipmentList = getQueryData(useEquipment(greenhouse.id));
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="destructiveOutline"
        icon="trash-outline"
        label={t('greenhouses.deletion.action')}
        disabled={!isOnline || equipmentList === null}
        onPress={() => setIsConfirming(true)}
      />
      <RemovalDialog
        visible={isConfirming}
        title={t('greenhouses.deletion.title', { name: greenhouse.name })}
        message={t('greenhouses.deletion.message')}
        confirmLabel={t('common.delete')}
        equipmentList={equipmentList ?? []}
        error={removal.errorMessage}
        onRemove={removal.sendRequest}
        onDismiss={() => setIsConfirming(false)}
      >
        {deviceNames.length > 0 && (
          <Text variant="label">
            {t('greenhouses.deletion.devices', { names: deviceNames.join(', ') })}
          </Text>
        )}
      </RemovalDialog>
    </>
  );
}

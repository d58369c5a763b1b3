import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import type { Equipment } from '@/domain/control/equipment/types';
import { useCallable } from '@/hooks/useCallable';
import { useIsOnline } from '@/hooks/useIsOnline';

import { RemovalDialog } from './RemovalDialog';

interface RemoveEquipmentButtonProps {
  equipment: Equipment;
  ruleCount: number;
  onRemoved: () => void;
}

export function RemoveEquipmentButton({
  equipment,
  ruleCount,
  onRemoved,
}: RemoveEquipmentButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { call, errorMessage } = useCallable('removeEquipment', { showsErrorToast: false });
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const sentences: string[] = [t('equipment.removal.message')];
  if (ruleCount > 0) sentences.push(t('equipment.removal.ruleCount', { count: ruleCount }));

  async function removeEquipment(): Promise<void> {
    const result = await call({ equipmentId: equipment.id });
    if (result.status !== 'success') return;
    setIsDialogVisible(false);
    onRemoved();
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="error"
        label={t('equipment.removal.action')}
        disabled={!isOnline}
        onPress={() => setIsDialogVisible(true)}
      />
      <RemovalDialog
        visible={isDialogVisible}
        title={t('equipment.removal.title', { name: equipment.name })}
        message={sentences.join(' ')}
        confirmLabel={t('common.remove')}
        equipmentList={[equipment]}
        error={errorMessage ?? undefined}
        onRemove={removeEquipment}
        onDismiss={() => setIsDialogVisible(false)}
      />
    </>
  );
}

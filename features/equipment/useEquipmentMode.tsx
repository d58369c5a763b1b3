import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import type { Equipment, EquipmentMode } from '@/domain/control/equipment/types';
import type { ControlSnapshot } from '@/domain/control/evaluation/controlSnapshot';
import { wouldAutoModeStopPump } from '@/domain/control/rules/pumpWarnings';
import { useCallable } from '@/hooks/useCallable';
import { useOptimisticValue } from '@/hooks/useOptimisticValue';

interface EquipmentModeControl {
  mode: EquipmentMode;
  changeMode: (mode: EquipmentMode) => void;
  /** Render this anywhere. It asks before auto mode stops a running pump. */
  pumpWarningDialog: ReactElement;
}

export function useEquipmentMode(
  equipment: Equipment,
  snapshot: ControlSnapshot,
): EquipmentModeControl {
  const { t } = useTranslation();
  const setEquipmentMode = useCallable('setEquipmentMode');
  const [isWarningVisible, setIsWarningVisible] = useState(false);
  const { value, saveValue } = useOptimisticValue(equipment.mode, (mode) =>
    setEquipmentMode.call({ equipmentId: equipment.id, mode }),
  );

  function changeMode(mode: EquipmentMode): void {
    if (mode === 'auto' && wouldAutoModeStopPump(equipment, snapshot)) setIsWarningVisible(true);
    else void saveValue(mode);
  }

  function confirmAutoMode(): void {
    setIsWarningVisible(false);
    void saveValue('auto');
  }

  return {
    mode: value,
    changeMode,
    pumpWarningDialog: (
      <ConfirmDialog
        visible={isWarningVisible}
        title={t('equipment.autoWarning.title')}
        message={t('equipment.autoWarning.message', { name: equipment.name })}
        confirmLabel={t('equipment.autoWarning.confirm')}
        onConfirm={confirmAutoMode}
        onDismiss={() => setIsWarningVisible(false)}
      />
    ),
  };
}

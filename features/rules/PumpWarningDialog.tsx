import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import type { Equipment } from '@/domain/control/equipment/types';
import { joinEquipmentNames } from '@/features/equipment/greenhouseControls';

interface PumpWarningDialogProps {
  /** The running pumps that the change would stop. */
  pumps: Equipment[];
  change: 'save' | 'enable' | 'disable';
  onConfirm: () => void;
  /** Called after either choice. */
  onClose: () => void;
}

export function PumpWarningDialog({
  pumps,
  change,
  onConfirm,
  onClose,
}: PumpWarningDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      visible
      title={t('rules.pumpWarning.title')}
      message={t('rules.pumpWarning.message', { names: joinEquipmentNames(pumps) })}
      confirmLabel={t(`rules.pumpWarning.${change}`)}
      onConfirm={() => {
        onConfirm();
        onClose();
      }}
      onDismiss={onClose}
    />
  );
}

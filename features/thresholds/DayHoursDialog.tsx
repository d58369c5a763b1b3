import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { TimeField } from '@/components/form/TimeField';
import { validateDayHours } from '@/domain/alerts/validateThreshold';
import type { DayHours } from '@/domain/greenhouses/types';

interface DayHoursDialogProps {
  initialDayHours: DayHours;
  onConfirm: (dayHours: DayHours) => void;
  onDismiss: () => void;
}

export function DayHoursDialog({
  initialDayHours,
  onConfirm,
  onDismiss,
}: DayHoursDialogProps): ReactElement {
  const { t } = useTranslation();
  const [dayHours, setDayHours] = useState(initialDayHours);
  const isInvalid = validateDayHours(dayHours) !== null;

  return (
    <ConfirmDialog
      visible
      title={t('thresholds.dayHours.title')}
      message={t('thresholds.dayHours.message')}
      confirmLabel={t('common.done')}
      confirmDisabled={isInvalid}
      onConfirm={() => onConfirm(dayHours)}
      onDismiss={onDismiss}
    >
      <TimeField
        label={t('thresholds.dayHours.from')}
        value={dayHours.from}
        onChange={(from) => setDayHours({ ...dayHours, from })}
      />
      <TimeField
        label={t('thresholds.dayHours.to')}
        value={dayHours.to}
        error={isInvalid ? t('thresholds.errors.timesEqual') : undefined}
        onChange={(to) => setDayHours({ ...dayHours, to })}
      />
    </ConfirmDialog>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useAppForm } from '@/components/form/useAppForm';
import type { Equipment } from '@/domain/control/equipment/types';
import { getNumberInputValue, validateNumberInput } from '@/domain/numberInput';
import { useIsOnline } from '@/hooks/useIsOnline';

import { DURATION_INPUT_RULES } from './durationInput';
import { TimedRunPresets } from './TimedRunPresets';

interface TimedRunDialogProps {
  equipment: Equipment;
  onStart: (durationMin: number) => void;
  onDismiss: () => void;
}

export function TimedRunDialog({
  equipment,
  onStart,
  onDismiss,
}: TimedRunDialogProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const form = useAppForm({
    defaultValues: { durationMin: '10' },
    onSubmit: ({ value }) => {
      const durationMin = getNumberInputValue(value.durationMin, DURATION_INPUT_RULES);
      if (durationMin !== null) onStart(durationMin);
    },
  });

  return (
    <ConfirmDialog
      visible
      title={t('equipment.timedRun.title')}
      message={t('equipment.timedRun.explanation', { name: equipment.name })}
      confirmLabel={t('equipment.timedRun.start')}
      confirmDisabled={!isOnline}
      onConfirm={() => form.handleSubmit()}
      onDismiss={onDismiss}
    >
      <TimedRunPresets equipment={equipment} onStart={onStart} />
      <form.AppField
        name="durationMin"
        validators={{ onChange: ({ value }) => validateNumberInput(value, DURATION_INPUT_RULES) }}
      >
        {(field) => (
          <field.NumberField
            label={t('equipment.timedRun.duration')}
            unit={t('equipment.timedRun.minuteUnit')}
            rules={DURATION_INPUT_RULES}
            selectTextOnFocus
            submitOnReturn
          />
        )}
      </form.AppField>
    </ConfirmDialog>
  );
}

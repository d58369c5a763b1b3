import { useSelector } from '@tanstack/react-form';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppForm } from '@/components/form/useAppForm';
import { PushedScreen } from '@/components/navigation/PushedScreen';
import { ScreenScrollView } from '@/components/navigation/ScreenBody';
import { useFormExit } from '@/components/navigation/useFormExit';
import { Notice } from '@/components/Notice';
import {
  getEquipmentSettings,
  mustStopBeforeEdit,
} from '@/domain/control/equipment/equipmentEdits';
import type { Equipment, EquipmentSettings } from '@/domain/control/equipment/types';
import { normaliseName } from '@/domain/names';
import { useCallable } from '@/hooks/useCallable';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';

import { EquipmentFields } from './EquipmentFields';
import { validateEquipmentForm } from './equipmentFormValues';
import type { GreenhouseControls } from './greenhouseControls';
import { RemoveEquipmentButton } from './RemoveEquipmentButton';

interface EquipmentFormProps {
  controls: GreenhouseControls;
  /** Null for new equipment. */
  equipment: Equipment | null;
  initialSettings: EquipmentSettings;
}

export function EquipmentForm({
  controls: { greenhouse, equipmentList, devices, rules },
  equipment,
  initialSettings,
}: EquipmentFormProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const isOnline = useIsOnline();
  const createEquipment = useCallable('createEquipment');
  const updateEquipment = useCallable('updateEquipment');
  const otherEquipment = equipmentList.filter((other) => other !== equipment);

  const [defaultValues] = useState(() => getEquipmentSettings(initialSettings));
  const form = useAppForm({
    defaultValues,
    validators: {
      onChange: ({ value }) => ({ fields: validateEquipmentForm(value, otherEquipment) }),
    },
    onSubmit: ({ value }) => saveEquipment({ ...value, name: normaliseName(value.name) }),
  });
  const settings = useSelector(form.store, (state) => state.values);
  const isDirty = useSelector(form.store, (state) => !state.isDefaultValue);
  const { discardDialog, exitForm } = useFormExit(isDirty);

  async function saveEquipment(newSettings: EquipmentSettings): Promise<void> {
    const result = await (equipment === null
      ? createEquipment.call(newSettings)
      : updateEquipment.call({ ...newSettings, equipmentId: equipment.id }));
    if (result.status !== 'success') return;
    exitForm({ message: t('equipment.form.saved', { name: newSettings.name }) });
  }

  const device = devices.find(({ id }) => id === equipment?.deviceId);
  const mustStop =
    equipment !== null &&
    device !== undefined &&
    mustStopBeforeEdit(equipment, settings, device, now);
  const removeButton = equipment && (
    <RemoveEquipmentButton
      equipment={equipment}
      ruleCount={rules.filter(({ equipmentId }) => equipmentId === equipment.id).length}
      onRemoved={() =>
        exitForm({ message: t('equipment.removal.removed', { name: equipment.name }) })
      }
    />
  );

  return (
    <PushedScreen
      title={t(equipment === null ? 'equipment.add' : 'equipment.edit')}
      subtitle={greenhouse.name}
      action={removeButton}
    >
      <ScreenScrollView width="form">
        <form.AppForm>
          <EquipmentFields form={form} devices={devices} otherEquipment={otherEquipment} />
          {mustStop && (
            <Notice
              kind="warning"
              message={t('equipment.form.mustStop', { name: equipment.name })}
            />
          )}
          <form.SubmitButton label={t('equipment.form.save')} disabled={!isOnline || mustStop} />
        </form.AppForm>
      </ScreenScrollView>
      {discardDialog}
    </PushedScreen>
  );
}
